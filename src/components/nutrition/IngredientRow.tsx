import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CitedText } from '@/components/chat/AnswerSectionView';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/design/tokens';
import type { ScannedIngredient } from '@/network/generated';

import { RATING_APPEARANCE } from './ratingAppearance';

export function IngredientRow({ ingredient }: { ingredient: ScannedIngredient }) {
  const { t } = useTranslation('nutrition');
  const { name, parentName, rating, reason, citationIndexes } = ingredient;
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row align="flex-start" gap="sm">
        <Column gap="none" fill>
          <Text variant="bodyStrong">{name}</Text>
          {parentName && (
            <Text variant="footnote" color="textMuted">
              {t('result.partOf', { name: parentName.toLowerCase() })}
            </Text>
          )}
        </Column>
        <Badge label={t(`result.ratings.${rating}`)} {...RATING_APPEARANCE[rating]} />
      </Row>
      <Text variant="caption" color="textMuted">
        <CitedText statement={{ text: reason, tone: 'neutral', citationIndexes }} />
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
