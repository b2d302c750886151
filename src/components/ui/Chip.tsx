import { View } from 'react-native';

import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Fills the chip. With the `button` role this only marks the main action. */
  isSelected?: boolean;
  isDisabled?: boolean;
  size?: 'small' | 'large';
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  isDisabled,
  size = 'small',
  role = 'button',
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const unselectedColor = role === 'button' ? 'primary' : 'textMuted';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, size === 'small' && styles.smallTouchTarget]}
    >
      <View style={[styles.chip, styles[size], isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant={size === 'large' ? 'bodyStrong' : 'captionStrong'}
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  // Keeps chips apart when a label wraps and fills the touch target.
  smallTouchTarget: { paddingVertical: spacing.xs },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  small: { minHeight: 36, paddingHorizontal: 14 },
  large: { minHeight: sizes.touchTarget, paddingHorizontal: 18 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
