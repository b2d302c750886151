import { useLocalSearchParams } from 'expo-router';

import { PetProfile } from '@/components/petProfile/PetProfile';
import { PetState } from '@/components/petProfile/PetState';

export default function PetProfileScreen() {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return <PetState petId={petId}>{(pet) => <PetProfile pet={pet} />}</PetState>;
}
