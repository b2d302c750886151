import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useLayoutEffect, useMemo, type ReactNode } from 'react';

import { usePlatformServices } from '@/platform/PlatformServices';
import { useSessionStore } from '@/stores/sessionStore';

import { MessageOutbox } from './MessageOutbox';

const OutboxContext = createContext<MessageOutbox | null>(null);

/** Runs the signed-in account's outbox. */
export function OutboxProvider({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const { fileStorage } = usePlatformServices();
  const userId = useSessionStore((state) => state.session?.userId ?? '');
  const outbox = useMemo(
    () => new MessageOutbox(queryClient, fileStorage, userId),
    [queryClient, fileStorage, userId],
  );

  // A layout effect runs before a child's effect can add a message.
  useLayoutEffect(() => outbox.start(), [outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): MessageOutbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('useOutbox requires an OutboxProvider');
  return outbox;
}
