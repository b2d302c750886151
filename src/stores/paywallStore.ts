import { create } from 'zustand';

import { onSessionEnd } from './sessionStore';

/** What the owner was doing when the paywall opened. A route parameter cannot hold a function. */
export const usePaywallStore = create<{ pendingAction?: () => void }>(() => ({}));

export function setPendingAction(pendingAction: (() => void) | undefined): void {
  usePaywallStore.setState({ pendingAction });
}

onSessionEnd(() => setPendingAction(undefined));
