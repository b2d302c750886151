import { router } from 'expo-router';

import { usePremiumGate } from '@/components/billing/usePremiumGate';

/** Returns the action behind every "Add Pet" control. */
export function useOpenAddPet(): () => void {
  const runWithPlan = usePremiumGate();
  return () => runWithPlan('petLimit', () => router.push('/add-pet'));
}
