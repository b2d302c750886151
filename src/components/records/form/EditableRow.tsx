import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormFields';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { MAX_SHORT_TEXT_LENGTH } from '@/config/limits';
import { spacing } from '@/design/tokens';

import { ReviewPrompt, type RecordFormControl } from './ReviewPrompt';

interface EditableRowProps {
  control: RecordFormControl;
  list: 'items' | 'vaccines';
  index: number;
  /** Shown under the name. */
  summary: string;
  onRemove: () => void;
  /** The fields after the name. */
  children: ReactNode;
}

/** A row that expands to its fields. A new, marked or invalid row is already expanded. */
export function EditableRow({
  control,
  list,
  index,
  summary,
  onRemove,
  children,
}: EditableRowProps) {
  const { t } = useTranslation('records');
  const path = `${list}.${index}` as const;
  const { name, reviewReason } = useWatch({ control, name: path });
  const { errors } = useFormState({ control, name: path });
  const [isExpanded, setIsExpanded] = useState(name === '' || reviewReason !== null);
  if (errors[list]?.[index] && !isExpanded) setIsExpanded(true);
  const title = name || t('form.newRow');

  return (
    <View>
      <ListRow
        title={title}
        subtitle={summary}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column style={{ paddingBottom: spacing.sm }}>
          <ReviewPrompt control={control} name={`${path}.reviewReason`} label={title} />
          <FormTextField
            control={control}
            name={`${path}.name`}
            label={t('fields.name')}
            maxLength={MAX_SHORT_TEXT_LENGTH}
          />
          {children}
          <Button
            label={t('form.remove')}
            accessibilityLabel={t('form.removeRow', { name: title })}
            variant="dangerText"
            icon="trash-outline"
            onPress={onRemove}
          />
        </Column>
      )}
    </View>
  );
}
