import { View } from 'react-native';

import { createThemedStyles, useTheme } from '@/design/theme';
import { radii } from '@/design/tokens';
import { getRangePosition, NORMAL_BAND } from '@/domain/labResults';
import type { RecordItem } from '@/network/generated';

const MARKER_SIZE = 14;
const TRACK_HEIGHT = 6;

/** The value as a dot against its normal range. Decorative: the text beside it says the same. */
export function RangeBar({ item, width }: { item: RecordItem; width?: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const position = getRangePosition(item);
  if (position === null) return null;
  const backgroundColor = item.flag ? colors.warning : colors.success;
  return (
    <View aria-hidden style={[styles.track, { width }]}>
      <View style={styles.band} />
      <View style={[styles.marker, { left: `${position * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  band: {
    position: 'absolute',
    left: `${NORMAL_BAND.start * 100}%`,
    right: `${(1 - NORMAL_BAND.end) * 100}%`,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
    opacity: 0.4,
  },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
