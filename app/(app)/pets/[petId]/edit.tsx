import { useLocalSearchParams } from 'expo-router';

import { PetProfileForm } from '@/components/petProfile/PetProfileForm';
import { PetState } from '@/components/petProfile/PetState';

export default function EditPetScreen() {
  const { petId, section } = useLocalSearchParams<{ petId: string; section?: 'health' }>();
  return (
    <PetState petId={petId}>
      {(pet) => <PetProfileForm pet={pet} isHealthOnly={section === 'health'} />}
    </PetState>
  );
}
