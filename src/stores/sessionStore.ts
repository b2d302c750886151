import { create } from 'zustand';

import type { SignInResponse } from '@/network/generated';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** True when the server rejected the last session, and false after a sign-out. */
  hasExpired: boolean;
}

/** The current session. `useSessionPersistence` mirrors it to the secure storage. */
export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function startSession({ token, user }: SignInResponse): void {
  useSessionStore.setState({ session: { token, userId: user.id }, hasExpired: false });
}

export function endSession(): void {
  useSessionStore.setState({ session: null, hasExpired: false });
}

let isRevocationExpected = false;

export function expireSession(): void {
  if (!isRevocationExpected) useSessionStore.setState({ session: null, hasExpired: true });
}

/**
 * Signs out after `sendRequest`, which makes the server revoke the session. The socket can report
 * that before the response arrives, and an expiry would leave the account's data on the device.
 */
export async function endSessionAfter<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  isRevocationExpected = true;
  try {
    const result = await sendRequest();
    endSession();
    return result;
  } finally {
    isRevocationExpected = false;
  }
}

/** Calls `listener` after each sign-out or expiry, so that a store can drop the account's data. */
export function onSessionEnd(listener: () => void): void {
  useSessionStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session) listener();
  });
}
