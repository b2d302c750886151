import * as Notifications from 'expo-notifications';

import { nativePush } from '@/platform/native/nativePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

it('schedules a date trigger under the notification’s own id', async () => {
  const dueAt = new Date('2030-01-10T08:00Z');

  await nativePush.schedule({ id: 'id', seriesId: 'series', title: 'Title', body: 'Body', dueAt });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: expect.objectContaining({ data: { seriesId: 'series' } }),
    trigger: { type: 'date', date: dueAt, channelId: 'reminders' },
  });
});

it('reports the tap that launched the app and then clears it', () => {
  const response = { notification: { request: { content: { data: { seriesId: 'series' } } } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response as never);
  const listener = jest.fn();

  nativePush.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('series');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response as never);

  expect(await nativePush.getPermission()).toBe(expectedPermission);
});

it('has no token in a build without a push configuration', async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValue(new Error('No Firebase'));

  expect(await nativePush.getToken()).toBeNull();
});
