import { createEmitter } from '../createEmitter';

import { FIX_TIMEOUT_MS, requestFix } from './requestFix';

import {
  buildFixChanges,
  buildLocationErrorChanges,
  isWithinCaptureWindow,
} from '@/domain/locationStatus';

const CLOSED_SESSION_CODES = ['session_locked', 'session_discarded'];

function buildOutcomeChanges(session, edge, { fix, errorCode }) {
  if (!fix) return buildLocationErrorChanges(session, edge, errorCode);
  // An attempt that began at the end of the window may take its full timeout.
  return isWithinCaptureWindow(session, edge, Date.now() - FIX_TIMEOUT_MS)
    ? buildFixChanges(session, edge, fix)
    : buildLocationErrorChanges(session, edge, 'unavailable');
}

export function createLocationCapture({ location, editSession }) {
  const { subscribe, emit } = createEmitter();
  const pendingCaptures = new Map();
  const approximateKeys = new Set();

  async function storeFix(id, edge) {
    const outcome = await requestFix(location);
    if (outcome.fix?.isApproximate) approximateKeys.add(`${id}/${edge}`);
    else if (outcome.fix) approximateKeys.delete(`${id}/${edge}`);
    try {
      await editSession(id, (session) => buildOutcomeChanges(session, edge, outcome));
    } catch (error) {
      // The session was finalised or discarded while the device was locating.
      if (!CLOSED_SESSION_CODES.includes(error.code)) throw error;
    }
  }

  /** Stores a fix for `edge`, or why there is none. Concurrent calls share one attempt. */
  function captureLocation(id, edge) {
    const key = `${id}/${edge}`;
    if (!pendingCaptures.has(key)) {
      const capture = storeFix(id, edge).finally(() => {
        pendingCaptures.delete(key);
        emit();
      });
      pendingCaptures.set(key, capture);
      emit();
    }
    return pendingCaptures.get(key);
  }

  /** Returns `locating`, `approximate` (precise location is off) or `idle`. */
  function getLocationAttempt(id, edge) {
    const key = `${id}/${edge}`;
    if (pendingCaptures.has(key)) return 'locating';
    return approximateKeys.has(key) ? 'approximate' : 'idle';
  }

  return { captureLocation, getLocationAttempt, subscribe };
}
