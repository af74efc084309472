import { act, screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { attestSession, buildFinalisedSession, CLIENT_ID } from '@test/factories';
import { NO_CONTENT, respondWith } from '@test/fakes/fakeResponses';
import { pressButton } from '@test/renderApp';
import { buildCounts, buildWorker, renderAdminApp } from '@test/renderTeam';
import { buildAdmin, buildProviderClient } from '@test/teams';

const THIS_WEEK = { fromDate: '2027-01-11', toDate: '2027-01-17' };
const LIAM = buildWorker();
const COUNTS = buildCounts({
  sessionCount: 4,
  averageScore: 71,
  strongCount: 2,
  fairCount: 1,
  weakCount: 1,
  unsignedCount: 2,
  noLocationCount: 1,
  notFinalisedCount: 3,
});

function buildDashboard(counts, membership = 'current') {
  return { totals: counts, workers: [{ ...LIAM, ...counts, membership }] };
}

function renderDashboard(options) {
  return renderAdminApp({
    tab: ROUTES.DASHBOARD,
    roster: { workers: [LIAM] },
    dashboard: buildDashboard(COUNTS),
    teamSessions: [attestSession(buildFinalisedSession())],
    ...options,
  });
}

function expectSearch({ server }, fields) {
  return waitFor(() =>
    expect(server.listRequests('POST /sessions/search').map(({ body }) => body)).toContainEqual(
      expect.objectContaining({ scope: 'provider', ...fields }),
    ),
  );
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 13, 12)));

it('gives the admin a Team tab in place of Export', async () => {
  await renderDashboard();

  const labels = screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Home', 'History', 'Clients', 'Team', 'Settings']);
});

it('describes a worker’s bar without relying on colour', async () => {
  await renderDashboard();

  const name = 'Liam Carter, 4 sessions, avg 71, 2 Strong, 1 Fair, 1 Weak';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('lists the sessions below 60', async () => {
  const services = await renderDashboard();

  expect(await screen.findByText('Margaret Wilson')).toBeOnTheScreen();
  await expectSearch(services, { ...THIS_WEEK, compliance: 'low_score' });
});

it('loads the previous week', async () => {
  const services = await renderDashboard();

  await pressButton('Previous week');

  expect(await screen.findByText('Sessions last week')).toBeOnTheScreen();
  await expectSearch(services, { fromDate: '2027-01-04', toDate: '2027-01-10' });
});

it('does not go past the current week', async () => {
  await renderDashboard();

  expect(await screen.findByRole('button', { name: 'Next week' })).toBeDisabled();
});

it.each([
  ['Unsigned: 2 sessions', 'unsigned'],
  ['No location: 1 session', 'no_location'],
  ['Not finalised: 3 sessions', 'not_finalised'],
])('opens the sessions behind "%s"', async (label, compliance) => {
  const services = await renderDashboard();

  await pressButton(label);

  await expectSearch(services, { ...THIS_WEEK, compliance });
});

it('refreshes when the server reports a changed session', async () => {
  const { server, sockets } = await renderDashboard();
  await screen.findByText('4 sessions, avg 71');
  const dashboard = buildDashboard({ ...COUNTS, sessionCount: 5 });
  server.stubRoute('GET /provider/dashboard', respondWith(dashboard));

  await act(async () => sockets.at(-1).emitMessage({ type: 'changed', topic: 'sessions' }));

  expect(await screen.findByText('5 sessions, avg 71')).toBeOnTheScreen();
});

it('asks an admin without workers to invite one', async () => {
  await renderAdminApp({ tab: ROUTES.DASHBOARD });

  await pressButton('Invite a worker');

  expect(await screen.findByLabelText("Worker's email")).toBeOnTheScreen();
});

it('offers Retry while offline', async () => {
  await renderDashboard({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('asks to sign in when the token is revoked', async () => {
  const { server, sockets } = await renderDashboard();
  await screen.findByText('4 sessions, avg 71');
  server.database.userIdByToken.clear();

  await act(async () => sockets.at(-1).emitClose(4401));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('stays readable after the Provider plan has ended', async () => {
  await renderDashboard({ user: buildAdmin({ plan: 'free' }) });

  expect(await screen.findByText('4 sessions, avg 71')).toBeOnTheScreen();
  expect(screen.getByText('Your Provider plan has ended')).toBeOnTheScreen();
});

it('opens every worker’s sessions from a provider’s client', async () => {
  const route = { name: ROUTES.CLIENT_DETAIL, params: { clientId: CLIENT_ID } };
  const services = await renderAdminApp({ route, clients: [buildProviderClient()] });

  await pressButton(/Team sessions/);

  await expectSearch(services, { clientIds: [CLIENT_ID] });
});

describe('a worker’s page', () => {
  it('limits a compliance list to that worker', async () => {
    const services = await renderDashboard();
    await pressButton(/^Liam Carter, /);

    await pressButton('Unsigned: 2 sessions');

    await expectSearch(services, { ...THIS_WEEK, workerIds: [LIAM.id], compliance: 'unsigned' });
  });

  it('lists a week that holds only no-shows or voided sessions', async () => {
    const dashboard = buildDashboard(buildCounts({ excludedCount: 2 }));
    const services = await renderDashboard({ dashboard });
    await pressButton('Liam Carter, No delivered visits');

    await pressButton('See all sessions');

    await expectSearch(services, { ...THIS_WEEK, workerIds: [LIAM.id] });
  });

  it('keeps no-shows and voided sessions out of the worker’s totals', async () => {
    await renderDashboard({ dashboard: buildDashboard({ ...COUNTS, excludedCount: 1 }) });

    await pressButton(/^Liam Carter, 4 sessions, avg 71/);

    expect(
      await screen.findByText('5 sessions, including 1 not delivered or void'),
    ).toBeOnTheScreen();
  });

  it('exports only that worker', async () => {
    const services = await renderDashboard();
    await pressButton(/^Liam Carter, /);

    await pressButton('Export their sessions');

    await screen.findByText('1 session included');
    const [{ body }] = services.server.listRequests('POST /sessions/totals');
    expect(body).toMatchObject({ ...THIS_WEEK, scope: 'provider', workerIds: [LIAM.id] });
  });

  it('removes the worker after a confirmation', async () => {
    const route = `DELETE /provider/workers/${LIAM.id}`;
    const { server } = await renderDashboard({ stubs: { [route]: NO_CONTENT } });
    await pressButton(/^Liam Carter, /);

    await pressButton('Remove from team');
    await pressButton('Yes, remove');

    expect(await screen.findByText('Liam Carter was removed from the team')).toBeOnTheScreen();
    expect(server.listRequests(route)).toHaveLength(1);
  });

  it('offers no removal for a former worker', async () => {
    await renderDashboard({ roster: {}, dashboard: buildDashboard(COUNTS, 'former') });

    await pressButton(/^Liam Carter \(left\), /);

    await screen.findByRole('button', { name: 'Export their sessions' });
    expect(screen.queryByRole('button', { name: 'Remove from team' })).toBeNull();
  });
});
