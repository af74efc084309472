import { canRetryLocation } from '@/domain/locationStatus';
import { buildClient, buildFinalisedSession, buildUser, CLIENT_ID } from '@test/factories';
import { createSignedInAccount } from '@test/fakes/createSignedInServices';
import { openRecordingAccount } from '@test/recording';
import { flushBackgroundWork, installFakeClock } from '@test/timing';

const NOW = new Date(2027, 0, 12, 9, 20);
const VISIT = { clientId: CLIENT_ID, serviceType: 'Meals', startTime: '09:00', endTime: '11:00' };
const PAST_VISIT = { ...VISIT, date: '2027-01-11', reason: 'Phone battery was flat' };
const NO_SHOW = {
  ...VISIT,
  date: '2027-01-12',
  kind: 'no_show',
  reason: 'health',
  isAtDoor: true,
  notes: '',
};

beforeEach(() => installFakeClock(NOW));

async function recordAndFinalise(action, details) {
  const { recorder } = await openRecordingAccount();
  const { id } = await recorder[action](details);
  await flushBackgroundWork();
  return recorder.finaliseSession(id);
}

function listLocationFields(session) {
  return Object.keys(session).filter((field) => /Lat$|LocationError$/.test(field));
}

it('ends an overnight past visit on the next day, with no location', async () => {
  const details = { ...PAST_VISIT, startTime: '22:00', endTime: '06:00' };

  const session = await recordAndFinalise('addPastVisit', details);

  expect(session.endAt).toBe(new Date(2027, 0, 12, 6).toISOString());
  expect(listLocationFields(session)).toEqual([]);
});

it('offers no location to a past visit that has only just ended', async () => {
  const { recorder } = await openRecordingAccount();

  const session = await recorder.addPastVisit({
    ...PAST_VISIT,
    date: '2027-01-12',
    endTime: '09:19',
  });

  expect(canRetryLocation(session, 'end', NOW.getTime())).toBe(false);
});

it.each([
  ['at the door', {}, ['startLat']],
  ['away from the door', { isAtDoor: false }, []],
  ['a day late', { date: '2027-01-11' }, []],
])('stores for a no-show recorded %s the fields %j', async (_, overrides, expectedFields) => {
  const session = await recordAndFinalise('recordNoShow', { ...NO_SHOW, ...overrides });

  expect(listLocationFields(session)).toEqual(expectedFields);
});

it('finalises a cancellation now, although its booking is tomorrow', async () => {
  const details = { ...NO_SHOW, kind: 'late_cancellation', date: '2027-01-13' };

  const session = await recordAndFinalise('recordNoShow', details);

  expect(session.finalisedAt).toBe(NOW.toISOString());
});

it.each([
  ['visit_not_finished', 'addPastVisit', { ...PAST_VISIT, date: '2027-01-12' }],
  ['duration_zero', 'addPastVisit', { ...PAST_VISIT, endTime: '09:00' }],
  ['reason_required', 'addPastVisit', { ...PAST_VISIT, reason: ' ' }],
  ['booking_not_started', 'recordNoShow', { ...NO_SHOW, startTime: '10:00' }],
  [
    'notice_too_long',
    'recordNoShow',
    { ...NO_SHOW, kind: 'late_cancellation', date: '2027-01-20' },
  ],
])('refuses with %s', async (code, action, details) => {
  const { recorder } = await openRecordingAccount();

  await expect(recorder[action](details)).rejects.toMatchObject({ code });
});

it.each([
  ['addPastVisit', PAST_VISIT],
  ['recordNoShow', NO_SHOW],
])('applies the Free limit to %s', async (action, details) => {
  const { recorder } = await createSignedInAccount({
    user: buildUser({ plan: 'free' }),
    clients: [buildClient()],
    sessions: Array.from({ length: 10 }, () => buildFinalisedSession()),
  });

  await expect(recorder[action](details)).rejects.toMatchObject({ code: 'plan_limit' });
});
