import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import type { RecordFormOutput, RecordFormValues } from '@/validation/recordFormSchema';

export type RecordFormControl = Control<RecordFormValues, unknown, RecordFormOutput>;

interface ReviewPromptProps {
  control: RecordFormControl;
  name:
    | `reviewReasons.${keyof RecordFormValues['reviewReasons']}`
    | `${'items' | 'vaccines'}.${number}.reviewReason`;
  /** Names the field for screen readers. */
  label: string;
}

/** Says why a field is marked, and lets the owner confirm it as it is. */
export function ReviewPrompt({ control, name, label }: ReviewPromptProps) {
  const { t } = useTranslation('records');
  const { field } = useController({ control, name });
  if (!field.value) return null;
  const confirmChip = (
    <Chip
      icon="checkmark"
      label={t('review.confirm')}
      accessibilityLabel={t('review.confirmField', { label })}
      onPress={() => field.onChange(null)}
    />
  );
  return (
    <Notice tone="warning" icon="help-circle" actions={confirmChip}>
      {t(`review.reasons.${field.value}`)}
    </Notice>
  );
}
