import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceField, FormDateTimeField, FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/config/limits';
import { RECORD_TYPES } from '@/domain/records';
import { useUpdateRecord } from '@/hooks/useRecords';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { RecordResponse } from '@/network/generated';
import {
  createRecordFormSchema,
  getRecordChanges,
  toRecordFormValues,
} from '@/validation/recordFormSchema';

import { RecordSourceCard } from '../RecordSourceCard';
import { ItemFields } from './ItemFields';
import { ReviewPrompt } from './ReviewPrompt';
import { VaccineFields } from './VaccineFields';

export function RecordForm({ initialRecord }: { initialRecord: RecordResponse }) {
  const { t } = useTranslation(['records', 'common']);
  const unit = useWeightUnit();
  // Changes are relative to the record as it was opened, so a refetch adds none.
  const [record] = useState(initialRecord);
  const [today] = useState(() => new Date());
  const updateRecord = useUpdateRecord(record.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRecordFormSchema(unit)),
    defaultValues: toRecordFormValues(record, unit),
  });

  const renderReviewPrompt = (name: keyof RecordResponse['reviewReasons']) => (
    <ReviewPrompt control={control} name={`reviewReasons.${name}`} label={t(`fields.${name}`)} />
  );

  return (
    <FormScreen
      title={t('edit')}
      submitLabel={t('common:actions.save')}
      onSubmit={handleSubmit((values) =>
        updateRecord.mutate(getRecordChanges(record, values, unit)),
      )}
      isSubmitting={updateRecord.isPending}
      error={updateRecord.error}
      hasInvalidFields={Object.keys(formState.errors).length > 0}
      hasUnsavedChanges={formState.isDirty}
      isFinished={updateRecord.isSuccess}
    >
      <RecordSourceCard record={record} />
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormChoiceField
        control={control}
        name="type"
        label={t('fields.type')}
        choices={RECORD_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      <FormDateTimeField
        control={control}
        name="recordDate"
        label={t('fields.recordDate')}
        mode="date"
        maximumDate={today}
        isClearable
      />
      {renderReviewPrompt('recordDate')}
      <FormTextField
        control={control}
        name="clinic"
        label={t('fields.clinic')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="words"
      />
      {renderReviewPrompt('clinic')}
      <FormTextField
        control={control}
        name="weight"
        label={t('fields.weightKg')}
        suffix={unit}
        inputMode="decimal"
      />
      {renderReviewPrompt('weightKg')}
      <FormTextField
        control={control}
        name="allergies"
        label={t('fields.allergies')}
        hint={t('form.allergiesHint')}
        autoCapitalize="none"
      />
      <ItemFields control={control} />
      <VaccineFields control={control} today={today} />
    </FormScreen>
  );
}
