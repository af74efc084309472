import { DAY_MS, toInstant } from './time';

// A range is `{fromDate, toDate}`: local dates, both included.

const FINANCIAL_YEAR_START_MONTH_INDEX = 6;

function toLocalDate(utcMidnightMs) {
  return toInstant(utcMidnightMs).slice(0, 10);
}

function getMonthIndex(localDate) {
  return new Date(localDate).getUTCMonth();
}

function spanMonths(localDate, monthOffset, monthCount) {
  const year = new Date(localDate).getUTCFullYear();
  const firstMonthIndex = getMonthIndex(localDate) + monthOffset;
  return {
    fromDate: toLocalDate(Date.UTC(year, firstMonthIndex, 1)),
    toDate: toLocalDate(Date.UTC(year, firstMonthIndex + monthCount, 0)),
  };
}

export function addDays(localDate, dayCount) {
  return toLocalDate(Date.parse(localDate) + dayCount * DAY_MS);
}

/** Monday to Sunday. A `weekOffset` of -1 gives the previous week. */
export function getWeekRange(localDate, weekOffset = 0) {
  const daysSinceMonday = (new Date(localDate).getUTCDay() + 6) % 7;
  const fromDate = addDays(localDate, weekOffset * 7 - daysSinceMonday);
  return { fromDate, toDate: addDays(fromDate, 6) };
}

export function getMonthRange(localDate, monthOffset = 0) {
  return spanMonths(localDate, monthOffset, 1);
}

export function getQuarterRange(localDate, quarterOffset = 0) {
  return spanMonths(localDate, quarterOffset * 3 - (getMonthIndex(localDate) % 3), 3);
}

/** 1 July to 30 June. */
export function getFinancialYearRange(localDate, yearOffset = 0) {
  const monthsIntoYear = (getMonthIndex(localDate) + 12 - FINANCIAL_YEAR_START_MONTH_INDEX) % 12;
  return spanMonths(localDate, yearOffset * 12 - monthsIntoYear, 12);
}

/** An absent bound leaves that side of the range open. */
export function isDateInRange(localDate, { fromDate, toDate }) {
  return (!fromDate || localDate >= fromDate) && (!toDate || localDate <= toDate);
}
