import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { PetResponse } from '@/network/generated';
import { closeHealthQuestion } from '@/stores/petIntakeStore';

/** Asks the last add-pet question, for a pet that was saved before the conversation reached it. */
export function HealthQuestionCard({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation(['pets', 'common']);
  return (
    <Card variant="tinted">
      <Row>
        <IconTile icon="sparkles" tone="solid" />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{t('health.question', { name: pet.name })}</Text>
          <Text variant="caption" color="textMuted">
            {t('health.reason')}
          </Text>
        </Column>
      </Row>
      <ChipRow>
        <Chip
          label={t('health.add')}
          isSelected
          onPress={() => router.push(`/pets/${pet.id}/edit?section=health`)}
        />
        <Chip label={t('health.none')} onPress={() => closeHealthQuestion(pet.id)} />
      </ChipRow>
    </Card>
  );
}
