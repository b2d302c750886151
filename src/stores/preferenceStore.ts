import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getRegionalWeightUnit, type WeightUnit } from '@/domain/weight';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferenceState {
  theme: ThemePreference;
  weightUnit: WeightUnit;
  setTheme: (theme: ThemePreference) => void;
  setWeightUnit: (weightUnit: WeightUnit) => void;
}

/** Display preferences. They belong to the device, so they outlast a sign-out. */
export const usePreferenceStore = create<PreferenceState>()(
  persist(
    (set) => ({
      theme: 'system',
      weightUnit: getRegionalWeightUnit(getLocales()[0].regionCode),
      setTheme: (theme) => set({ theme }),
      setWeightUnit: (weightUnit) => set({ weightUnit }),
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
