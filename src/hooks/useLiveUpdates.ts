import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { ChangeEvent, ReadyEvent, Resource } from '@/network/generated';
import { refetchAllChats } from '@/query/messageCache';
import { subscribeToEvents } from '@/services/eventService';
import { useLiveUpdateStore } from '@/stores/liveUpdateStore';

import { useIsOnline } from './useIsOnline';

const ALL_RESOURCES: Resource[] = [
  'account',
  'pets',
  'messages',
  'timeline',
  'records',
  'reminders',
];

function setConnected(isConnected: boolean): void {
  useLiveUpdateStore.setState({ isConnected });
}

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isOnline || !isFocused) return;

    function handleEvent(event: ReadyEvent | ChangeEvent) {
      setConnected(true);
      // Anything may have changed before the subscription became ready.
      for (const resource of event.type === 'ready' ? ALL_RESOURCES : event.resources) {
        if (resource === 'messages') refetchAllChats(queryClient);
        else void queryClient.invalidateQueries({ queryKey: [resource] });
      }
    }

    const unsubscribe = subscribeToEvents(handleEvent, () => setConnected(false));
    return () => {
      unsubscribe();
      setConnected(false);
    };
  }, [queryClient, isOnline, isFocused]);
}
