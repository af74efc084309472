import * as Notifications from 'expo-notifications';

const REMINDER_ID = 'long-session';
const CHANNEL_ID = 'reminders';

// Android 13 shows its permission prompt only to an app that has a channel. iOS ignores the call.
function createChannel(name) {
  const importance = Notifications.AndroidImportance.HIGH;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

export const notifications = {
  /** Resolves with `granted`, `undetermined` (a prompt is possible) or `denied`. Never prompts. */
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission(channelName) {
    await createChannel(channelName);
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  /** There is one reminder, so this replaces any other. */
  async scheduleReminder({ title, body, channelName, timeMs }) {
    await createChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: timeMs,
        channelId: CHANNEL_ID,
      },
    });
  },

  /** Also removes a reminder that has already been shown. */
  async cancelReminder() {
    await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
    await Notifications.dismissNotificationAsync(REMINDER_ID);
  },
};
