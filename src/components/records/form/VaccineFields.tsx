import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField } from '@/components/ui/FormFields';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { formatFullDate } from '@/domain/dates';

import { EditableRow } from './EditableRow';
import type { RecordFormControl } from './ReviewPrompt';

interface VaccineFieldsProps {
  control: RecordFormControl;
  today: Date;
}

export function VaccineFields({ control, today }: VaccineFieldsProps) {
  const { t } = useTranslation('records');
  const { fields, append, remove } = useFieldArray({ control, name: 'vaccines' });
  const recordDate = useWatch({ control, name: 'recordDate' });
  const newVaccine = { name: '', givenOn: recordDate ?? today, dueOn: null, reviewReason: null };
  return (
    <Column>
      <SectionLabel>{t('sections.vaccines')}</SectionLabel>
      <ListGroup>
        {fields.map(({ id }, index) => (
          <VaccineRow
            key={id}
            control={control}
            today={today}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
        <ListRow
          icon="add"
          title={t('form.addVaccine')}
          titleColor="primary"
          trailing={false}
          onPress={() => append(newVaccine)}
        />
      </ListGroup>
    </Column>
  );
}

interface VaccineRowProps extends VaccineFieldsProps {
  index: number;
  onRemove: () => void;
}

function VaccineRow({ control, today, index, onRemove }: VaccineRowProps) {
  const { t } = useTranslation('records');
  const givenOn = useWatch({ control, name: `vaccines.${index}.givenOn` });
  return (
    <EditableRow
      control={control}
      list="vaccines"
      index={index}
      summary={t('vaccineGiven', { date: formatFullDate(givenOn) })}
      onRemove={onRemove}
    >
      <FormDateTimeField
        control={control}
        name={`vaccines.${index}.givenOn`}
        label={t('fields.givenOn')}
        mode="date"
        maximumDate={today}
      />
      <FormDateTimeField
        control={control}
        name={`vaccines.${index}.dueOn`}
        label={t('fields.dueOn')}
        mode="date"
        isClearable
      />
    </EditableRow>
  );
}
