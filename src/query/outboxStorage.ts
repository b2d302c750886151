import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PendingMessage } from '@/domain/pendingMessage';
import { ApiError, type ApiErrorCode } from '@/network/ApiError';
import type { FileStorage } from '@/platform/files';

import { getAccountKey } from './accountStorage';

const OUTBOX_NAME = 'messageOutbox';

interface StoredMessage extends Pick<PendingMessage, 'petId' | 'body' | 'files' | 'sortTime'> {
  failure: { code: ApiErrorCode; status: number | null } | null;
}

function serializeMessage({ status, uploadProgress, error, ...fields }: PendingMessage) {
  const failure: StoredMessage['failure'] =
    error instanceof ApiError
      ? { code: error.code, status: error.status }
      : { code: 'internal_error', status: null };
  return { ...fields, failure: status === 'failed' ? failure : null };
}

/** A message that was in flight when the app ended is queued again. */
function deserializeMessage({ failure, ...fields }: StoredMessage): PendingMessage {
  if (!failure) return { ...fields, status: 'queued', error: null };
  const error = new ApiError(failure.code, failure.status, 'The message failed in an earlier run');
  return { ...fields, status: 'failed', error };
}

async function readMessages(fileStorage: FileStorage, key: string): Promise<PendingMessage[]> {
  const row = await AsyncStorage.getItem(key);
  return (JSON.parse(row ?? '[]') as StoredMessage[]).map((message) => {
    const files = message.files.map((file) => ({
      ...file,
      uri: fileStorage.resolveKeptUri(file.uri),
    }));
    return deserializeMessage({ ...message, files });
  });
}

export function loadOutbox(fileStorage: FileStorage, userId: string): Promise<PendingMessage[]> {
  return readMessages(fileStorage, getAccountKey(userId, OUTBOX_NAME));
}

export function saveOutbox(userId: string, messages: PendingMessage[]): Promise<void> {
  const row = JSON.stringify(messages.map(serializeMessage));
  return AsyncStorage.setItem(getAccountKey(userId, OUTBOX_NAME), row);
}

/** Deletes the attachments of each stored outbox, except the outbox of `keptUserId`. */
export async function deleteOutboxFiles(fileStorage: FileStorage, keptUserId?: string) {
  const keptKey = keptUserId && getAccountKey(keptUserId, OUTBOX_NAME);
  for (const key of await AsyncStorage.getAllKeys()) {
    if (!key.endsWith(`:${OUTBOX_NAME}`) || key === keptKey) continue;
    const files = (await readMessages(fileStorage, key)).flatMap((message) => message.files);
    await Promise.all(files.map((file) => fileStorage.deleteKeptFile(file)));
  }
}
