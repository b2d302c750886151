import { IsRestoringProvider, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useSessionStore } from '@/stores/sessionStore';

import { createQueryClient } from './queryClient';
import { persistQueries, restoreQueries } from './queryPersistence';

/** Provides a new query client for each account, restored from that account's offline cache. */
export function AccountQueryProvider({ children }: { children: ReactNode }) {
  const userId = useSessionStore((state) => state.session?.userId);
  const [account, setAccount] = useState(() => ({ userId, queryClient: createQueryClient() }));
  const [restoredClient, setRestoredClient] = useState<QueryClient | null>(null);
  if (account.userId !== userId) setAccount({ userId, queryClient: createQueryClient() });

  const { queryClient } = account;
  const isRestored = restoredClient === queryClient;

  useEffect(() => {
    if (!userId) return;
    if (isRestored) return persistQueries(queryClient, userId);
    void restoreQueries(queryClient, userId).then(() => setRestoredClient(queryClient));
  }, [queryClient, userId, isRestored]);

  return (
    <QueryClientProvider client={queryClient}>
      <IsRestoringProvider value={!!userId && !isRestored}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
