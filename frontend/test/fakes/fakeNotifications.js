/** `reminder` is the scheduled one, or null. A prompt sets `permission` to `promptResult`. */
export function createFakeNotifications() {
  const notifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    reminder: null,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.permission = notifications.promptResult;
    },
    async scheduleReminder(reminder) {
      notifications.reminder = reminder;
    },
    async cancelReminder() {
      notifications.reminder = null;
    },
  };
  return notifications;
}
