import { router } from 'expo-router';

import { AddPetChat } from '@/components/pets/AddPetChat';

export default function AddPetScreen() {
  return <AddPetChat onSaved={() => router.dismissTo('/')} />;
}
