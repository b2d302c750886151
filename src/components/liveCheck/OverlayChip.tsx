import type { StyleProp, ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';

interface OverlayChipProps {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A chip that is legible over the camera picture in both themes. */
export function OverlayChip({ label, onPress, style }: OverlayChipProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={[styles.chip, style]}>
      <Text variant="captionStrong" color="onHero" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.heroOverlay,
  },
}));
