import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import type { Colour } from '../theme/palette';
import { usePalette } from '../theme/theme';
import { Icon } from './icon';
import { Text } from './text';

const KINDS = {
  primary: { box: 'min-h-12 bg-brand px-4', colour: 'on-brand' },
  secondary: { box: 'min-h-11 border border-divider bg-card px-3', colour: 'brand' },
  link: { box: 'min-h-11 px-2', colour: 'link' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled = false,
  busy = false,
  className = '',
}: Props) {
  const { box, colour } = KINDS[kind];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-60 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[colour]} />
      ) : (
        icon && <Icon icon={icon} colour={colour} size={18} />
      )}
      <Text variant="strong" colour={colour} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  colour?: Colour;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, colour, filled, disabled = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-control active:opacity-50 ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon icon={icon} colour={colour} filled={filled} size={22} />
    </Pressable>
  );
}
