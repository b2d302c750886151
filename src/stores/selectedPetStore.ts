import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSessionEnd } from './sessionStore';

/** The pet that every tab shows. Screens read it through `useSelectedPet`. */
export const useSelectedPetStore = create<{ petId: string | null }>()(
  persist((): { petId: string | null } => ({ petId: null }), {
    name: 'selectedPet',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectPet(petId: string | null): void {
  useSelectedPetStore.setState({ petId });
}

onSessionEnd(() => selectPet(null));
