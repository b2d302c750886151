import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import { spacing } from '@/design/tokens';
import { formatShortDate, toCalendarDate } from '@/domain/dates';
import { useAnswerBoosterProposal } from '@/hooks/useReminders';
import type { BoosterProposal } from '@/network/generated';

interface BoosterProposalCardProps {
  proposal: BoosterProposal;
  petName: string;
  now: Date;
}

export function BoosterProposalCard({ proposal, petName, now }: BoosterProposalCardProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const { mutate, isPending } = useAnswerBoosterProposal(proposal);
  const sendAnswer = (isAccepted: boolean) => mutate(isAccepted, { onError: showErrorToast });
  const tense = proposal.dueOn < toCalendarDate(now) ? 'overdue' : 'due';
  return (
    <Card variant="tinted" style={{ gap: spacing.sm }}>
      <Row>
        <IconTile icon="sparkles" tone="solid" />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{t('booster.title', { vaccine: proposal.vaccineName })}</Text>
          <Text variant="caption" color="textMuted">
            {t(`booster.${tense}`, { name: petName, date: formatShortDate(proposal.dueOn) })}
          </Text>
        </Column>
      </Row>
      <ChipRow>
        <Chip
          label={t('booster.accept')}
          isSelected
          isDisabled={isPending}
          onPress={() => sendAnswer(true)}
        />
        <Chip
          label={t('common:actions.notNow')}
          isDisabled={isPending}
          onPress={() => sendAnswer(false)}
        />
      </ChipRow>
    </Card>
  );
}
