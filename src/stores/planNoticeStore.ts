import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The notice about an ending or ended plan that the owner dismissed last. */
export const usePlanNoticeStore = create<{ dismissedKey: string | null }>()(
  persist((): { dismissedKey: string | null } => ({ dismissedKey: null }), {
    name: 'planNotice',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function dismissPlanNotice(dismissedKey: string): void {
  usePlanNoticeStore.setState({ dismissedKey });
}
