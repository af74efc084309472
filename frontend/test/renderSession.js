import { act } from '@testing-library/react-native';

import { buildClient } from './factories';
import { openSignedInAccount } from './fakes/createSignedInServices';
import { renderSignedInApp } from './renderApp';

import { getSessionRoute } from '@/features/sessions/sessionRoutes';

/** Opens the screen of `session`'s status, offline unless `options` say otherwise. */
export function renderSession(session, options) {
  const [name, params] = getSessionRoute(session);
  return renderSignedInApp({
    route: { name, params },
    clients: [buildClient()],
    sessions: [session],
    isOnline: false,
    ...options,
  });
}

/** Reads the open sessions from storage, as the app would after a restart. */
export async function readOpenSessions(services) {
  return (await openSignedInAccount(services)).sessionStore.listOpenSessions();
}

/** Runs the fake timers for `durationMs`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Backgrounds the app, and resumes it at `instant` without running a timer in between. */
export async function resumeAppAt({ appState }, instant) {
  await act(async () => appState.setForeground(false));
  jest.setSystemTime(new Date(instant));
  await act(async () => appState.setForeground(true));
}
