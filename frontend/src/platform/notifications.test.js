import NotificationPermissions from 'expo-notifications/build/NotificationPermissionsModule';
import NotificationScheduler from 'expo-notifications/build/NotificationScheduler';

import { notifications } from './notifications';

// Only the native modules are replaced, so the library's own argument parsing runs.
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/setNotificationChannelAsync');
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationPresenterModule', () => ({
  dismissNotificationAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const REMINDER = {
  title: 'Title',
  body: 'Body',
  channelName: 'Reminders',
  timeMs: 1_800_000_000_000,
};

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expected) => {
  NotificationPermissions.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

it('schedules the reminder for its time', async () => {
  await notifications.scheduleReminder(REMINDER);

  expect(NotificationScheduler.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.objectContaining({ title: 'Title', body: 'Body' }),
    { type: 'date', timestamp: REMINDER.timeMs, channelId: 'reminders' },
  );
});

it('cancels the reminder that it scheduled', async () => {
  await notifications.scheduleReminder(REMINDER);
  const [identifier] = NotificationScheduler.scheduleNotificationAsync.mock.lastCall;

  await notifications.cancelReminder();

  expect(NotificationScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});
