import { router } from 'expo-router';

/** Returns the action behind every "Add Pet" control. */
export function useOpenAddPet(): () => void {
  return () => router.push('/add-pet');
}
