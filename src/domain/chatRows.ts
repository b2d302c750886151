import type { MessageResponse } from '@/network/generated';

import { toCalendarDate } from './dates';
import type { PendingMessage } from './pendingMessage';

export type ChatRow =
  | { type: 'day'; key: string; date: string }
  | { type: 'message'; key: string; message: MessageResponse }
  | { type: 'pendingText'; key: string; pending: PendingMessage }
  | { type: 'pendingStatus'; key: string; pending: PendingMessage };

/** The server stored this message, but its answer failed before the app last started. */
function toFailedMessage({ id, petId, text, tool, attachments }: MessageResponse): PendingMessage {
  const attachmentIds = attachments.map((attachment) => attachment.id);
  return { petId, body: { id, text, tool, attachmentIds }, status: 'failed', error: null };
}

/** Merges stored `messages`, given newest first, with pending ones into rows, oldest first. */
export function buildChatRows(
  messages: MessageResponse[],
  pendingMessages: PendingMessage[],
  hasOlderMessages: boolean,
): ChatRow[] {
  const rows: ChatRow[] = [];
  // The list anchors on its first row when an older page loads, and a day row there could vanish.
  const oldestMessage = messages.at(-1);
  let previousDate = hasOlderMessages && oldestMessage && toCalendarDate(oldestMessage.createdAt);
  for (const message of [...messages].reverse()) {
    const date = toCalendarDate(message.createdAt);
    if (date !== previousDate) rows.push({ type: 'day', key: `day:${message.id}`, date });
    rows.push({ type: 'message', key: message.id, message });
    previousDate = date;
  }

  const [newestMessage] = messages;
  const isNewestUnanswered = newestMessage?.role === 'user' && pendingMessages.length === 0;
  for (const pending of isNewestUnanswered ? [toFailedMessage(newestMessage)] : pendingMessages) {
    const { id } = pending.body;
    if (messages.some((message) => message.replyToId === id)) continue;
    if (!messages.some((message) => message.id === id)) {
      rows.push({ type: 'pendingText', key: id, pending });
    }
    rows.push({ type: 'pendingStatus', key: `status:${id}`, pending });
  }
  return rows;
}
