import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import { useSetting } from '@/data/stored/settings';

import { PALETTE } from './palette';
import { applyTheme, useTextScale } from './system';

const variablesOf = (colours: Record<string, string>) =>
  vars(Object.fromEntries(Object.entries(colours).map(([name, value]) => [`--${name}`, value])));
const VARIABLES = { light: variablesOf(PALETTE.light), dark: variablesOf(PALETTE.dark) };

const PaletteContext = createContext(PALETTE.light);

/** For what cannot take a class: icons, gradients and native controls. */
export const usePalette = () => use(PaletteContext);

/** The screen's width, in text of the usual size, under which side-by-side parts no longer fit. */
const CRAMPED_BELOW = 280;
const CrampedContext = createContext(false);

/** Whether the text is so large for the screen that side-by-side parts should stack. */
export const useCramped = () => use(CrampedContext);

export function Themed({ children }: PropsWithChildren) {
  const chosen = useSetting('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;

  const cramped = useWindowDimensions().width / useTextScale() < CRAMPED_BELOW;

  useEffect(() => applyTheme(chosen), [chosen]);
  useEffect(() => void setBackgroundColorAsync(PALETTE[scheme].screen), [scheme]);

  return (
    <PaletteContext value={PALETTE[scheme]}>
      <StatusBar style="light" />
      <View className="flex-1" style={VARIABLES[scheme]}>
        <View className="flex-1 bg-screen">
          <CrampedContext value={cramped}>{children}</CrampedContext>
        </View>
      </View>
    </PaletteContext>
  );
}
