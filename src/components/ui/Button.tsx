import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonAppearance {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'surface', border: 'border' },
  danger: { foreground: 'onEmergency', background: 'emergency' },
  onEmergency: { foreground: 'emergency', background: 'onEmergency' },
  onEmergencyOutline: { foreground: 'onEmergency', background: 'emergency', border: 'onEmergency' },
  onHero: { foreground: 'heroSurface', background: 'onHero' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
} satisfies Record<string, ButtonAppearance>;

// A disabled button's label often gives the reason, so it keeps full contrast.
const DISABLED_FILLED: ButtonAppearance = {
  foreground: 'textMuted',
  background: 'surfaceMuted',
  border: 'border',
};
const DISABLED_TEXT: ButtonAppearance = { foreground: 'textMuted' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const appearance: ButtonAppearance = APPEARANCES[variant];
  const disabledAppearance = appearance.background ? DISABLED_FILLED : DISABLED_TEXT;
  const { foreground, background, border } =
    isDisabled && !isLoading ? disabledAppearance : appearance;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        border && { borderWidth: 1, borderColor: colors[border] },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text
        variant={background ? 'subheading' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
    // Overrides the dimming of a disabled `Touchable`.
    opacity: 1,
  },
  filled: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
