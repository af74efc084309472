import { applyAmendments } from './amendments';
import {
  formatOffsetTime,
  getDeviceTimeZone,
  getDeviceUtcOffsetMin,
  getLocalParts,
  MINUTE_MS,
  toInstant,
} from './time';

// A date picker works in the device's zone, while a session is shown in its own local time.

/** A Date whose device-local fields equal the stored local time, to the minute. */
export function toPickerDate(instant, utcOffsetMin) {
  const { year, month, day, hour, minute } = getLocalParts(instant, utcOffsetMin);
  return new Date(year, month - 1, day, hour, minute);
}

/**
 * Reads a picked Date as a local time of `session`, and returns it as an amendment value.
 * A time that still shows the same minute returns the current value, so it is not a change.
 */
export function fromPickerDate(date, session, edge) {
  const amended = applyAmendments(session);
  const currentAt = amended[`${edge}At`];
  const currentOffsetMin = amended[`${edge}UtcOffsetMin`];
  const pickedMs = Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS;
  if (pickedMs === toPickerDate(currentAt, currentOffsetMin).getTime()) {
    return formatOffsetTime(currentAt, currentOffsetMin);
  }

  // Only in the session's own zone does the device know about a daylight saving change.
  const deviceOffsetMin = getDeviceUtcOffsetMin(pickedMs);
  const offsetMin = session.timeZone === getDeviceTimeZone() ? deviceOffsetMin : currentOffsetMin;
  const instant = toInstant(pickedMs + (deviceOffsetMin - offsetMin) * MINUTE_MS);
  return formatOffsetTime(instant, offsetMin);
}
