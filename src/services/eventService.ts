import type { ChangeEvent, ReadyEvent } from '@/network/generated';
import { connectSocket } from '@/network/socket';

/** Subscribes to the account's changes. Returns the unsubscribe function. */
export function subscribeToEvents(
  onMessage: (event: ReadyEvent | ChangeEvent) => void,
  onDisconnect: () => void,
): () => void {
  return connectSocket({ path: '/events', onMessage, onDisconnect }).close;
}
