import { randomUUID } from 'node:crypto';

import { createSignedInServices } from './fakes/createSignedInServices';
import { respondWith, respondWithList } from './fakes/fakeResponses';
import { renderApp } from './renderApp';
import { respondWithTotals } from './sharing';
import { buildAdmin, PROVIDER } from './teams';

export function buildWorker(overrides) {
  return { id: randomUUID(), name: 'Liam Carter', email: 'liam@example.com', ...overrides };
}

export function buildCounts(overrides) {
  const names = ['session', 'active', 'excluded', 'strong', 'fair', 'weak'];
  const checks = ['unsigned', 'noLocation', 'notFinalised', 'flagged'];
  const zeroCounts = [...names, ...checks].map((name) => [`${name}Count`, 0]);
  return { ...Object.fromEntries(zeroCounts), durationMs: 0, ...overrides };
}

/**
 * Renders the app for an admin. The server answers with the Provider that `roster` completes, the
 * Dashboard `dashboard`, and `teamSessions` for any search. `stubs` maps further routes to answers.
 */
export async function renderAdminApp({
  user = buildAdmin(),
  roster,
  dashboard = { totals: buildCounts(), workers: [] },
  teamSessions = [],
  stubs,
  route,
  tab,
  ...serviceOptions
} = {}) {
  const services = await createSignedInServices({ user, ...serviceOptions });
  const emptyRoster = { seatLimit: 5, workers: [], formerWorkers: [], invitations: [] };
  const responseByRoute = {
    'GET /provider': respondWith({ ...PROVIDER, ...emptyRoster, ...roster }),
    'GET /provider/dashboard': respondWith(dashboard),
    'POST /sessions/search': respondWithList(teamSessions),
    'POST /sessions/totals': respondWithTotals,
    ...stubs,
  };
  Object.entries(responseByRoute).forEach((stub) => services.server.stubRoute(...stub));
  return renderApp(services, { route, tab });
}
