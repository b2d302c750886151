import type { Push, PushPermission, ScheduledReminder } from '@/platform/push';

const DELIVERY_INTERVAL_MS = 1000;

/** Keeps notifications in memory, and fires them as local events. */
export class FakePush implements Push {
  permission: PushPermission = 'undetermined';
  /** What the owner chooses in the permission prompt. */
  promptAnswer: PushPermission = 'granted';
  promptCount = 0;
  private readonly notifications = new Map<string, ScheduledReminder>();
  private tapListener: ((seriesId: string) => void) | null = null;
  private launchSeriesId: string | null = null;

  /** Earliest first. */
  get scheduled(): ScheduledReminder[] {
    return [...this.notifications.values()].sort((a, b) => +a.dueAt - +b.dueAt);
  }

  /** Calls `onDeliver` with each notification when it is due. */
  startDelivery(onDeliver: (reminder: ScheduledReminder) => void): void {
    setInterval(() => {
      for (const reminder of this.scheduled.filter(({ dueAt }) => dueAt <= new Date())) {
        this.notifications.delete(reminder.id);
        onDeliver(reminder);
      }
    }, DELIVERY_INTERVAL_MS);
  }

  /** With no subscriber, the tap is the one that launches the app. */
  tapNotification(seriesId: string): void {
    if (this.tapListener) this.tapListener(seriesId);
    else this.launchSeriesId = seriesId;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.promptCount += 1;
    this.permission = this.promptAnswer;
    return this.permission;
  }

  async getToken() {
    return 'fake-push-token';
  }

  async schedule(reminder: ScheduledReminder) {
    this.notifications.set(reminder.id, reminder);
  }

  async listScheduledIds() {
    return [...this.notifications.keys()];
  }

  async cancel(id: string) {
    this.notifications.delete(id);
  }

  async cancelAll() {
    this.notifications.clear();
  }

  subscribeToTaps(listener: (seriesId: string) => void) {
    if (this.launchSeriesId) listener(this.launchSeriesId);
    this.launchSeriesId = null;
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  }

  /** Acts as if the owner had allowed notifications there. */
  async openSettings() {
    this.permission = 'granted';
  }
}
