import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/design/colors';
import { useTheme } from '@/design/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The enclosing control carries the accessible label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
