import { getDateDaysAgo, getInstant } from '../seed/localTime';

import { MINUTE_MS } from '@/domain/time';

export function compareStartTimes(first, second) {
  return first.startAt.localeCompare(second.startAt);
}

/**
 * Repeats weekly visits over the last `dayCount` days, oldest first, leaving out any that has not
 * ended yet. A visit is a session description with `weekdays` (0 is Sunday) and `variants`, the
 * fields that its occurrences take in turn.
 */
export function expandWeeklyRoster(visits, dayCount) {
  const dates = Array.from({ length: dayCount }, (_, daysAgo) => getDateDaysAgo(daysAgo));
  return visits
    .flatMap(({ weekdays, startTime, variants, ...fields }) =>
      dates
        .filter((date) => weekdays.includes(new Date(date).getUTCDay()))
        .map((date, index) => ({
          startAt: getInstant(date, startTime),
          ...fields,
          ...variants[index % variants.length],
        })),
    )
    .filter(
      ({ startAt, durationMin }) => Date.parse(startAt) + durationMin * MINUTE_MS < Date.now(),
    )
    .sort(compareStartTimes);
}
