import type { MessageCreation } from '@/network/generated';

/** An owner's message that has no answer yet. */
export interface PendingMessage {
  petId: string;
  body: MessageCreation;
  /** `queued` waits for a connection or for an earlier message. */
  status: 'queued' | 'sending' | 'failed';
  error: Error | null;
}
