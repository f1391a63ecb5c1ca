import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { haptics } from './haptics';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  onPress: () => void;
  /** Set for a chip that is one of several choices. Without it the chip is a plain action. */
  selected?: boolean;
  icon?: LucideIcon;
  accessibleLabel?: string;
}

/** It looks smaller than the thumb-sized area that takes the tap. */
export function Chip({ label, onPress, selected, icon, accessibleLabel }: Props) {
  const isChoice = selected !== undefined;
  const colour = selected ? 'on-brand' : isChoice ? 'main' : 'link';
  const box = selected
    ? 'border-brand bg-brand'
    : isChoice
      ? 'border-divider bg-card'
      : 'border-link-tint bg-link-tint';
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => {
        if (isChoice) haptics.choice();
        onPress();
      }}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-60"
    >
      <View className={`flex-row items-center justify-center gap-1.5 rounded-control border px-3 py-1.5 ${box}`}>
        {icon && <Icon icon={icon} colour={colour} size={16} />}
        <Text variant="smallStrong" colour={colour} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Chips, or any small parts, that wrap onto as many lines as they need. */
export function Wrap({ className = 'gap-x-2', children }: PropsWithChildren<{ className?: string }>) {
  return <View className={`flex-row flex-wrap items-center ${className}`}>{children}</View>;
}

/** One line of chips that scrolls sideways, from one edge of the screen to the other. */
export function ChipRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

/** A word that is only read, never tapped. */
export function Tag({ label }: { label: string }) {
  return (
    <View className="max-w-full rounded-control border border-divider bg-card px-2 py-1">
      <Text variant="smallStrong">{label}</Text>
    </View>
  );
}
