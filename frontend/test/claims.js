import { buildFinalisedSession } from './factories';

const NDIS_CLIENT = { name: 'Kirra Walker', fundingType: 'ndis', fundingRef: '430123456' };
export const BILLING = { itemNumber: '01_011_0107_1_1', unit: 'hour', rateCents: 7023 };

/** Overrides for weekday self-care with an NDIS participant. */
export const SELF_CARE = { client: NDIS_CLIENT, serviceType: 'Self-care' };

const WITHOUT_FIXES = Object.fromEntries(
  ['start', 'end'].flatMap((edge) =>
    ['Lat', 'Lng', 'AccuracyM', 'FixAt'].map((suffix) => [edge + suffix, undefined]),
  ),
);
const RECORDED_AT = '2027-01-12T00:01:00.000Z';

export function buildFinalisedNoShow(overrides) {
  const noShow = { kind: 'no_show', reason: 'health', isAtDoor: false, recordedAt: RECORDED_AT };
  return buildFinalisedSession({ ...WITHOUT_FIXES, noShow, ...overrides });
}

export function buildFinalisedPastVisit(overrides) {
  const enteredLater = { reason: 'Phone battery was flat', recordedAt: RECORDED_AT };
  return buildFinalisedSession({ ...WITHOUT_FIXES, enteredLater, ...overrides });
}
