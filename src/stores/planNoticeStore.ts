import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSessionEnd } from './sessionStore';

/** The notice about an ending or ended plan that the owner dismissed last. */
export const usePlanNoticeStore = create<{ dismissedKey: string | null }>()(
  persist((): { dismissedKey: string | null } => ({ dismissedKey: null }), {
    name: 'planNotice',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function dismissPlanNotice(dismissedKey: string | null): void {
  usePlanNoticeStore.setState({ dismissedKey });
}

onSessionEnd(() => dismissPlanNotice(null));
