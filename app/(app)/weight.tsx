import { Redirect, useLocalSearchParams } from 'expo-router';

import { WeightForm } from '@/components/weights/WeightForm';
import { useSelectedPet } from '@/hooks/usePets';

/** Edits the entry that the parameters describe, or adds one when there are none. */
export default function WeightScreen() {
  const pet = useSelectedPet();
  const { id, kg, measuredOn } = useLocalSearchParams<{
    id?: string;
    kg?: string;
    measuredOn?: string;
  }>();
  if (!pet) return <Redirect href="/pawfolio" />;
  const entry = id && kg && measuredOn ? { id, kg: Number(kg), measuredOn } : undefined;
  return <WeightForm pet={pet} entry={entry} />;
}
