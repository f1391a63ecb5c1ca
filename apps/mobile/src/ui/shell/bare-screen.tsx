import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toaster } from '../kit/toast';
import { FictitiousMark } from './banners';
import { Page } from './screen';

/** A screen outside the navigator: before it exists, or after it has failed. */
export function BareScreen({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingBottom: bottom }}>
      <View className="bg-bar" style={{ height: top }} />
      <FictitiousMark />
      <View className="flex-1">
        <Page>{children}</Page>
        <Toaster />
      </View>
      {footer ? <View className="px-4 py-3">{footer}</View> : null}
    </View>
  );
}
