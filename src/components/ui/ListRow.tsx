import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '@/design/colors';
import { sizes, spacing } from '@/design/tokens';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  /** Draws an icon tile. Use `leading` for anything else, such as an avatar. */
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  isCompact?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** The state of a radio or checkbox row. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  subtitleColor = 'textMuted',
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  isDisabled,
  isCompact = false,
  role = 'button',
  isSelected,
}: ListRowProps) {
  const rowStyle = [styles.row, isCompact && styles.compact];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  compact: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
