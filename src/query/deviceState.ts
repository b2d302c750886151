import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Connectivity } from '@/platform/connectivity';

/** Pauses queries while offline, and refetches stale ones when the app returns to the foreground. */
export function observeDeviceState(connectivity: Connectivity): void {
  onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    // iOS reports `inactive` under a system prompt, which is no reason to reconnect and refetch.
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}
