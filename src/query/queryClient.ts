import { QueryClient } from '@tanstack/react-query';

import { isRefusal } from '@/network/ApiError';

const MAX_RETRY_COUNT = 2;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return !isRefusal(error) && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Garbage collection would also delete the query's offline copy.
      queries: { staleTime: 30_000, gcTime: Infinity, retry: shouldRetryQuery },
      // Offline, a write fails at once with "This needs a connection" instead of waiting.
      mutations: { networkMode: 'always' },
    },
  });
}
