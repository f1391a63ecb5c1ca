/** Clinical meaning and nothing else: the same in both themes, and always beside words. */
const CLINICAL = { danger: '#EF4444', caution: '#F59E0B', clear: '#22C55E', missing: '#8CA39A' };

const light = {
  ...CLINICAL,
  main: '#122A23',
  muted: '#5C6B64',
  screen: '#F3F6F3',
  card: '#FFFFFF',
  divider: '#DDE5E0',
  edge: '#7F9188',
  brand: '#1F5E4A',
  'brand-tint': '#E7F0EA',
  'on-brand': '#FFFFFF',
  link: '#0D7068',
  'link-tint': '#E1F1EE',
  error: '#991B1B',
  bar: '#1F5E4A',
  'bar-deep': '#1A5240',
  'bar-active': '#37755F',
  'on-bar': '#FFFFFF',
  'on-bar-muted': '#C4DACF',
};

export type Colour = keyof typeof light;

const dark: Record<Colour, string> = {
  ...CLINICAL,
  main: '#E2ECE7',
  muted: '#93A59D',
  screen: '#0C1613',
  card: '#14211C',
  divider: '#2B3C35',
  edge: '#62766D',
  brand: '#5CB092',
  'brand-tint': '#1B332B',
  'on-brand': '#0C1613',
  link: '#52B7AC',
  'link-tint': '#16302E',
  error: '#F87171',
  bar: '#14211C',
  'bar-deep': '#14211C',
  'bar-active': '#25463A',
  'on-bar': '#E2ECE7',
  'on-bar-muted': '#93A59D',
};

/** The only place where a colour is written. Each name is also a Tailwind colour. */
export const PALETTE = { light, dark };

export const CARD_SHADOW = '0 1px 2px rgba(18, 42, 35, 0.05), 0 4px 12px rgba(18, 42, 35, 0.05)';
