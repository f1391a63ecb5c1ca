import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { openApp } from '@/data/launch';
import { takeOver, useSuperseded } from '@/data/platform/sole-instance';
import { queryClient } from '@/data/query-client';
import { useSetting } from '@/data/stored/settings';
import { problemMessages } from '@/messages/common';

import { Columns2 } from '../kit/icons';
import { StateView } from '../kit/states';
import { FONTS } from '../theme/fonts';
import { Themed } from '../theme/theme';
import { BareScreen } from './bare-screen';
import { Problem } from './problems';
import { useLifecycle } from './use-lifecycle';
import { Welcome } from './welcome';

void SplashScreen.preventAutoHideAsync();

function Navigator() {
  useLifecycle();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(main)" />
      <Stack.Screen name="ajustes" options={{ presentation: 'modal' }} />
      <Stack.Screen name="suscripcion" options={{ presentation: 'modal' }} />
    </Stack>
  );
}

function Launch() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const opened = useQuery({ queryKey: ['launch'], queryFn: () => openApp().then(() => true) });
  const accepted = useSetting('disclaimerAcceptedAt');
  const superseded = useSuperseded();
  const ready = (fontsLoaded || fontError !== null) && !opened.isPending;
  useEffect(() => (ready ? SplashScreen.hide() : undefined), [ready]);

  if (!ready) return null;
  if (superseded) {
    return (
      <BareScreen>
        <StateView
          icon={Columns2}
          title={problemMessages.otherTabTitle}
          reason={problemMessages.otherTabReason}
          action={{ label: problemMessages.useHere, onPress: takeOver }}
        />
      </BareScreen>
    );
  }
  if (opened.isError) {
    return (
      <BareScreen>
        <Problem title={problemMessages.storageTitle} reason={problemMessages.storageReason} retry={opened.refetch} />
      </BareScreen>
    );
  }
  return accepted ? <Navigator /> : <Welcome />;
}

export function Root() {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <BottomSheetModalProvider>
            <Launch />
          </BottomSheetModalProvider>
        </Themed>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
