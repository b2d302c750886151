import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormDateTimeField, FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatFullDate, parseDate, toCalendarDate } from '@/domain/dates';
import { convertWeight, formatWeight, parseWeightKg, type WeightUnit } from '@/domain/weight';
import { useDeleteWeight, useSaveWeight } from '@/hooks/useWeights';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { PetResponse, WeightResponse } from '@/network/generated';
import { weightFormSchema, type WeightFormValues } from '@/validation/weightFormSchema';

const UNIT_CHOICES = (['kg', 'lb'] as const).map((unit) => ({ value: unit, label: unit }));

interface WeightFormProps {
  pet: PetResponse;
  /** The entry to edit. Without it, the form adds one. */
  entry?: Omit<WeightResponse, 'petId'>;
}

export function WeightForm({ pet, entry }: WeightFormProps) {
  const { t } = useTranslation(['timeline', 'common']);
  const preferredUnit = useWeightUnit();
  const saveWeight = useSaveWeight(pet.id, entry?.id);
  const deleteWeight = useDeleteWeight(pet.id);
  const [today] = useState(() => new Date());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const getStoredText = (unit: WeightUnit) => (entry ? String(convertWeight(entry.kg, unit)) : '');
  const { control, handleSubmit, formState, getValues, setValue } = useForm<WeightFormValues>({
    resolver: zodResolver(weightFormSchema),
    defaultValues: {
      weight: getStoredText(preferredUnit),
      unit: preferredUnit,
      measuredOn: entry ? parseDate(entry.measuredOn) : today,
    },
  });
  const selectedUnit = useWatch({ control, name: 'unit' });

  /** A stored weight is converted. A typed number is kept, because it was meant in the new unit. */
  function changeUnit(unit: WeightUnit) {
    if (getValues('weight') === getStoredText(selectedUnit))
      setValue('weight', getStoredText(unit));
    setValue('unit', unit);
  }

  function submitWeight({ weight, unit, measuredOn }: WeightFormValues) {
    // An unchanged weight is sent as stored, because converting it for display rounds it.
    const kg = weight === getStoredText(unit) ? entry?.kg : parseWeightKg(weight, unit);
    if (kg) saveWeight.mutate({ kg, measuredOn: toCalendarDate(measuredOn) });
  }

  return (
    <FormScreen
      title={t(entry ? 'weight.edit' : 'weight.add')}
      submitLabel={t('common:actions.save')}
      onSubmit={handleSubmit(submitWeight)}
      isSubmitting={saveWeight.isPending}
      error={saveWeight.error}
      hasUnsavedChanges={formState.isDirty}
      isFinished={saveWeight.isSuccess || deleteWeight.isSuccess}
      secondaryActions={
        entry && (
          <Button
            label={t('weight.delete')}
            variant="dangerText"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="weight"
        label={t('weight.field', { name: pet.name })}
        suffix={selectedUnit}
        inputMode="decimal"
        autoFocus={!entry}
      />
      <SegmentedControl
        label={t('weight.unit')}
        choices={UNIT_CHOICES}
        value={selectedUnit}
        onChange={changeUnit}
      />
      <FormDateTimeField
        control={control}
        name="measuredOn"
        label={t('weight.date')}
        mode="date"
        maximumDate={today}
      />
      {entry && (
        <ConfirmDialog
          isOpen={isConfirmingDeletion && !deleteWeight.isSuccess}
          title={t('weight.deleteTitle')}
          message={t('weight.deleteMessage', {
            weight: formatWeight(entry.kg, selectedUnit),
            date: formatFullDate(entry.measuredOn),
          })}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          isPending={deleteWeight.isPending}
          error={deleteWeight.error}
          onConfirm={() => deleteWeight.mutate(entry.id)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}
