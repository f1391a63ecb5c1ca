import { Stack } from 'expo-router';

import { guardedLayout } from '@/ui/shell/guard';
import { TabBar } from '@/ui/shell/tab-bar';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} screenLayout={guardedLayout} />
      <TabBar />
    </>
  );
}
