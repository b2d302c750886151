import { StyleSheet, View } from 'react-native';

import { toneColors, type ColorName, type Tone } from '@/design/colors';
import { useTheme } from '@/design/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  iconColor?: ColorName;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', iconColor, size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={iconColor ?? foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
