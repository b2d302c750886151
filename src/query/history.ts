import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

/** Refetches a pet's timeline and chat, after a tool saved or deleted its result. */
export function invalidateHistory(queryClient: QueryClient, petId: string): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.timeline(petId) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.messages(petId) });
}
