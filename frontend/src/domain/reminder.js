import { getDurationMs, HOUR_MS } from './time';

const DEFAULT_DELAY_MS = 5 * HOUR_MS;
// Long enough that a sleepover which starts in the afternoon wakes nobody.
const SLEEPOVER_DELAY_MS = 16 * HOUR_MS;
const MARGIN_MS = 2 * HOUR_MS;
const MAX_DELAY_MS = 20 * HOUR_MS;

// Aged care has no listed sleepover type, so workers type their own.
const SLEEPOVER_PATTERN = /sleep[\s-]*over|over[\s-]*night/i;

/**
 * When an active session counts as unusually long, in epoch milliseconds. `previousVisit`, the
 * client's last one or null, delays it when that was a long visit of the same service type.
 */
export function getReminderTimeMs({ startAt, serviceType }, previousVisit) {
  const baseDelayMs = SLEEPOVER_PATTERN.test(serviceType) ? SLEEPOVER_DELAY_MS : DEFAULT_DELAY_MS;
  const usualDurationMs =
    previousVisit?.serviceType === serviceType
      ? getDurationMs(previousVisit.startAt, previousVisit.endAt)
      : 0;
  const delayMs = Math.min(Math.max(baseDelayMs, usualDurationMs + MARGIN_MS), MAX_DELAY_MS);
  return Date.parse(startAt) + delayMs;
}
