import type { LucideIcon } from 'lucide-react-native';

import type { Colour } from '../theme/palette';
import { usePalette } from '../theme/theme';

interface Props {
  icon: LucideIcon;
  colour?: Colour;
  size?: number;
  filled?: boolean;
}

/** Always decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ icon: Drawing, colour = 'muted', size = 20, filled = false }: Props) {
  const color = usePalette()[colour];
  return (
    <Drawing aria-hidden color={color} fill={filled ? color : 'none'} size={size} strokeWidth={1.9} style={RIGID} />
  );
}

const RIGID = { flexShrink: 0 };
