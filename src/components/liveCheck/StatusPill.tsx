import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Holds the timer itself, so that a tick re-renders nothing else. */
export function StatusPill({ petName }: { petName: string }) {
  const { t } = useTranslation('liveCheck');
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < sizes.narrowWindow;
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const startTime = Date.now();
    const updateTime = () => setElapsedSeconds(Math.round((Date.now() - startTime) / 1000));
    const timer = setInterval(updateTime, 1000);
    return () => clearInterval(timer);
  }, []);

  const textProps = {
    variant: 'captionStrong',
    color: 'onHero',
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <Row gap="xs" style={styles.pill}>
      <View style={styles.dot} />
      <Text {...textProps} role="heading" numberOfLines={1} style={styles.title}>
        {isNarrow ? petName : t('status', { name: petName })}
      </Text>
      <Text {...textProps} role="timer" style={styles.timer}>
        · {formatDuration(elapsedSeconds)}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexShrink: 1,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.cameraOverlay,
  },
  dot: {
    width: 8,
    height: 8,
    marginRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.recording,
  },
  title: { flexShrink: 1 },
  timer: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));
