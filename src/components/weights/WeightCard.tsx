import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatFullDate, parseDate } from '@/domain/dates';
import { convertWeight, formatWeight } from '@/domain/weight';
import { findComparisonWeight, selectChartWeights } from '@/domain/weightHistory';
import { useWeights } from '@/hooks/useWeights';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { PetResponse, WeightResponse } from '@/network/generated';

export function WeightCard({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('timeline');
  const unit = useWeightUnit();
  const { data: weights, isError, isPaused } = useWeights(pet.id);
  // The profile keeps the current weight when its entry is outside the free plan's history.
  const currentKg = weights?.[0]?.kg ?? pet.weightKg;
  const chartWeights = selectChartWeights(weights ?? []);
  const isActive = pet.status === 'active';

  function getHint(): string | null {
    if (!weights && isPaused) return t('weight.chartOffline');
    if (!weights) return isError ? t('weight.chartFailed') : null;
    if (chartWeights.length > 1 || !isActive) return null;
    return currentKg === null ? t('weight.firstHint', { name: pet.name }) : t('weight.secondHint');
  }
  const hint = getHint();

  return (
    <Card variant="hero">
      <Row align="flex-start">
        <Column gap="none" fill>
          <Text variant="caption" color="onHeroMuted">
            {t('weight.label')}
          </Text>
          <Row wrap gap="none" style={{ columnGap: 8 }}>
            <Text variant={currentKg === null ? 'heading' : 'title'} color="onHero">
              {currentKg === null ? t('weight.none') : formatWeight(currentKg, unit)}
            </Text>
            {weights && <ChangeBadge weights={weights} />}
          </Row>
        </Column>
        {isActive && (
          <IconButton
            icon="add"
            tone="hero"
            label={t('weight.add')}
            onPress={() => router.push('/weight')}
          />
        )}
      </Row>
      <WeightChart weights={chartWeights} />
      {hint && (
        <Text variant="caption" color="onHeroMuted">
          {hint}
        </Text>
      )}
    </Card>
  );
}

function formatComparisonDate(date: Date): string {
  const monthCount = differenceInCalendarMonths(new Date(), date);
  if (monthCount <= 1) return format(date, 'MMM d');
  return format(date, monthCount < 12 ? 'MMM' : 'MMM yyyy');
}

function ChangeBadge({ weights }: { weights: WeightResponse[] }) {
  const { t } = useTranslation('timeline');
  const unit = useWeightUnit();
  const [latest] = weights;
  const earlier = findComparisonWeight(weights);
  if (!latest || !earlier) return null;

  // The displayed values are subtracted, so that the badge agrees with them.
  const difference = convertWeight(latest.kg, unit) - convertWeight(earlier.kg, unit);
  const change = `${difference > 0 ? '+' : '−'}${Number(Math.abs(difference).toFixed(2))}`;
  const date = formatComparisonDate(parseDate(earlier.measuredOn));
  const label = difference ? t('weight.change', { change, date }) : t('weight.noChange', { date });
  return <Badge tone="hero" label={label} />;
}

function WeightChart({ weights }: { weights: WeightResponse[] }) {
  const { t } = useTranslation('timeline');
  const unit = useWeightUnit();
  const [first, last] = [weights[0], weights.at(-1)];
  if (!first || !last || first === last) return null;
  return (
    <LineChart
      label={t('weight.chart', {
        firstWeight: formatWeight(first.kg, unit),
        firstDate: formatFullDate(first.measuredOn),
        lastWeight: formatWeight(last.kg, unit),
        lastDate: formatFullDate(last.measuredOn),
      })}
      points={weights.map(({ kg, measuredOn }) => ({
        date: parseDate(measuredOn),
        value: convertWeight(kg, unit),
      }))}
    />
  );
}
