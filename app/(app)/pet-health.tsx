import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PetHealthFields } from '@/components/pets/PetHealthFields';
import { usePetForm } from '@/components/pets/usePetForm';
import { FormScreen } from '@/components/ui/FormScreen';
import { useSelectedPet, useUpdatePet } from '@/hooks/usePets';
import type { PetResponse } from '@/network/generated';
import { closeHealthQuestion } from '@/stores/petIntakeStore';

export default function PetHealthScreen() {
  const pet = useSelectedPet();
  return pet ? <HealthForm pet={pet} /> : <Redirect href="/" />;
}

function HealthForm({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation(['pets', 'common']);
  const updatePet = useUpdatePet(pet.id);
  const { control, handleSubmit, formState } = usePetForm(pet);
  return (
    <FormScreen
      title={t('health.title', { name: pet.name })}
      submitLabel={t('common:actions.save')}
      onSubmit={handleSubmit(({ allergies, conditions }) =>
        updatePet.mutate({ allergies, conditions }, { onSuccess: closeHealthQuestion }),
      )}
      isSubmitting={updatePet.isPending}
      error={updatePet.error}
      hasUnsavedChanges={formState.isDirty}
      isFinished={updatePet.isSuccess}
    >
      <PetHealthFields control={control} />
    </FormScreen>
  );
}
