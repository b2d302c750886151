import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import type { PendingFile, PendingMessage } from '@/domain/pendingMessage';
import { ApiError, hasErrorCode } from '@/network/ApiError';
import type { MessageCreation, MessageResponse, PetResponse } from '@/network/generated';
import type { FileStorage, LocalFile } from '@/platform/files';
import { uploadMedia } from '@/services/mediaService';
import { postMessage } from '@/services/messageService';
import { useOutboxStore } from '@/stores/outboxStore';
import { useSessionStore } from '@/stores/sessionStore';

import { getCachedMessages, storeMessages, trimMessages } from './messageCache';
import { loadOutbox, saveOutbox } from './outboxStorage';
import { queryKeys } from './queryKeys';
import { getRetryDelayMs } from './retryPolicy';

const getMessages = () => useOutboxStore.getState().messages;
const findMessage = (id: string) => getMessages().find(({ body }) => body.id === id);

function logStorageError(error: unknown): void {
  console.warn('The outbox storage is unavailable', error);
}

/**
 * Sends one account's messages, in order for each pet. A message is stored before its first
 * request and removed after its answer, and the server answers a repeated id from its database,
 * so a kill at any point neither loses nor duplicates it.
 */
export class MessageOutbox {
  private readonly queryClient: QueryClient;
  private readonly fileStorage: FileStorage;
  private readonly userId: string;
  /** The delivery in progress for each pet id. */
  private readonly deliveries = new Map<string, { id: string; controller: AbortController }>();
  /** Serializes the restore and additions, so that copying files cannot reorder messages. */
  private additions = Promise.resolve();
  private readonly answerListeners = new Set<(answer: MessageResponse) => void>();
  private retryCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isStarted = false;

  constructor(queryClient: QueryClient, fileStorage: FileStorage, userId: string) {
    this.queryClient = queryClient;
    this.fileStorage = fileStorage;
    this.userId = userId;
  }

  /** Restores the stored messages and starts sending. Returns the function that stops it. */
  start(): () => void {
    this.isStarted = true;
    this.additions = loadOutbox(this.fileStorage, this.userId)
      .then((messages) => this.setMessages(messages))
      .catch(logStorageError)
      .then(() => this.flushQueue());

    const subscriptions = [
      onlineManager.subscribe(() => this.flushQueue()),
      focusManager.subscribe(() => this.flushQueue()),
      this.queryClient.getQueryCache().subscribe(({ type }) => {
        if (type === 'updated') this.removeObsoleteFailures();
      }),
    ];
    return () => {
      this.isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(this.retryTimer);
      this.deliveries.forEach(({ controller }) => controller.abort());
      useOutboxStore.setState({ messages: [] });
    };
  }

  /** Calls `listener` with each answer, once its message has left the outbox. */
  subscribeToAnswers(listener: (answer: MessageResponse) => void): () => void {
    this.answerListeners.add(listener);
    return () => void this.answerListeners.delete(listener);
  }

  add(petId: string, body: MessageCreation, pickedFiles: LocalFile[]): void {
    trimMessages(this.queryClient, petId);
    this.additions = this.additions.then(async () => {
      const files = await Promise.all(pickedFiles.map((file) => this.keepFile(file)));
      const sortTime = new Date().toISOString();
      this.enqueueMessage({ petId, body, files, sortTime, status: 'queued', error: null });
    });
  }

  /** Queues a failed message again, after the others. */
  retry({ files, error, ...message }: PendingMessage): void {
    // The server deletes an upload that no message has used for a week.
    const hasExpiredUploads = hasErrorCode(error, 'not_found');
    const retriedFiles = hasExpiredUploads ? files.map(({ mediaId, ...file }) => file) : files;
    this.enqueueMessage({ ...message, files: retriedFiles, status: 'queued', error: null });
  }

  retryWithoutFiles(message: PendingMessage): void {
    this.retry({ ...message, files: [] });
    this.deleteFiles(message.files);
  }

  /** Also aborts the message's upload. */
  remove({ petId, body, files }: PendingMessage): void {
    const delivery = this.deliveries.get(petId);
    if (delivery?.id === body.id) delivery.controller.abort();
    this.setMessages(getMessages().filter((message) => message.body.id !== body.id));
    this.deleteFiles(files);
  }

  /** False from the moment that the session ends, which is before React stops the outbox. */
  private get isActive(): boolean {
    return this.isStarted && useSessionStore.getState().session?.userId === this.userId;
  }

  private enqueueMessage(message: PendingMessage): void {
    this.setMessages([...getMessages().filter(({ body }) => body.id !== message.body.id), message]);
    this.flushQueue();
  }

  /** Starts the oldest queued message of each pet that has no delivery in progress. */
  private flushQueue(): void {
    if (!this.isActive || !onlineManager.isOnline()) return;
    for (const message of getMessages()) {
      if (message.status === 'queued' && !this.deliveries.has(message.petId)) {
        void this.deliverMessage(message);
      }
    }
  }

