/** `undetermined` means that the system will still show its prompt. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The notification for one occurrence of a reminder. */
export interface ScheduledReminder {
  /** Scheduling the same id again replaces the notification. */
  id: string;
  seriesId: string;
  title: string;
  body: string;
  dueAt: Date;
}

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** The device's APNs or FCM token, or null if it has none. Local notifications do not use it. */
  getToken(): Promise<string | null>;
  schedule(reminder: ScheduledReminder): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Also removes the notifications that were already delivered. */
  cancelAll(): Promise<void>;
  /** Reports each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (seriesId: string) => void): () => void;
  openSettings(): Promise<void>;
  /** Defined where notifications can be late until the owner allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
}
