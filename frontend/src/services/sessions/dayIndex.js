import { createLazyValue } from '../storage/createLazyValue';

import { addDays, isDateInRange } from '@/domain/dateRanges';
import { DAY_MS } from '@/domain/time';


const DAY_PREFIX = 'index/day/';

// For a longer range, listing the stored keys is cheaper than asking for each date.
const MAX_ENUMERATED_DAY_COUNT = 400;

/**
 * Session summaries under one key per local date, so that reading a week never reads the history.
 * Changes apply in memory, to dates that `loadDays` has loaded, and `flush` stores them.
 */
export function createDayIndex(storage) {
  const summariesByDate = new Map();
  const unsavedDates = new Set();
  const storedDates = createLazyValue(() => storage.listKeySuffixes(DAY_PREFIX));

  async function loadDays(dates) {
    const missingDates = [...new Set(dates)].filter((date) => !summariesByDate.has(date));
    const storedDays = await storage.readMany(missingDates.map((date) => DAY_PREFIX + date));
    missingDates.forEach((date, index) => {
      // A write may have loaded and changed this date during the read.
      if (!summariesByDate.has(date)) summariesByDate.set(date, storedDays[index] ?? []);
    });
  }

  async function listDates(range) {
    const dayCount = (Date.parse(range.toDate) - Date.parse(range.fromDate)) / DAY_MS + 1;
    if (dayCount <= MAX_ENUMERATED_DAY_COUNT) {
      return Array.from({ length: dayCount }, (_, dayOffset) => addDays(range.fromDate, dayOffset));
    }
    const knownDates = new Set([...(await storedDates.get()), ...summariesByDate.keys()]);
    return [...knownDates].filter((date) => isDateInRange(date, range)).sort();
  }

  async function listSummariesOnDates(dates) {
    await loadDays(dates);
    return dates.flatMap((date) => summariesByDate.get(date));
  }

  /** Newest first. */
  async function listSummaries(range) {
    return listSummariesOnDates((await listDates(range)).reverse());
  }

  function replaceDay(date, summaries) {
    summariesByDate.set(date, summaries);
    unsavedDates.add(date);
  }

  function removeSummary(date, sessionId) {
    const remainingSummaries = summariesByDate.get(date).filter(({ id }) => id !== sessionId);
    replaceDay(date, remainingSummaries);
  }

  function putSummary(summary) {
    const others = summariesByDate.get(summary.localDate).filter(({ id }) => id !== summary.id);
    replaceDay(summary.localDate, [...others, summary].sort(compareNewestFirst));
  }

  async function clear() {
    (await storedDates.get()).forEach((date) => replaceDay(date, []));
  }

  async function flush() {
    await storage.writeMany(
      [...unsavedDates].map((date) => [DAY_PREFIX + date, summariesByDate.get(date)]),
    );
    unsavedDates.clear();
  }

  return { loadDays, listSummaries, listSummariesOnDates, removeSummary, putSummary, clear, flush };
}

export function compareNewestFirst(left, right) {
  return Date.parse(right.startAt) - Date.parse(left.startAt) || (left.id < right.id ? -1 : 1);
}