  private async deliverMessage(message: PendingMessage): Promise<void> {
    const { petId, body } = message;
    const controller = new AbortController();
    this.deliveries.set(petId, { id: body.id, controller });
    try {
      await this.sendMessage(message, controller.signal);
      this.retryCount = 0;
    } catch (error) {
      if (hasErrorCode(error, 'network_unreachable', 'service_unavailable')) {
        this.updateMessage(body.id, { status: 'queued', error: error as ApiError });
        this.scheduleRetry();
        return;
      }
      if (!controller.signal.aborted) this.markFailed(message, error as Error);
    } finally {
      this.deliveries.delete(petId);
    }
    this.flushQueue();
  }

  private async sendMessage(message: PendingMessage, signal: AbortSignal): Promise<void> {
    const { petId, body, files, error } = message;
    const mediaIds = files.length > 0 ? await this.uploadFiles(message, signal) : [];
    // An automatic retry keeps saying that the message is unread, instead of showing typing dots.
    this.updateMessage(body.id, { status: error ? 'queued' : 'sending' });
    await this.saveMessages();
    if (signal.aborted || !this.isActive) return;

    const attachmentIds = [...(body.attachmentIds ?? []), ...mediaIds];
    const { userMessage, assistantMessage } = await postMessage(petId, { ...body, attachmentIds });
    if (!this.isActive) return;
    storeMessages(this.queryClient, petId, [assistantMessage, userMessage]);
    void this.queryClient.invalidateQueries({ queryKey: queryKeys.timeline(petId) });
    this.remove(message);
    this.answerListeners.forEach((listener) => listener(assistantMessage));
  }

  private async uploadFiles({ body, files }: PendingMessage, signal: AbortSignal) {
    const mediaIds: string[] = [];
    for (const [index, file] of files.entries()) {
      const onProgress = (fraction: number) => {
        const uploadProgress = (index + fraction) / files.length;
        this.updateMessage(body.id, { status: 'uploading', uploadProgress });
      };
      onProgress(0);
      mediaIds.push(file.mediaId ?? (await this.uploadFile(file, onProgress, signal)));
      this.updateMessage(body.id, {
        files: files.map((item, i) => ({ ...item, mediaId: mediaIds[i] ?? item.mediaId })),
      });
      await this.saveMessages();
    }
    return mediaIds;
  }

  private async uploadFile(
    file: LocalFile,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
  ): Promise<string> {
    // Uploading a missing file raises a network error, which would be retried without end.
    if (!(await this.fileStorage.getSizeBytes(file.uri))) {
      throw new ApiError('file_unreadable', 400, `The attachment ${file.uri} is missing or empty`);
    }
    return (await uploadMedia(this.fileStorage, file, { onProgress, signal })).id;
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (!this.isActive) return;
    this.retryTimer = setTimeout(() => this.flushQueue(), getRetryDelayMs(this.retryCount));
    this.retryCount += 1;
  }

  private markFailed({ petId, body, sortTime }: PendingMessage, error: Error): void {
    // A timestamp from the server orders correctly even when the device's clock is wrong.
    const [newestMessage] = getCachedMessages(this.queryClient, petId);
    this.updateMessage(body.id, {
      status: 'failed',
      error,
      sortTime: newestMessage?.createdAt ?? sortTime,
    });
    void this.saveMessages();
  }

  /** Removes each failed message whose answer arrived after all, or whose pet was deleted. */
  private removeObsoleteFailures(): void {
    const pets = this.queryClient.getQueryData<PetResponse[]>(queryKeys.pets());
    for (const message of getMessages().filter(({ status }) => status === 'failed')) {
      const isPetDeleted = pets?.every(({ id }) => id !== message.petId);
      const isAnswered = getCachedMessages(this.queryClient, message.petId).some(
        ({ replyToId }) => replyToId === message.body.id,
      );
      if (isPetDeleted || isAnswered) this.remove(message);
    }
  }

  /** Changes the message in memory only. */
  private updateMessage(id: string, changes: Partial<PendingMessage>): void {
    if (!this.isActive) return;
    const target = findMessage(id);
    useOutboxStore.setState({
      messages: getMessages().map((item) => (item === target ? { ...item, ...changes } : item)),
    });
  }

  private setMessages(messages: PendingMessage[]): void {
    if (!this.isActive) return;
    useOutboxStore.setState({ messages });
    void this.saveMessages();
  }

  private async saveMessages(): Promise<void> {
    if (this.isActive) await saveOutbox(this.userId, getMessages()).catch(logStorageError);
  }

  /** Without disk space for a copy, the picked file is sent from the cache directory. */
  private keepFile(file: LocalFile): Promise<PendingFile> {
    return this.fileStorage.keepFile(file).catch((error: unknown) => {
      logStorageError(error);
      return file;
    });
  }

  private deleteFiles(files: LocalFile[]): void {
    for (const file of files) this.fileStorage.deleteKeptFile(file).catch(logStorageError);
  }
}
