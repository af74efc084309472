import { createLazyValue } from '../storage/createLazyValue';

import { createKeyedIndex } from './keyedIndex';

import { addDays, isDateInRange } from '@/domain/dateRanges';
import { DAY_MS } from '@/domain/time';

const DATES_KEY = 'index/dates';

// For a longer range, reading the list of dates is cheaper than asking for each date.
const MAX_ENUMERATED_DAY_COUNT = 400;

/**
 * Session summaries under one key per local date, so that reading a week never reads the history.
 * Changes apply in memory, and `flush` stores them.
 */
export function createDayIndex(storage) {
  const days = createKeyedIndex(storage, 'index/day/', []);
  const knownDates = createLazyValue(async () => new Set(await storage.read(DATES_KEY)));
  let hasUnsavedDates = false;

  /** The dates in `range` that may have sessions, latest first. */
  async function listDates(range) {
    const dayCount = (Date.parse(range.toDate) - Date.parse(range.fromDate)) / DAY_MS + 1;
    if (dayCount <= MAX_ENUMERATED_DAY_COUNT) {
      return Array.from({ length: dayCount }, (_, dayOffset) => addDays(range.toDate, -dayOffset));
    }
    return selectDates(await knownDates.get(), range);
  }

  async function listSummariesOnDates(dates) {
    await days.loadKeys(dates);
    return dates.flatMap(days.getValue);
  }

  /** Newest first. */
  async function listSummaries(range) {
    return listSummariesOnDates(await listDates(range));
  }

  function listOtherSummaries({ id, localDate }) {
    return days.getValue(localDate).filter((summary) => summary.id !== id);
  }

  /** Removes each `{id, localDate}` of `removals`, then adds or replaces `summaries`. */
  async function update(removals, summaries) {
    const dates = await knownDates.get();
    await days.loadKeys([...removals, ...summaries].map(({ localDate }) => localDate));
    removals.forEach((removal) => days.setValue(removal.localDate, listOtherSummaries(removal)));
    for (const summary of summaries) {
      const { localDate } = summary;
      days.setValue(localDate, [...listOtherSummaries(summary), summary].sort(compareNewestFirst));
      hasUnsavedDates ||= !dates.has(localDate);
      dates.add(localDate);
    }
  }

  async function flush() {
    await days.flush();
    if (hasUnsavedDates) await storage.write(DATES_KEY, [...(await knownDates.get())].sort());
    hasUnsavedDates = false;
  }

  return { listDates, listSummaries, listSummariesOnDates, update, clear: days.clear, flush };
}

/** Those of `dates` that are in `range`, latest first. */
export function selectDates(dates, range) {
  return [...dates]
    .filter((date) => isDateInRange(date, range))
    .sort()
    .reverse();
}

export function compareNewestFirst(left, right) {
  return Date.parse(right.startAt) - Date.parse(left.startAt) || (left.id < right.id ? -1 : 1);
}
