/** The demonstration's server marks its page, so that the screens before the first download can say so too. */
export const SERVED_AS_DEMONSTRATION = document.documentElement.hasAttribute('data-demonstration');
