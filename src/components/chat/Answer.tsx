import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmergencyBanner } from '@/components/emergency/EmergencyBanner';
import { FindVetButton } from '@/components/emergency/FindVetButton';
import { PoisonLineButton } from '@/components/emergency/PoisonLines';
import { Badge } from '@/components/ui/Badge';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/design/tokens';
import type { AnswerContent } from '@/network/generated';

import { AnswerSectionView } from './AnswerSectionView';
import { CitationChips } from './CitationChips';
import { TriageCard } from './TriageCard';

interface AnswerProps {
  content: AnswerContent;
  petName?: string | null;
  /** Chips shown under the owner's quoted words. */
  quoteActions?: ReactNode;
}

/** An assistant answer. It expects the screen's side padding, which an emergency banner covers. */
export function Answer({ content, petName, quoteActions }: AnswerProps) {
  const { triage, timeWindow } = content;
  const body = <AnswerBody content={content} quoteActions={quoteActions} />;

  if (triage === 'soon' || triage === 'wait') {
    return (
      <TriageCard level={triage} timeWindow={timeWindow}>
        {body}
      </TriageCard>
    );
  }
  return (
    <Column>
      {triage === 'emergency' && <EmergencyBanner petName={petName} style={styles.fullWidth} />}
      {body}
    </Column>
  );
}

/** A triage result's lead text is dropped when it is only the verdict, which is shown above it. */
function getLeadText({ triage, sections, leadText, text }: AnswerContent): string {
  if (sections.length === 0) return leadText || text;
  const hasSeveralSentences = /[.!?]\s/.test(leadText);
  return !triage || hasSeveralSentences ? leadText : '';
}

function AnswerBody({ content, quoteActions }: Omit<AnswerProps, 'petName'>) {
  const { t } = useTranslation(['chat', 'common']);
  const { triage, sections, citations, triggerQuote, photoObservation } = content;
  const leadText = getLeadText(content);
  return (
    <>
      {leadText ? <Text selectable>{leadText}</Text> : null}
      {photoObservation ? (
        <Notice tone="neutral" icon="image">
          {t('photoObservation', { observation: photoObservation })}
        </Notice>
      ) : null}
      {content.offersPoisonLine && <PoisonLineButton />}
      {sections.map((section, index) => (
        <AnswerSectionView key={index} section={section} />
      ))}
      {content.offersEmergencyVet && triage !== 'emergency' && (
        <FindVetButton variant="secondary" />
      )}
      {triggerQuote ? (
        <Text variant="caption" color="textMuted">
          {t('triggerQuote', { quote: triggerQuote })}
        </Text>
      ) : null}
      <ChipRow>{quoteActions}</ChipRow>
      {citations.length > 0 && <CitationChips citations={citations} />}
      {content.isGeneralGuidance && (
        <Badge tone="neutral" icon="information-circle" label={t('generalGuidance')} />
      )}
      {triage && (
        <Text variant="footnote" color="textMuted">
          {t('common:vetDisclaimer')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
});
