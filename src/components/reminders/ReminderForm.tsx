import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceField, FormDateTimeField, FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/Headers';
import { showToast } from '@/components/ui/Toast';
import { REMINDER_CATEGORIES, REPEATS } from '@/domain/reminders';
import { formatTimeInSentence } from '@/domain/reminderTexts';
import { useNow } from '@/hooks/useNow';
import type { PetResponse, ReminderFields, ReminderResponse } from '@/network/generated';
import {
  createReminderFormSchema,
  toReminderFields,
  type ReminderFormValues,
} from '@/validation/reminderFormSchema';

import { ReminderTimeFields } from './ReminderTimeFields';

interface ReminderFormProps {
  defaultValues: ReminderFormValues;
  /** Undefined for a new reminder. */
  edited?: ReminderResponse;
  /** Offered when there are several. */
  pets?: PetResponse[];
  saveState: Pick<UseMutationResult<ReminderResponse>, 'data' | 'error' | 'isPending'>;
  onSave: (fields: ReminderFields, petId: string) => void;
}

export function ReminderForm({
  defaultValues,
  edited,
  pets = [],
  saveState,
  onSave,
}: ReminderFormProps) {
  const { t } = useTranslation('reminders');
  const now = useNow();
  const form = useForm({ defaultValues, resolver: zodResolver(createReminderFormSchema(edited)) });
  const { control, handleSubmit, formState } = form;
  const [category, date, repeat, interval] = useWatch({
    control,
    name: ['category', 'date', 'repeat', 'interval'],
  });
  const saved = saveState.data;

  function leaveForm() {
    if (saved) showToast(t('form.saved', { time: formatTimeInSentence(saved.dueAt) }));
    navigateBack();
  }

  return (
    <FormScreen
      title={t(edited ? 'form.editTitle' : 'form.addTitle')}
      submitLabel={t('form.save')}
      onSubmit={handleSubmit((values) =>
        onSave(toReminderFields(values, new Date(), edited), values.petId),
      )}
      isSubmitting={saveState.isPending}
      error={saveState.error}
      hasInvalidFields={Object.keys(formState.errors).length > 0}
      hasUnsavedChanges={formState.isDirty}
      isFinished={!!saved}
      onFinished={leaveForm}
    >
      {pets.length > 1 && (
        <FormChoiceField
          control={control}
          name="petId"
          label={t('form.pet')}
          choices={pets.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FormChoiceField
        control={control}
        name="category"
        label={t('form.category')}
        choices={REMINDER_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t(`form.titlePlaceholders.${category}`)}
      />
      {category === 'medication' && (
        <FormTextField
          control={control}
          name="dose"
          label={t('form.dose')}
          hint={t('form.doseHint')}
          autoCorrect={false}
        />
      )}
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('form.date')}
        minimumDate={startOfDay(min([now, defaultValues.date]))}
      />
      <ReminderTimeFields form={form} canAdd={category === 'medication'} />
      <FormChoiceField
        control={control}
        name="repeat"
        label={t('form.repeat')}
        choices={REPEATS.map((value) => ({ value, label: t(`form.repeats.${value}`) }))}
      />
      {repeat !== 'none' && (
        <>
          <FormTextField
            control={control}
            name="interval"
            label={t('form.interval')}
            suffix={t(`form.units.${repeat}`, { count: Number(interval) || 0 })}
            keyboardType="number-pad"
            selectTextOnFocus
          />
          <FormDateTimeField
            control={control}
            name="endsOn"
            mode="date"
            label={t('form.endsOn')}
            minimumDate={startOfDay(date)}
            isClearable
          />
        </>
      )}
    </FormScreen>
  );
}
