import { useEffect, useState } from 'react';

import { usePlatformServices, type PlatformServices } from '@/platform/PlatformServices';
import type { SecureStorage } from '@/platform/secureStorage';
import { getAccountKey, removeKeys, removeOtherAccounts } from '@/query/accountStorage';
import { deleteOutboxFiles } from '@/query/outboxStorage';
import { removePersistedQueries } from '@/query/queryPersistence';
import { useSessionStore, type Session } from '@/stores/sessionStore';

const SESSION_KEY = 'session';

async function restoreSession(storage: SecureStorage): Promise<void> {
  const storedSession = await storage.getItem(SESSION_KEY);
  if (storedSession) useSessionStore.setState({ session: JSON.parse(storedSession) as Session });
}

async function saveSession({ secureStorage, fileStorage }: PlatformServices, session: Session) {
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await deleteOutboxFiles(fileStorage, session.userId).catch(logStorageError);
  await removeOtherAccounts(session.userId);
}

async function removeAccountData({ fileStorage }: PlatformServices, userId: string) {
  await deleteOutboxFiles(fileStorage).catch(logStorageError);
  await fileStorage.deletePickedFiles().catch(logStorageError);
  await removeKeys(getAccountKey(userId, ''));
}

async function removeSession(services: PlatformServices, userId: string, hasExpired: boolean) {
  await Promise.all([
    services.secureStorage.removeItem(SESSION_KEY),
    // After an expiry, unsent work is kept for the same account's next sign-in.
    hasExpired ? removePersistedQueries(userId) : removeAccountData(services, userId),
  ]);
}

function logStorageError(error: unknown): void {
  console.warn('The session storage is unavailable', error);
}

/** Restores the stored session and stores each change. Returns true once it is restored. */
export function useSessionPersistence(): boolean {
  const services = usePlatformServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreSession(services.secureStorage)
      .catch(logStorageError)
      .then(() => setIsRestored(true));

    return useSessionStore.subscribe(({ session, hasExpired }, { session: previousSession }) => {
      if (session) {
        saveSession(services, session).catch(logStorageError);
      } else if (previousSession) {
        removeSession(services, previousSession.userId, hasExpired).catch(logStorageError);
      }
    });
  }, [services]);

  return isRestored;
}
