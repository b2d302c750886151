import { isAfter } from 'date-fns/isAfter';

import type { MessageResponse } from '@/network/generated';

import { toCalendarDate } from './dates';
import type { PendingMessage } from './pendingMessage';

export type ChatRow =
  | { type: 'day'; key: string; date: string }
  | { type: 'message'; key: string; message: MessageResponse }
  | { type: 'pendingText'; key: string; pending: PendingMessage }
  | { type: 'pendingStatus'; key: string; pending: PendingMessage };

/** The server stored this message, but its answer failed before the app last started. */
function toFailedMessage(message: MessageResponse): PendingMessage {
  const { id, petId, text, tool, attachments, createdAt } = message;
  const body = { id, text, tool, attachmentIds: attachments.map((attachment) => attachment.id) };
  return { petId, body, files: [], status: 'failed', error: null, sortTime: createdAt };
}

/** A failed message stays where it failed, so that later answers can still be replied to. */
function findRowIndex(rows: ChatRow[], { body, status, sortTime }: PendingMessage): number {
  if (status !== 'failed') return rows.length;
  const storedIndex = rows.findIndex(({ key }) => key === body.id);
  if (storedIndex >= 0) return storedIndex + 1;
  const laterIndex = rows.findIndex(
    (row) => row.type === 'message' && isAfter(row.message.createdAt, sortTime),
  );
  return laterIndex >= 0 ? laterIndex : rows.length;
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
    const pendingRows: ChatRow[] = [{ type: 'pendingStatus', key: `status:${id}`, pending }];
    if (!messages.some((message) => message.id === id)) {
      pendingRows.unshift({ type: 'pendingText', key: id, pending });
    }
    rows.splice(findRowIndex(rows, pending), 0, ...pendingRows);
  }
  return rows;
}
