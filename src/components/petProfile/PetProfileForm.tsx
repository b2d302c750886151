import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PetFormFields } from '@/components/pets/PetFormFields';
import { usePetForm } from '@/components/pets/usePetForm';
import { FormScreen } from '@/components/ui/FormScreen';
import { useUpdatePet } from '@/hooks/usePets';
import type { PetResponse, PetUpdate } from '@/network/generated';
import type { PetFormOutput } from '@/validation/petFormSchema';

/** Sending an untouched field would undo a change that was made elsewhere in the meantime. */
function pickChangedFields(pet: PetResponse, { weightKg, ...fields }: PetFormOutput): PetUpdate {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(pet[name as keyof typeof fields]),
    ),
  );
}

export function PetProfileForm({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation(['pets', 'common']);
  const [initialPet] = useState(pet);
  const updatePet = useUpdatePet(pet.id);
  const { control, handleSubmit, formState } = usePetForm(initialPet);
  return (
    <FormScreen
      title={t('form.title')}
      submitLabel={t('common:actions.save')}
      onSubmit={handleSubmit((fields) => updatePet.mutate(pickChangedFields(initialPet, fields)))}
      isSubmitting={updatePet.isPending}
      error={updatePet.error}
      hasUnsavedChanges={formState.isDirty}
      isFinished={updatePet.isSuccess}
    >
      <PetFormFields control={control} />
    </FormScreen>
  );
}
