const PERMISSION_KEY = 'dev/notificationPermission';

let reminderTimer;

/** Grants the permission when asked, and logs a reminder when it is due while the tab is open. */
export const notifications = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? 'undetermined',
  requestPermission: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),

  async scheduleReminder({ title, body, timeMs }) {
    clearTimeout(reminderTimer);
    reminderTimer = setTimeout(
      () => console.info(`Notification: ${title}. ${body}`),
      timeMs - Date.now(),
    );
  },

  cancelReminder: async () => clearTimeout(reminderTimer),
};
