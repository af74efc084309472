import { findBandMismatch, normaliseItemNumber, suggestSupportItem } from './supportItems';
import { toInstant } from './time';

// 11 January 2027 is a Monday.
function buildVisit(start, end, serviceType = 'Self-care') {
  return {
    serviceType,
    startAt: toInstant(`2027-01-${start}+11:00`),
    startUtcOffsetMin: 660,
    endAt: toInstant(`2027-01-${end}+11:00`),
    endUtcOffsetMin: 660,
  };
}

it.each([
  ['11T06:00', '11T07:00', 'Self-care', '01_011_0107_1_1'],
  ['11T20:00', '12T00:00', 'Self-care', '01_015_0107_1_1'],
  ['11T19:30', '11T22:00', 'Self-care', '01_015_0107_1_1'],
  ['11T05:00', '11T06:00', 'Self-care', '01_002_0107_1_1'],
  ['16T09:00', '16T09:00', 'Self-care', '01_013_0107_1_1'],
  ['17T09:00', '17T10:00', 'Community access', '04_106_0125_6_1'],
  ['11T05:00', '11T06:00', 'Community access', undefined],
  ['16T22:00', '17T06:00', 'Sleepover', '01_010_0107_1_1'],
  ['11T09:00', '11T10:00', 'Transport', undefined],
])('suggests for %s to %s of %s the item %s', (start, end, serviceType, expected) => {
  expect(suggestSupportItem(buildVisit(start, end, serviceType))?.itemNumber).toBe(expected);
});

it.each([
  ['11T18:00', '11T20:00:40', '01_011_0107_1_1', null],
  ['16T09:00', '16T10:00', '01_012_0107_1_1', null],
  ['16T09:00', '16T10:00', 'MY-CODE', null],
  [
    '16T09:00',
    '16T10:00',
    '01_011_0107_1_1',
    { itemBand: 'daytime', otherBand: 'saturday', isPartial: false },
  ],
  [
    '11T18:00',
    '11T20:30',
    '01_011_0107_1_1',
    { itemBand: 'daytime', otherBand: 'evening', isPartial: true },
  ],
])('checks %s to %s against the band of %s', (start, end, itemNumber, expected) => {
  expect(findBandMismatch(buildVisit(start, end), itemNumber)).toEqual(expected);
});

it.each([
  ['01 011 0107 1 1', '01_011_0107_1_1'],
  ['01-011-0107-1-1-ab', '01_011_0107_1_1_AB'],
  ['pc-weekday', 'pc-weekday'],
])('normalises the item number %s to %s', (text, expected) => {
  expect(normaliseItemNumber(text)).toBe(expected);
});
