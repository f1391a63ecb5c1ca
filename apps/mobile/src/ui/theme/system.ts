import { Appearance, useWindowDimensions } from 'react-native';

import type { Settings } from '@/data/stored/settings';

/** Makes the keyboard and the system's dialogs follow the app's theme. */
export const applyTheme = (theme: Settings['theme']): void =>
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);

export const useTextScale = (): number => useWindowDimensions().fontScale;
