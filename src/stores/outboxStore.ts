import { create } from 'zustand';

import type { PendingMessage } from '@/domain/pendingMessage';

/** The account's unanswered messages, oldest first. Only `MessageOutbox` writes to it. */
export const useOutboxStore = create<{ messages: PendingMessage[] }>(() => ({ messages: [] }));
