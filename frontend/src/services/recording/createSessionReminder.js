import { findPreviousVisit } from '../sessions/findPreviousVisit';
import { createLock } from '../storage/createLock';

import { getReminderTimeMs } from '@/domain/reminder';

/** Keeps one local notification scheduled while this device has an active session. */
export function createSessionReminder({ services, sessionStore, deviceId }) {
  const { notifications, appState } = services;
  const runExclusive = createLock();
  let text = null;
  // The id of the session whose reminder is in force: null for none, undefined for unknown.
  let appliedSessionId;

  async function applyReminder() {
    if (!text) return;
    const session = (await sessionStore.listOpenSessions()).find(
      (candidate) => candidate.status === 'active' && candidate.deviceId === deviceId,
    );
    const sessionId = session?.id ?? null;
    if (sessionId === appliedSessionId) return;

    await notifications.cancelReminder();
    if (session && (await notifications.getPermission()) === 'granted') {
      const previousVisit = await findPreviousVisit(sessionStore, session.clientId);
      const timeMs = getReminderTimeMs(session, previousVisit);
      if (text && timeMs > Date.now()) await notifications.scheduleReminder({ ...text, timeMs });
    }
    appliedSessionId = sessionId;
  }

  // A reminder is a convenience, so its failure must not reach the worker. The next change retries.
  function updateReminder() {
    return runExclusive(applyReminder).catch(() => {});
  }

  function resetReminder() {
    return runExclusive(() => {
      appliedSessionId = undefined;
    }).then(updateReminder);
  }

  /**
   * `reminderText` is `{title, body, channelName}`. Returns a function that stops following the
   * store. That leaves the reminder scheduled, because Android also unmounts an app that is closed.
   */
  function start(reminderText) {
    text = reminderText;
    const unsubscribers = [
      sessionStore.subscribe(updateReminder),
      // The permission may have changed in the system's settings.
      appState.subscribe((isForeground) => isForeground && resetReminder()),
    ];
    resetReminder();
    return function stop() {
      text = null;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  async function requestPermission() {
    await notifications.requestPermission(text.channelName);
    await resetReminder();
  }

  return { start, requestPermission };
}
