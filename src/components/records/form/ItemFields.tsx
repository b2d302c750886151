import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormFields';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { MAX_SHORT_TEXT_LENGTH } from '@/config/limits';
import { formatItemValue } from '@/domain/records';
import type { DocumentType } from '@/network/generated';

import { EditableRow } from './EditableRow';
import type { RecordFormControl } from './ReviewPrompt';

const NEW_ITEM = { name: '', value: '', unit: '', rangeLow: '', rangeHigh: '', reviewReason: null };

export function ItemFields({ control }: { control: RecordFormControl }) {
  const { t } = useTranslation('records');
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const type = useWatch({ control, name: 'type' });
  return (
    <Column>
      <SectionLabel>{t(`sections.${type}`)}</SectionLabel>
      <ListGroup>
        {fields.map(({ id }, index) => (
          <ItemRow
            key={id}
            control={control}
            type={type}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
        <ListRow
          icon="add"
          title={t('form.addItem')}
          titleColor="primary"
          trailing={false}
          onPress={() => append(NEW_ITEM)}
        />
      </ListGroup>
    </Column>
  );
}

interface ItemRowProps {
  control: RecordFormControl;
  type: DocumentType;
  index: number;
  onRemove: () => void;
}

function ItemRow({ control, type, index, onRemove }: ItemRowProps) {
  const { t } = useTranslation('records');
  const item = useWatch({ control, name: `items.${index}` });
  const isInvoice = type === 'invoice';

  const renderField = (name: 'value' | 'unit' | 'rangeLow' | 'rangeHigh', label: string) => (
    <Column fill>
      <FormTextField
        control={control}
        name={`items.${index}.${name}`}
        label={label}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        // A value can be text, such as "<0.1" or "negative".
        inputMode={name.startsWith('range') ? 'decimal' : 'text'}
      />
    </Column>
  );

  return (
    <EditableRow
      control={control}
      list="items"
      index={index}
      summary={formatItemValue(item)}
      onRemove={onRemove}
    >
      <Row align="flex-start">
        {renderField('value', t(isInvoice ? 'fields.amount' : 'fields.value'))}
        {renderField('unit', t(isInvoice ? 'fields.currency' : 'fields.unit'))}
      </Row>
      {(type === 'lab' || item.rangeLow !== '' || item.rangeHigh !== '') && (
        <Row align="flex-start">
          {renderField('rangeLow', t('fields.rangeLow'))}
          {renderField('rangeHigh', t('fields.rangeHigh'))}
        </Row>
      )}
    </EditableRow>
  );
}
