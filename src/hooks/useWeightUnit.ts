import type { WeightUnit } from '@/domain/weight';
import { usePreferenceStore } from '@/stores/preferenceStore';

export function useWeightUnit(): WeightUnit {
  return usePreferenceStore((state) => state.weightUnit);
}
