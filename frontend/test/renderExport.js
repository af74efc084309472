import { randomUUID } from 'node:crypto';

import { attestSession, buildClient, buildFinalisedSession } from './factories';
import { renderSignedInApp } from './renderApp';

import { ROUTES } from '@/navigation/routes';

export const MARGARET = buildClient({ name: 'Margaret Wilson', fundingType: 'hcp' });
export const THANH = buildClient({ id: randomUUID(), name: 'Thanh Nguyen', fundingType: 'ndis' });

/** An unsynced, finalised session of 50 minutes on `monthAndDay` (`MM-DD`) of 2027. */
export function buildVisit({ id, name, fundingType }, monthAndDay, overrides) {
  return buildFinalisedSession({
    clientId: id,
    client: { name, fundingType },
    startAt: `2027-${monthAndDay}T01:00:00.000Z`,
    endAt: `2027-${monthAndDay}T01:50:00.000Z`,
    ...overrides,
  });
}

/** Opens the Export tab on 15 February 2027, with one session in January and two in February. */
export function renderExport(options) {
  jest.setSystemTime(new Date(2027, 1, 15, 12));
  const visits = [
    buildVisit(MARGARET, '01-31'),
    buildVisit(MARGARET, '02-01'),
    buildVisit(THANH, '02-02'),
  ];
  return renderSignedInApp({
    tab: ROUTES.EXPORT,
    clients: [MARGARET, THANH],
    sessions: visits.map((visit) => attestSession(visit)),
    ...options,
  });
}
