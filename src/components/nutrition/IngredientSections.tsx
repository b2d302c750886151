import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerSectionView } from '@/components/chat/AnswerSectionView';
import { CitationChips } from '@/components/chat/CitationChips';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/design/tokens';
import { groupCitations, groupIngredients } from '@/domain/nutrition';
import type { NutritionScanResponse, ScannedIngredient } from '@/network/generated';

import { IngredientRow } from './IngredientRow';
import { SupplementList } from './SupplementList';

function renderRow(ingredient: ScannedIngredient) {
  return <IngredientRow key={ingredient.name} ingredient={ingredient} />;
}

export function IngredientSections({ scan }: { scan: NutritionScanResponse }) {
  const { t } = useTranslation('nutrition');
  const { conflicts, others, supplements } = groupIngredients(scan.ingredients);
  const { conflictCitations, otherCitations } = groupCitations(scan);
  const hasConflicts = conflicts.length > 0;
  return (
    <>
      {hasConflicts && (
        <>
          <SectionLabel color="danger">{t('result.conflicts')}</SectionLabel>
          <ListGroup variant="danger">
            {conflicts.map(renderRow)}
            {conflictCitations.length > 0 && (
              <View style={styles.citations}>
                <CitationChips citations={conflictCitations} />
              </View>
            )}
          </ListGroup>
        </>
      )}
      {others.length > 0 && (
        <>
          <SectionLabel>
            {t(hasConflicts ? 'result.otherIngredients' : 'result.ingredients')}
          </SectionLabel>
          <ListGroup>{others.map(renderRow)}</ListGroup>
        </>
      )}
      {supplements.length > 0 && <SupplementList supplements={supplements} />}
      {scan.notes.length > 0 && (
        <AnswerSectionView section={{ kind: 'nextSteps', statements: scan.notes }} />
      )}
      {otherCitations.length > 0 && (
        <>
          <SectionLabel>{t('result.sources')}</SectionLabel>
          <CitationChips citations={otherCitations} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  citations: { paddingVertical: spacing.md },
});
