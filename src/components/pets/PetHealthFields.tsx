import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormFields';
import type { PetFormOutput, PetFormValues } from '@/validation/petFormSchema';

export type PetFormControl = Control<PetFormValues, unknown, PetFormOutput>;

export function PetHealthFields({ control }: { control: PetFormControl }) {
  const { t } = useTranslation('pets');
  return (['allergies', 'conditions'] as const).map((name) => (
    <FormTextField
      key={name}
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      hint={t(`form.${name}Hint`)}
      autoCapitalize="none"
    />
  ));
}
