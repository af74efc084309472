import { suggestBilling, suggestRate } from './billingSuggestions';
import { summariseSession } from './sessionSummary';

import { BILLING, buildFinalisedNoShow, SELF_CARE } from '@test/claims';
import { buildEndedSession, buildFinalisedSession } from '@test/factories';

const SATURDAY = { startAt: '2027-01-08T22:00:00.000Z', endAt: '2027-01-09T00:00:00.000Z' };

function suggestAfter(previousSessions, overrides = SELF_CARE) {
  return suggestBilling(buildEndedSession(overrides), previousSessions.map(summariseSession));
}

function buildClaim(billing, overrides) {
  return buildFinalisedSession({ ...SELF_CARE, billing: { ...BILLING, ...billing }, ...overrides });
}

it('repeats the latest rate of the client and item', () => {
  expect(suggestAfter([buildClaim(), buildClaim({ rateCents: 6756 })])).toEqual(BILLING);
});

it.each([
  ['another client', buildClaim({}, { clientId: 'other' })],
  ['a public holiday', buildClaim({ itemNumber: '01_012_0107_1_1' })],
  ['a travel claim', buildClaim({ claimType: 'travel' })],
  ['a typed travel item', buildClaim({ claimType: 'travel', itemNumber: '01_799_0107_1_1' })],
  ['a cancellation', buildFinalisedNoShow({ ...SELF_CARE, billing: BILLING })],
])('repeats nothing from %s', (_, previous) => {
  expect(suggestAfter([previous])).toEqual({ itemNumber: BILLING.itemNumber, unit: 'hour' });
});

it('repeats the rate of the chosen claim type', () => {
  const claims = [buildClaim(), buildClaim({ claimType: 'travel', rateCents: 3500 })];
  const travel = { itemNumber: BILLING.itemNumber, claimType: 'travel' };

  const suggestion = suggestRate(
    buildEndedSession(SELF_CARE),
    travel,
    claims.map(summariseSession),
  );

  expect(suggestion.rateCents).toBe(3500);
});

it('repeats an item that was typed for a similar visit', () => {
  const billing = { ...BILLING, itemNumber: '01_400_0104_1_1' };

  expect(suggestAfter([buildClaim(billing)])).toEqual(billing);
});

it('charges a sleepover each', () => {
  expect(suggestAfter([], { ...SELF_CARE, serviceType: 'Sleepover' }).unit).toBe('each');
});

it('remembers an aged care rate by service and band, without an item', () => {
  const previousSessions = [
    buildFinalisedSession({ ...SATURDAY, billing: { unit: 'hour', rateCents: 9000 } }),
    buildFinalisedSession({ serviceType: 'Meals', billing: { unit: 'each', rateCents: 1500 } }),
    buildFinalisedSession({ billing: { unit: 'hour', rateCents: 6250 } }),
  ];

  expect(suggestAfter(previousSessions, {})).toEqual({ unit: 'hour', rateCents: 6250 });
});
