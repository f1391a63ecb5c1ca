import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useComparison } from '@/data/comparison';
import { commonMessages } from '@/messages/common';
import { compareMessages } from '@/messages/record';

import { IconButton } from '../kit/button';
import { ArrowLeft, Columns2, Settings, X } from '../kit/icons';
import { Text } from '../kit/text';
import { Toaster } from '../kit/toast';
import { usePalette } from '../theme/theme';
import { Banners } from './banners';
import { go } from './routes';

/** A tab has Ajustes in its header, a detail has a way back, and a modal has a cross and no tab bar under it. */
export type ScreenKind = 'tab' | 'detail' | 'modal';

interface Props {
  title: string;
  kind: ScreenKind;
  actions?: ReactNode;
  /** Where the way back is a step within the screen. */
  onBack?: () => void;
  /** Pinned at the foot. */
  footer?: ReactNode;
}

function TabActions() {
  const comparing = useComparison(({ ids }) => ids.some(Boolean));
  return (
    <>
      {comparing && <IconButton label={compareMessages.open} icon={Columns2} colour="on-bar" onPress={go.comparison} />}
      <IconButton label={commonMessages.settings} icon={Settings} colour="on-bar" onPress={go.settings} />
    </>
  );
}

function Header({ title, kind, actions, onBack = go.back }: Props) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  // An iOS modal is a sheet that starts below the status bar.
  const paddingTop = kind === 'modal' && Platform.OS === 'ios' ? 0 : top;
  return (
    <LinearGradient colors={[palette['bar-deep'], palette.bar]} style={{ paddingTop, backgroundColor: palette.bar }}>
      <View className={`min-h-12 flex-row items-center gap-1 py-0.5 pr-1 ${kind === 'detail' ? 'pl-1' : 'pl-4'}`}>
        {kind === 'detail' && (
          <IconButton label={commonMessages.back} icon={ArrowLeft} colour="on-bar" onPress={onBack} />
        )}
        <Text role="heading" aria-level={1} variant="lead" colour="on-bar" className="min-w-0 flex-1">
          {title}
        </Text>
        {actions}
        {kind === 'tab' && <TabActions />}
        {kind === 'modal' && <IconButton label={commonMessages.close} icon={X} colour="on-bar" onPress={go.back} />}
      </View>
    </LinearGradient>
  );
}

export function Screen({ children, ...props }: PropsWithChildren<Props>) {
  const focused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  return (
    // A screen that is out of view stays mounted, so the web must be told to keep the keyboard's focus out of it.
    <View
      className={`app-screen flex-1 bg-screen ${focused ? '' : 'web:invisible'}`}
      style={{ paddingBottom: props.kind === 'modal' ? bottom : 0 }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <Header {...props} />
        <Banners />
        <View className="flex-1">
          {children}
          {focused && <Toaster />}
        </View>
        {props.footer ? <View className="border-t border-divider bg-card px-4 py-2">{props.footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's content, where it is not a list. */
export function Page({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollViewInstance> }>) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      className="flex-1"
      contentContainerClassName="gap-4 p-4 pb-16"
    >
      {children}
    </ScrollView>
  );
}
