import { showToast } from '@/components/ui/Toast';

import { FakePush } from '../FakePush';

export const browserPush = new FakePush();

// A prompt's answer would not outlast a reload, so the preview starts with permission.
browserPush.permission = 'granted';
browserPush.startDelivery((reminder) => {
  console.info('Notification', reminder);
  showToast(`${reminder.title}. ${reminder.body}`, 'info');
});
