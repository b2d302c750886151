import { Redirect, useLocalSearchParams } from 'expo-router';

import { FoodLabelForm } from '@/components/nutrition/FoodLabelForm';
import { useNutritionScan } from '@/hooks/useNutritionScans';
import { useSelectedPet } from '@/hooks/usePets';

export default function NutritionScreen() {
  const { fromScanId } = useLocalSearchParams<{ fromScanId?: string }>();
  const earlierScan = useNutritionScan(fromScanId).data;
  const pet = useSelectedPet();
  if (!pet) return <Redirect href="/" />;
  return <FoodLabelForm key={earlierScan?.id} pet={pet} earlierScan={earlierScan} />;
}
