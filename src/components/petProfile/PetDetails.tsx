import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/design/tokens';
import { formatFullDate } from '@/domain/dates';
import { formatPetAge } from '@/domain/pets';
import { formatWeight } from '@/domain/weight';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { PetResponse } from '@/network/generated';

export function PetDetails({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation(['pets', 'petProfile', 'common']);
  const weightUnit = useWeightUnit();
  const { species, breed, birthDate, sex, neutered, weightKg } = pet;
  const age = formatPetAge(pet);
  const approximateAge = age && pet.ageEstimateMonths ? t('intake.approximateAge', { age }) : age;
  // An archived pet may have died, so its age is not shown to grow.
  const hasAgeRow = !birthDate && pet.status === 'active';
  const neuteredAnswer = neutered === null ? null : t(`common:answers.${neutered ? 'yes' : 'no'}`);
  return (
    <ListGroup>
      <DetailRow label={t('petProfile:species')} value={t(`species.${species}`)} />
      <DetailRow label={t('fields.breed')} value={breed} />
      {birthDate && <DetailRow label={t('fields.birthDate')} value={formatFullDate(birthDate)} />}
      {hasAgeRow && <DetailRow label={t('fields.age')} value={approximateAge} />}
      <DetailRow label={t('fields.sex')} value={sex === 'unknown' ? null : t(`sex.${sex}`)} />
      <DetailRow label={t('fields.neutered')} value={neuteredAnswer} />
      <DetailRow
        label={t('fields.weight')}
        value={weightKg === null ? null : formatWeight(weightKg, weightUnit)}
      />
    </ListGroup>
  );
}

function DetailRow({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation('petProfile');
  return (
    <Row accessible align="flex-start" style={styles.row}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? 'text' : 'textMuted'}
        style={styles.value}
      >
        {value ?? t('notSet')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
