import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PetAvatar } from '@/components/pets/PetAvatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { joinDetails } from '@/domain/text';
import type { NutritionScanResponse, PetResponse } from '@/network/generated';

import { RATING_APPEARANCE, RATINGS } from './ratingAppearance';

interface VerdictCardProps {
  scan: NutritionScanResponse;
  pet: PetResponse | undefined;
}

export function VerdictCard({ scan, pet }: VerdictCardProps) {
  const { t } = useTranslation('nutrition');
  const { colors } = useTheme();
  const ingredientCount = t('result.ingredientCount', { count: scan.ingredients.length });
  const shares = RATINGS.map((rating) => ({
    rating,
    count: scan.ingredients.filter((item) => item.rating === rating).length,
  })).filter(({ count }) => count > 0);

  return (
    <Card>
      <Row>
        {pet && <PetAvatar pet={pet} size={48} />}
        <Column gap="none" fill>
          <Text role="heading" variant="heading">
            {scan.headline}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(scan.productName, ingredientCount)}
          </Text>
        </Column>
      </Row>
      <Row aria-hidden gap="xs">
        {shares.map(({ rating, count }) => (
          <View
            key={rating}
            style={[
              styles.share,
              { flex: count, backgroundColor: colors[RATING_APPEARANCE[rating].tone] },
            ]}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        {shares.map(({ rating, count }) => t(`result.counts.${rating}`, { count })).join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  share: { height: spacing.sm, minWidth: spacing.md, borderRadius: radii.pill },
});
