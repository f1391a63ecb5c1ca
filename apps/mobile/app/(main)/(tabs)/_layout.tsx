import { Tabs } from 'expo-router/js-tabs';

import { guardedTab } from '@/ui/shell/guard';

// The bar is drawn by the layout above, so that it stays in view over detail screens.
export default function TabsLayout() {
  return (
    <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} screenLayout={guardedTab}>
      {['index', 'indicaciones', 'atcvet', 'calculadoras', 'mis-datos'].map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
