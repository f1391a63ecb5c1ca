import { Stack } from 'expo-router';

import { guardedDetail } from '@/ui/shell/guard';
import { ScreenCrash } from '@/ui/shell/problems';
import { TabBar } from '@/ui/shell/tab-bar';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={guardedDetail}
        unstable_screenErrorBoundary={ScreenCrash}
      />
      <TabBar />
    </>
  );
}
