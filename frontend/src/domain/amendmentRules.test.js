import { planAmendments } from './amendmentRules';

import {
  appendAmendment,
  buildAmendment,
  buildEndedSession,
  buildFinalisedSession,
} from '@test/factories';

const NOW_MS = Date.parse('2027-01-14T00:00:00.000Z');
const session = buildFinalisedSession();
const nearlyFullSession = { ...session, amendments: Array(99).fill(buildAmendment(session)) };

function planChanges(changes, targetSession = session) {
  return planAmendments(targetSession, { changes, reason: ' Typing error\n' }, NOW_MS);
}

it('plans an amendment only for the fields that differ', () => {
  expect(planChanges({ serviceType: ' Meals ', notes: session.notes, endAt: undefined })).toEqual([
    { field: 'serviceType', oldValue: 'Personal care', newValue: 'Meals', reason: 'Typing error' },
  ]);
});

it('takes the old value from the latest amendment', () => {
  const amended = appendAmendment(session, { field: 'notes', newValue: 'Second' });

  expect(planChanges({ notes: 'Third' }, amended)[0].oldValue).toBe('Second');
});

it('validates a moved start and end together', () => {
  const changes = {
    startAt: '2027-01-12T13:00:00.000+11:00',
    endAt: '2027-01-12T15:00:00.000+11:00',
  };

  expect(planChanges(changes)).toHaveLength(2);
});

it.each([
  ['end_before_start', { endAt: '2027-01-12T08:59:00.000+11:00' }, session],
  ['duration_too_long', { endAt: '2027-01-13T09:01:00.000+11:00' }, session],
  ['time_in_future', { endAt: '2027-01-15T09:00:00.000+11:00' }, session],
  ['amendment_unchanged', { serviceType: 'Personal care' }, session],
  ['service_type_required', { serviceType: ' ' }, session],
  ['text_too_long', { notes: 'n'.repeat(10_001) }, session],
  ['session_not_finalised', { notes: 'New' }, buildEndedSession()],
  [
    'session_voided',
    { notes: 'New' },
    appendAmendment(session, { field: 'void', newValue: 'true' }),
  ],
  ['too_many_amendments', { notes: 'New' }, nearlyFullSession],
])('refuses with %s', (code, changes, targetSession) => {
  expect(() => planChanges(changes, targetSession)).toThrow(code);
});

it('requires a reason', () => {
  const request = { changes: { notes: 'New' }, reason: ' ' };

  expect(() => planAmendments(session, request, NOW_MS)).toThrow('reason_required');
});

it('reserves the last amendment for voiding', () => {
  expect(planChanges({ void: 'true' }, nearlyFullSession)).toHaveLength(1);
});
