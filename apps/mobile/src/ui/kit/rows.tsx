import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import { haptics } from './haptics';
import { Icon } from './icon';
import { ChevronRight } from './icons';
import { Text } from './text';

/** A row that leads to another screen. */
export function LinkRow({ onPress, children }: PropsWithChildren<{ onPress: () => void }>) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 px-3.5 py-2.5 active:opacity-60"
    >
      <View className="min-w-0 flex-1">{children}</View>
      <Icon icon={ChevronRight} size={18} />
    </Pressable>
  );
}

/** A switch whose whole row takes the tap, because the platforms' own are too small for a gloved thumb. */
export function ToggleRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => {
        haptics.choice();
        onChange(!value);
      }}
      className="min-h-12 flex-row items-center gap-3 px-3.5 py-2 active:opacity-60"
    >
      <Text className="min-w-0 flex-1">{label}</Text>
      <View className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-brand' : 'items-start bg-edge'}`}>
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
