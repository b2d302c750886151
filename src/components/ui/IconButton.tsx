import { StyleSheet } from 'react-native';

import { toneColors, type Tone } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { radii, sizes } from '@/design/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `plain` draws no circle. */
  tone?: Tone | 'plain';
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  size = sizes.touchTarget,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone === 'plain' ? 'neutral' : tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        tone !== 'plain' && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
