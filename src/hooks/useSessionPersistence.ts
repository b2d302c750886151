import { useEffect, useState } from 'react';

import { usePlatformServices } from '@/platform/PlatformServices';
import type { SecureStorage } from '@/platform/secureStorage';
import { getAccountKey, removeKeys, removeOtherAccounts } from '@/query/accountStorage';
import { removePersistedQueries } from '@/query/queryPersistence';
import { useSessionStore, type Session } from '@/stores/sessionStore';

const SESSION_KEY = 'session';

async function restoreSession(storage: SecureStorage): Promise<void> {
  const storedSession = await storage.getItem(SESSION_KEY);
  if (storedSession) useSessionStore.setState({ session: JSON.parse(storedSession) as Session });
}

async function saveSession(storage: SecureStorage, session: Session): Promise<void> {
  await storage.setItem(SESSION_KEY, JSON.stringify(session));
  await removeOtherAccounts(session.userId);
}

async function removeSession(storage: SecureStorage, userId: string, hasExpired: boolean) {
  await Promise.all([
    storage.removeItem(SESSION_KEY),
    // After an expiry, unsent work is kept for the same account's next sign-in.
    hasExpired ? removePersistedQueries(userId) : removeKeys(getAccountKey(userId, '')),
  ]);
}

function logStorageError(error: unknown): void {
  console.warn('The session storage is unavailable', error);
}

/** Restores the stored session and stores each change. Returns true once it is restored. */
export function useSessionPersistence(): boolean {
  const { secureStorage } = usePlatformServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreSession(secureStorage)
      .catch(logStorageError)
      .then(() => setIsRestored(true));

    return useSessionStore.subscribe(({ session, hasExpired }, { session: previousSession }) => {
      if (session) {
        saveSession(secureStorage, session).catch(logStorageError);
      } else if (previousSession) {
        removeSession(secureStorage, previousSession.userId, hasExpired).catch(logStorageError);
      }
    });
  }, [secureStorage]);

  return isRestored;
}
