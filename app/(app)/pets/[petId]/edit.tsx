import { useLocalSearchParams } from 'expo-router';

import { PetProfileForm } from '@/components/petProfile/PetProfileForm';
import { PetState } from '@/components/petProfile/PetState';

export default function EditPetScreen() {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return <PetState petId={petId}>{(pet) => <PetProfileForm pet={pet} />}</PetState>;
}
