import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';

interface OverlayChipProps {
  label: string;
  onPress: () => void;
}

/** A chip that is legible over the camera picture in both themes. */
export function OverlayChip({ label, onPress }: OverlayChipProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.chip}>
      <Text variant="captionStrong" color="onHero">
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
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.heroOverlay,
  },
}));
