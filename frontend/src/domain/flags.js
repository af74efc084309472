import { getDurationMs, MAX_SESSION_DURATION_MS } from './time';

function isDurationCapped({ startAt, endAt }) {
  return Boolean(endAt) && getDurationMs(startAt, endAt) >= MAX_SESSION_DURATION_MS;
}

/** Sorted flags of the original session: those the device can derive, and the attestation's. */
export function listFlags(session) {
  const flags = new Set(session.attestation?.flags);
  if (session.clockMovedBack) flags.add('clock_moved_back');
  if (isDurationCapped(session)) flags.add('duration_capped');
  if (session.startMocked || session.endMocked) flags.add('mock_location');
  return [...flags].sort();
}
