import { getFinancialYearRange, getMonthRange, getQuarterRange, getWeekRange } from './dateRanges';

it.each([
  ['week of a Monday', getWeekRange, '2027-01-11', 0, '2027-01-11', '2027-01-17'],
  ['week of a Sunday', getWeekRange, '2027-01-03', 0, '2026-12-28', '2027-01-03'],
  ['previous week', getWeekRange, '2027-01-12', -1, '2027-01-04', '2027-01-10'],
  ['leap February', getMonthRange, '2028-02-10', 0, '2028-02-01', '2028-02-29'],
  ['month before 31 March', getMonthRange, '2027-03-31', -1, '2027-02-01', '2027-02-28'],
  ['month before January', getMonthRange, '2027-01-12', -1, '2026-12-01', '2026-12-31'],
  ['quarter', getQuarterRange, '2027-05-20', 0, '2027-04-01', '2027-06-30'],
  ['previous quarter', getQuarterRange, '2027-01-12', -1, '2026-10-01', '2026-12-31'],
  ['financial year of 30 June', getFinancialYearRange, '2027-06-30', 0, '2026-07-01', '2027-06-30'],
  ['financial year of 1 July', getFinancialYearRange, '2027-07-01', 0, '2027-07-01', '2028-06-30'],
])('spans the %s', (_name, getRange, localDate, offset, fromDate, toDate) => {
  expect(getRange(localDate, offset)).toEqual({ fromDate, toDate });
});
