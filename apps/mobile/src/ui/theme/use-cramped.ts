import { useWindowDimensions } from 'react-native';

import { useTextScale } from './system';

/** Whether the text is so large for the screen that side-by-side parts should stack. */
export const useCramped = (): boolean => useWindowDimensions().width / useTextScale() < 280;
