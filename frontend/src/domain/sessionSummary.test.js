import { listFlags } from './flags';
import { buildSearchText, calculateTotals, summariseSession } from './sessionSummary';
import { HOUR_MS } from './time';

import {
  appendAmendment,
  attestSession,
  buildFinalisedSession,
  buildSession,
} from '@test/factories';

it('dates an overnight session by its local start', () => {
  const session = buildFinalisedSession({
    startAt: '2027-04-03T11:00:00.000Z',
    endAt: '2027-04-03T20:00:00.000Z',
    endUtcOffsetMin: 600,
  });

  expect(summariseSession(session)).toMatchObject({
    localDate: '2027-04-03',
    durationMs: 9 * HOUR_MS,
  });
});

it('summarises amended times and keeps the finalised score', () => {
  const session = appendAmendment(buildFinalisedSession(), {
    field: 'endAt',
    newValue: '2027-01-12T10:00:00.000+11:00',
  });

  expect(summariseSession(session)).toMatchObject({
    durationMs: HOUR_MS,
    isAmended: true,
    proofScore: 55,
  });
});

it('still summarises a session whose amendment cannot be parsed', () => {
  const session = appendAmendment(buildFinalisedSession(), { field: 'endAt', newValue: 'later' });

  expect(summariseSession(session).durationMs).toBe(2 * HOUR_MS);
});

it('leaves voided and active sessions out of totals', () => {
  const voided = appendAmendment(buildFinalisedSession(), { field: 'void', newValue: 'true' });
  const summaries = [buildFinalisedSession(), voided, buildSession()].map(summariseSession);

  expect(calculateTotals(summaries)).toEqual({
    sessionCount: 1,
    durationMs: 2 * HOUR_MS,
    averageScore: 55,
  });
});

it('has no average score without sessions', () => {
  expect(calculateTotals([]).averageScore).toBeNull();
});

it('merges the flags that the device derives with the attested ones', () => {
  const session = buildFinalisedSession({
    endMocked: true,
    clockMovedBack: true,
    endAt: '2027-01-12T22:00:00.000Z',
  });

  expect(listFlags(attestSession(session, { flags: ['clock_skew', 'mock_location'] }))).toEqual([
    'clock_moved_back',
    'clock_skew',
    'duration_capped',
    'mock_location',
  ]);
});

it('searches the client name and the amended notes', () => {
  const session = appendAmendment(buildFinalisedSession(), { newValue: 'Met Dr O’Connell' });

  expect(buildSearchText(session)).toBe('margaret wilson\nmet dr oconnell');
});
