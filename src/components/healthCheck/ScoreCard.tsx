import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/design/theme';
import { formatShortDate } from '@/domain/dates';
import { describeChange, findWeakestArea, MAX_TOTAL } from '@/domain/healthCheck';
import type { HealthCheckResponse } from '@/network/generated';

const RING_SIZE = 112;
const RING_WIDTH = 10;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function ScoreCard({ check, petName }: { check: HealthCheckResponse; petName: string }) {
  const { t } = useTranslation('healthCheck', { keyPrefix: 'result' });
  const { comparison, isComparisonHidden } = check;
  const weakestArea = findWeakestArea(check);
  const uncomparedTitle = t(isComparisonHidden ? 'hidden' : 'first');
  const sentences = [
    comparison && t('since', { date: formatShortDate(comparison.createdAt) }),
    weakestArea
      ? t('weakArea', { name: petName, area: weakestArea.title.toLowerCase() })
      : t('allClear'),
  ];
  return (
    <Card variant="hero">
      <Row gap="lg">
        <ScoreRing total={check.total} isEmergency={check.emergencyAnswer !== null} />
        <Column gap="xs" fill>
          <Text role="heading" variant="heading" color="onHero">
            {comparison ? describeChange(comparison.change) : uncomparedTitle}
          </Text>
          <Text variant="note" color="onHeroMuted">
            {sentences.filter(Boolean).join(' ')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function ScoreRing({ total, isEmergency }: { total: number; isEmergency: boolean }) {
  const { t } = useTranslation('healthCheck', { keyPrefix: 'result' });
  const { colors } = useTheme();
  const center = RING_SIZE / 2;
  const circle = { cx: center, cy: center, r: RING_RADIUS, fill: 'none', strokeWidth: RING_WIDTH };
  return (
    <View
      accessible
      role="img"
      aria-label={t('total', { total, max: MAX_TOTAL })}
      style={styles.ring}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.heroOverlay} />
        <Circle
          {...circle}
          stroke={isEmergency ? colors.accent : colors.chartLine}
          strokeLinecap="round"
          strokeDasharray={[(RING_LENGTH * total) / MAX_TOTAL, RING_LENGTH]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Text variant="display" color="onHero" maxFontSizeMultiplier={1.2}>
        {total}
      </Text>
      <Text variant="footnote" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
        {t('outOf', { max: MAX_TOTAL })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
