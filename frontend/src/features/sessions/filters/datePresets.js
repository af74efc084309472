import {
  getFinancialYearRange,
  getMonthRange,
  getQuarterRange,
  getWeekRange,
} from '@/domain/dateRanges';
import { formatDate, formatRange } from '@/locales/format';

const RANGE_GETTERS = {
  anyTime: () => ({ fromDate: undefined, toDate: undefined }),
  thisWeek: (today) => getWeekRange(today),
  lastWeek: (today) => getWeekRange(today, -1),
  thisMonth: (today) => getMonthRange(today),
  lastMonth: (today) => getMonthRange(today, -1),
  thisQuarter: (today) => getQuarterRange(today),
  lastQuarter: (today) => getQuarterRange(today, -1),
  thisFinancialYear: (today) => getFinancialYearRange(today),
  lastFinancialYear: (today) => getFinancialYearRange(today, -1),
};

export const DATE_PRESETS = Object.freeze(Object.keys(RANGE_GETTERS));

export function getPresetRange(preset, today) {
  return RANGE_GETTERS[preset](today);
}

/** Returns the preset that equals the range on `today`, or undefined for a custom range. */
export function findDatePreset({ fromDate, toDate }, today) {
  return DATE_PRESETS.find((preset) => {
    const presetRange = getPresetRange(preset, today);
    return presetRange.fromDate === fromDate && presetRange.toDate === toDate;
  });
}

/** Sets `fromDate` or `toDate`. The other bound follows when the range would be reversed. */
export function setRangeBound({ fromDate, toDate }, boundName, date) {
  const range = { fromDate, toDate, [boundName]: date || undefined };
  return range.fromDate > range.toDate ? { fromDate: date, toDate: date } : range;
}

/** "This month", "From 4 Jan 2027" or "4 Jan 2027 – 8 Jan 2027" */
export function describeDateRange(t, range, today) {
  const preset = findDatePreset(range, today);
  if (preset) return t(`history.dates.presets.${preset}`);

  const from = range.fromDate && formatDate(range.fromDate);
  const to = range.toDate && formatDate(range.toDate);
  if (!to) return t('history.dates.since', { from });
  if (!from) return t('history.dates.until', { to });
  return from === to ? from : formatRange(from, to);
}
