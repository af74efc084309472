import { SESSION_EDGES } from './locationFix';

/** What a session with typed times adds to its record, or `undefined` for one recorded live. */
export function getManualEntry(session) {
  return session.noShow ?? session.enteredLater;
}

/** When the device created the session, which is not `startAt` when that was typed. */
export function getRecordedAt(session) {
  return getManualEntry(session)?.recordedAt ?? session.startAt;
}

/** The edges that can have a fix. A no-show at the door keeps its only fix at `start`. */
export function listLocationEdges(session) {
  if (!getManualEntry(session)) return SESSION_EDGES;
  return session.noShow?.isAtDoor ? ['start'] : [];
}
