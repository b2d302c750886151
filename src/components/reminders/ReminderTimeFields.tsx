import { addHours } from 'date-fns/addHours';
import { useController, useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Column } from '@/components/ui/Stack';
import { MAX_TIMES_OF_DAY } from '@/config/limits';
import type { ReminderFormValues } from '@/validation/reminderFormSchema';

type ReminderForm = UseFormReturn<ReminderFormValues>;

/** The times of day. Only a medication can have several. */
export function ReminderTimeFields({ form, canAdd }: { form: ReminderForm; canAdd: boolean }) {
  const { t } = useTranslation('reminders');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'times' });

  function addTime() {
    const { times, repeat } = form.getValues();
    const lastTime = times.at(-1)?.time ?? new Date();
    append({ time: addHours(lastTime, times.length === 1 ? 12 : 1) });
    if (repeat === 'none') form.setValue('repeat', 'daily');
  }

  const hasSeveral = fields.length > 1;
  return (
    <Column gap="sm">
      {fields.map(({ id }, index) => (
        <TimeField
          key={id}
          form={form}
          index={index}
          label={hasSeveral ? t('form.numberedTime', { number: index + 1 }) : t('form.time')}
          onRemove={hasSeveral ? () => remove(index) : undefined}
        />
      ))}
      {canAdd && fields.length < MAX_TIMES_OF_DAY && (
        <ChipRow>
          <Chip label={t('form.addTime')} icon="add" onPress={addTime} />
        </ChipRow>
      )}
    </Column>
  );
}

interface TimeFieldProps {
  form: ReminderForm;
  index: number;
  label: string;
  onRemove?: () => void;
}

function TimeField({ form, index, label, onRemove }: TimeFieldProps) {
  const { field, fieldState } = useController({
    control: form.control,
    name: `times.${index}.time`,
  });
  return (
    <DateTimeField
      mode="time"
      label={label}
      value={field.value}
      errorText={fieldState.error?.message}
      isClearable={!!onRemove}
      onChange={(time) => (time ? field.onChange(time) : onRemove?.())}
    />
  );
}
