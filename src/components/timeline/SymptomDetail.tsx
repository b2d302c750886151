import { useTranslation } from 'react-i18next';

import { Answer } from '@/components/chat/Answer';
import { StoredAttachments } from '@/components/media/Attachments';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { VetSummaryChip } from '@/components/vetSummary/VetSummaryControls';
import { spacing } from '@/design/tokens';
import { formatDayAndTime } from '@/domain/dates';
import { usePet } from '@/hooks/usePets';
import type { SymptomResponse } from '@/network/generated';

export function SymptomDetail({ symptom }: { symptom: SymptomResponse }) {
  const { t } = useTranslation('timeline');
  const pet = usePet(symptom.petId);
  return (
    <>
      <SectionLabel>{t('symptom.description')}</SectionLabel>
      <Card>
        <Column gap="xs">
          <Text selectable>{symptom.description}</Text>
          <Text variant="caption" color="textMuted">
            {formatDayAndTime(symptom.createdAt)}
          </Text>
        </Column>
        <StoredAttachments attachments={symptom.attachments} justify="flex-start" />
      </Card>
      {symptom.replies.length > 0 && (
        <>
          <SectionLabel>{t('symptom.replies')}</SectionLabel>
          <ListGroup>
            {symptom.replies.map(({ question, reply }, index) => (
              <Column key={index} gap="none" style={{ paddingVertical: spacing.md }}>
                <Text variant="caption" color="textMuted">
                  {question}
                </Text>
                <Text variant="bodyStrong">{reply}</Text>
              </Column>
            ))}
          </ListGroup>
        </>
      )}
      <SectionLabel>{t('symptom.answer')}</SectionLabel>
      <Answer content={symptom.message} petName={pet?.name} />
      <ChipRow>{pet && <VetSummaryChip pet={pet} messageId={symptom.messageId} />}</ChipRow>
    </>
  );
}
