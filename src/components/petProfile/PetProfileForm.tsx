import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PetFormFields } from '@/components/pets/PetFormFields';
import { PetHealthFields } from '@/components/pets/PetHealthFields';
import { usePetForm } from '@/components/pets/usePetForm';
import { FormScreen } from '@/components/ui/FormScreen';
import { useUpdatePet } from '@/hooks/usePets';
import type { PetResponse, PetUpdate } from '@/network/generated';
import { closeHealthQuestion } from '@/stores/petIntakeStore';
import type { PetFormOutput } from '@/validation/petFormSchema';

/** Sending an untouched field would undo a change that was made elsewhere in the meantime. */
function pickChangedFields(pet: PetResponse, { weightKg, ...fields }: PetFormOutput): PetUpdate {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(pet[name as keyof typeof fields]),
    ),
  );
}

interface PetProfileFormProps {
  pet: PetResponse;
  /** Shows only the allergies and conditions. */
  isHealthOnly: boolean;
}

export function PetProfileForm({ pet, isHealthOnly }: PetProfileFormProps) {
  const { t } = useTranslation(['pets', 'common']);
  const [initialPet] = useState(pet);
  const updatePet = useUpdatePet(pet.id);
  const { control, handleSubmit, formState } = usePetForm(initialPet);

  function saveFields(fields: PetFormOutput) {
    updatePet.mutate(pickChangedFields(initialPet, fields), {
      onSuccess: () => closeHealthQuestion(pet.id),
    });
  }
  return (
    <FormScreen
      title={isHealthOnly ? t('health.title', { name: pet.name }) : t('form.title')}
      submitLabel={t('common:actions.save')}
      onSubmit={handleSubmit(saveFields)}
      isSubmitting={updatePet.isPending}
      error={updatePet.error}
      hasInvalidFields={Object.keys(formState.errors).length > 0}
      hasUnsavedChanges={formState.isDirty}
      isFinished={updatePet.isSuccess}
    >
      {isHealthOnly ? <PetHealthFields control={control} /> : <PetFormFields control={control} />}
    </FormScreen>
  );
}
