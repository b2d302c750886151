import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { formatPetAge, formatPetSex } from '@/domain/pets';
import { formatWeight, type WeightUnit } from '@/domain/weight';
import type { SavableDraft } from '@/hooks/usePetIntake';
import { useWeightUnit } from '@/hooks/useWeightUnit';

import { SpeciesAvatar } from './SpeciesAvatar';

const openDraftForm = () => router.push('/edit-pet-draft');

/** Pounds come with their kilograms, so that an owner who typed either can check the number. */
function formatDraftWeight(kg: number, unit: WeightUnit): string {
  const metricText = formatWeight(kg, 'kg');
  return unit === 'kg' ? metricText : `${formatWeight(kg, unit)} (${metricText})`;
}

interface PetDraftCardProps {
  draft: SavableDraft;
  isSaving: boolean;
  isDisabled: boolean;
  error: Error | null;
  onSave: () => void;
}

export function PetDraftCard({ draft, isSaving, isDisabled, error, onSave }: PetDraftCardProps) {
  const { t } = useTranslation(['pets', 'common']);
  const weightUnit = useWeightUnit();
  const { name, species, weightKg, allergies, conditions } = draft;
  const age = formatPetAge(draft);
  const isAgeApproximate = age && !draft.birthDate && draft.ageEstimateMonths !== 0;
  return (
    <Card>
      <Row>
        <SpeciesAvatar species={species} size={56} />
        <Column gap="none" fill>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`species.${species}`)}
          </Text>
        </Column>
        <Chip
          label={t('common:actions.edit')}
          accessibilityLabel={t('intake.edit', { name })}
          icon="pencil"
          onPress={openDraftForm}
        />
      </Row>
      <Row gap="sm" align="stretch" wrap>
        <DraftField
          label={t('fields.age')}
          value={isAgeApproximate ? t('intake.approximateAge', { age }) : age}
        />
        <DraftField
          label={t('fields.weight')}
          value={weightKg ? formatDraftWeight(weightKg, weightUnit) : null}
        />
        <DraftField label={t('fields.breed')} value={draft.breed} />
        <DraftField label={t('fields.sex')} value={formatPetSex(draft)} />
        {allergies.length > 0 && (
          <DraftField label={t('fields.allergies')} value={allergies.join(', ')} />
        )}
        {conditions.length > 0 && (
          <DraftField label={t('fields.conditions')} value={conditions.join(', ')} />
        )}
      </Row>
      <ErrorNotice error={error} />
      <Button
        label={t('intake.save', { name })}
        isLoading={isSaving}
        isDisabled={isDisabled}
        onPress={onSave}
      />
    </Card>
  );
}

function DraftField({ label, value }: { label: string; value: string | null | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={openDraftForm} style={styles.field}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong" color={value ? 'text' : 'primary'}>
        {value ?? t('actions.add')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
