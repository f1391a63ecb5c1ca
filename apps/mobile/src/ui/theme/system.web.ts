import type { Settings } from '@/data/stored/settings';

export function applyTheme(theme: Settings['theme']): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}

let scale: number | undefined;

/** The browser's text size, which all type follows because it is set in rem. */
export const useTextScale = (): number =>
  (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
