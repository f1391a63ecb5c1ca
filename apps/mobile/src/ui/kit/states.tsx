import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { commonMessages } from '@/messages/common';

import { usePalette } from '../theme/theme';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  icon: LucideIcon;
  title: string;
  reason: string;
  action?: { label: string; busy?: boolean; onPress: () => void };
}

/** An empty, offline or failed screen: what happened, why, and one way out. */
export function StateView({ icon, title, reason, action, children }: PropsWithChildren<Props>) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-1 h-14 w-14 items-center justify-center rounded-full bg-brand-tint">
        <Icon icon={icon} colour="brand" size={26} />
      </View>
      <Text role="heading" aria-level={2} variant="lead" className="text-center">
        {title}
      </Text>
      <Text colour="muted" className="text-center">
        {reason}
      </Text>
      {action && <Button {...action} className="mt-2" />}
      {children}
    </View>
  );
}

export function Loading() {
  return (
    <ActivityIndicator aria-label={commonMessages.loading} color={usePalette().brand} size="large" className="p-8" />
  );
}
