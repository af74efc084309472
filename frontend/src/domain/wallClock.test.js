import { getDeviceTimeZone, getDeviceUtcOffsetMin, parseOffsetTime } from './time';
import { fromPickerDate, toPickerDate } from './wallClock';

import { buildFinalisedSession } from '@test/factories';

const session = buildFinalisedSession({
  timeZone: 'Australia/Eucla',
  endAt: '2027-01-12T00:00:42.500Z',
  endUtcOffsetMin: 525,
});

it('shows a stored time on the picker in its own local time', () => {
  expect(toPickerDate(session.endAt, session.endUtcOffsetMin)).toEqual(
    new Date(2027, 0, 12, 8, 45),
  );
});

it('reads a picked time in the offset of a session from another zone', () => {
  expect(fromPickerDate(new Date(2027, 0, 12, 8, 15, 30), session, 'end')).toBe(
    '2027-01-12T08:15:00.000+08:45',
  );
});

it('uses the offset at the picked time in the device zone', () => {
  const pickedDate = new Date(2027, 6, 1, 8, 15);

  const offsetTime = fromPickerDate(
    pickedDate,
    { ...session, timeZone: getDeviceTimeZone() },
    'end',
  );

  expect(parseOffsetTime(offsetTime)).toEqual({
    instant: pickedDate.toISOString(),
    utcOffsetMin: getDeviceUtcOffsetMin(pickedDate),
  });
});

it('keeps the seconds of a time that was not changed', () => {
  expect(fromPickerDate(new Date(2027, 0, 12, 8, 45), session, 'end')).toBe(
    '2027-01-12T08:45:42.500+08:45',
  );
});
