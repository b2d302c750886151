import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceField, FormDateTimeField, FormTextField } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { useWeightUnit } from '@/hooks/useWeightUnit';

import { PetHealthFields, type PetFormControl } from './PetHealthFields';

interface PetFormFieldsProps {
  control: PetFormControl;
  /** A saved pet's weight is a dated entry of its timeline, so its form omits the field. */
  hasWeightField?: boolean;
}

export function PetFormFields({ control, hasWeightField = false }: PetFormFieldsProps) {
  const { t } = useTranslation(['pets', 'common']);
  const weightUnit = useWeightUnit();
  const [today] = useState(() => new Date());
  const birthDate = useWatch({ control, name: 'birthDate' });
  const { errors } = useFormState({ control });
  const notSureLabel = t('common:answers.notSure');
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
      />
      <FormChoiceField
        control={control}
        name="species"
        label={t('fields.species')}
        choices={[
          { value: 'dog', label: t('species.dog') },
          { value: 'cat', label: t('species.cat') },
        ]}
      />
      <FormTextField
        control={control}
        name="breed"
        label={t('fields.breed')}
        autoCapitalize="words"
      />
      <FormDateTimeField
        control={control}
        name="birthDate"
        mode="date"
        label={t('fields.birthDate')}
        hint={birthDate ? undefined : t('form.birthDateHint')}
        maximumDate={today}
        isClearable
      />
      {!birthDate && (
        <Row align="flex-start">
          {(['ageYears', 'ageMonths'] as const).map((name) => (
            <Column key={name} fill>
              <FormTextField
                control={control}
                name={name}
                label={t(`fields.${name}`)}
                inputMode="numeric"
              />
            </Column>
          ))}
        </Row>
      )}
      <FormChoiceField
        control={control}
        name="sex"
        label={t('fields.sex')}
        choices={[
          { value: 'male', label: t('sex.male') },
          { value: 'female', label: t('sex.female') },
          { value: 'unknown', label: notSureLabel },
        ]}
      />
      <FormChoiceField
        control={control}
        name="neutered"
        label={t('fields.neutered')}
        choices={[
          { value: true, label: t('common:answers.yes') },
          { value: false, label: t('common:answers.no') },
          { value: null, label: notSureLabel },
        ]}
      />
      {hasWeightField && (
        <FormTextField
          control={control}
          name="weight"
          label={t('fields.weight')}
          suffix={weightUnit}
          inputMode="decimal"
        />
      )}
      <PetHealthFields control={control} />
      {Object.keys(errors).length > 0 && <Notice tone="warning">{t('form.hasErrors')}</Notice>}
    </>
  );
}
