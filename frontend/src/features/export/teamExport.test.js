import { act, screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { respondWith } from '@test/fakes/fakeResponses';
import { pressButton, pressByRole } from '@test/renderApp';
import { renderAdminApp } from '@test/renderTeam';
import { buildRemoteSession, buildTotals } from '@test/sharing';
import { buildAdmin } from '@test/teams';

async function renderTeamExport(options) {
  const route = { name: ROUTES.EXPORT_SESSIONS, params: { scope: 'provider' } };
  const services = await renderAdminApp({ route, ...options });
  await screen.findByText(/ included$/);
  return services;
}

function respondWithMixedTotals({ body }) {
  if (body.fundingTypes) return respondWith(buildTotals({ finalisedCount: 4 }));
  if (body.statuses) return respondWith(buildTotals({ finalisedCount: 7, sessionCount: 2 }));
  return respondWith(buildTotals({ matchCount: 12, finalisedCount: 9 }));
}

it('downloads no session to count them', async () => {
  const { server } = await renderTeamExport();

  expect(server.listRequests('POST /sessions/search')).toEqual([]);
});

it.each([
  '9 sessions included',
  '1 h, average score 80',
  /^3 sessions are left out/,
  /^2 sessions are void/,
  /^5 .*no-show/i,
  '4 sessions are NDIS funded',
])('derives %s from the server’s totals', async (expectedText) => {
  await renderTeamExport({ stubs: { 'POST /sessions/totals': respondWithMixedTotals } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says offline that the count may be out of date', async () => {
  const { network } = await renderTeamExport();

  await act(async () => network.setOnline(false));

  expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
});

describe('after the Provider plan has ended', () => {
  it.each(['pro', 'free'])('opens Plans instead of printing a team pack on %s', async (plan) => {
    await renderTeamExport({ user: buildAdmin({ plan }) });

    await pressButton('Export PDF, locked, needs Provider');

    expect(await screen.findByText('Run your team with Provider')).toBeOnTheScreen();
  });

  it('still prepares the archive', async () => {
    await renderTeamExport({ user: buildAdmin({ plan: 'free' }) });
    await pressByRole('radio', /^Archive/);

    await pressButton('Prepare archive');

    expect(await screen.findByText(/^Waiting to start/)).toBeOnTheScreen();
  });

  it('locks the PDF of a worker’s session on Free', async () => {
    const session = buildRemoteSession();

    await renderAdminApp({
      user: buildAdmin({ plan: 'free' }),
      route: { name: ROUTES.REMOTE_SESSION, params: { sessionId: session.id, scope: 'provider' } },
      stubs: { 'GET /sessions/:id': respondWith(session) },
    });

    const name = 'Export PDF, locked, needs Pro';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});
