/** A phone runs one copy of the app. */
export const useSuperseded = (): boolean => false;

export function takeOver(): void {}
