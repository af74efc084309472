import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ROUTES } from '@/navigation/routes';
import { omitSyncState } from '@/services/storage/syncState';
import {
  attestSession,
  buildClient,
  buildEndedSession,
  buildFinalisedSession,
  buildSession,
  buildUser,
} from '@test/factories';
import { createSignedInServices, openSignedInAccount } from '@test/fakes/createSignedInServices';
import { storeSession } from '@test/fakes/fakeSessionRoutes';
import { pressButton, renderApp, renderSignedInApp } from '@test/renderApp';
import { advanceTime, resumeAppAt } from '@test/renderSession';

// Local noon, so that the factories' sessions of 12 January are today's in every time zone.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 12) }));

function renderHome(options) {
  return renderSignedInApp({ clients: [buildClient()], isOnline: false, ...options });
}

function buildTimes(localDate, durationMin) {
  const startMs = Date.parse(`${localDate}T09:00:00+11:00`);
  const endMs = startMs + durationMin * 60_000;
  return { startAt: new Date(startMs).toISOString(), endAt: new Date(endMs).toISOString() };
}

function buildRunningSession() {
  return buildSession({ startAt: new Date(Date.now() - 39 * 60_000).toISOString() });
}

it('leads a new account to the client form', async () => {
  await renderHome({ user: buildUser({ sector: 'ndis' }), clients: [] });
  await screen.findByText('No sessions yet — add a participant to begin.');

  await pressButton('Add Participant');

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});

it('starts a session for a recent client in two taps', async () => {
  const clients = [buildClient({ id: 'other-client', name: 'Arthur Bell' }), buildClient()];
  await renderHome({ clients, sessions: [buildFinalisedSession({ serviceType: 'Meals' })] });

  await pressButton('Start a visit with Margaret Wilson');
  await pressButton('Start Session');

  expect(await screen.findByText(/^Meals, from/)).toBeOnTheScreen();
});

it("totals this week's hours before rounding", async () => {
  const dates = ['2027-01-10', '2027-01-11', '2027-01-11', '2027-01-12'];
  await renderHome({ sessions: dates.map((date) => buildFinalisedSession(buildTimes(date, 50))) });

  expect(await screen.findByText('2.5')).toBeOnTheScreen();
});

it('labels a total of exactly one hour in the singular', async () => {
  await renderHome({ sessions: [buildFinalisedSession(buildTimes('2027-01-12', 60))] });

  expect(await screen.findByText('Hour')).toBeOnTheScreen();
});

it.each([
  ['7 of 10', 7],
  ['1 of 10', 0],
])('shows "%s" on Free when the server has counted %i', async (expectedUsage, sessionCount) => {
  const user = buildUser({ plan: 'free', sessionCount });
  await renderHome({ user, sessions: [buildFinalisedSession()] });

  expect(await screen.findByText(expectedUsage)).toBeOnTheScreen();
});

it('shows the running session with its timer', async () => {
  await renderHome({ sessions: [buildRunningSession()] });

  expect(await screen.findByRole('timer')).toHaveTextContent(/^0:39:0\d$/);
});

it('warns on resume that the running session has reached 24 hours', async () => {
  const services = await renderHome({ sessions: [buildRunningSession()] });
  await screen.findByRole('timer');

  await resumeAppAt(services, new Date(2027, 0, 13, 12));

  expect(screen.getByText('This session has reached 24 hours')).toBeOnTheScreen();
});

it('opens an ended session of an earlier week for review', async () => {
  await renderHome({ sessions: [buildEndedSession(buildTimes('2027-01-04', 60))] });

  await pressButton(/Mon 4 Jan 2027/);

  expect(await screen.findByRole('heading', { name: 'Review and Finalise' })).toBeOnTheScreen();
});

it("drops yesterday's sessions when the app resumes on a new day", async () => {
  const services = await renderHome({ sessions: [buildFinalisedSession()] });
  await screen.findByText('Finalised');

  await resumeAppAt(services, new Date(2027, 0, 13, 7));

  expect(await screen.findByText('Nothing finalised today')).toBeOnTheScreen();
});

it('marks unsynced work until the device reconnects', async () => {
  const { network } = await renderHome({ sessions: [buildFinalisedSession()] });
  await screen.findByText('1 to sync');
  await screen.findByText('Not synced');

  await act(async () => network.setOnline(true));

  expect(await screen.findByText('All synced')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Not synced')).not.toBeOnTheScreen());
});

it('shows Syncing until the first pull has finished', async () => {
  const services = await createSignedInServices();
  services.server.stubRoute('GET /clients', () => new Promise(() => {}));

  await renderApp(services);
  await screen.findByRole('button', { name: 'Add Client' });

  expect(screen.getByText('Syncing')).toBeOnTheScreen();
});

describe('on a new device', () => {
  async function createNewDeviceServices(options) {
    const services = await createSignedInServices(options);
    await (await openSignedInAccount(services)).storage.remove('syncCheckpoint');
    return services;
  }

  it.each([
    ['Home', { tab: ROUTES.HOME }],
    ['Clients', { tab: ROUTES.CLIENTS }],
    ['Start Session', { route: { name: ROUTES.START_SESSION } }],
  ])(
    'does not present the account as empty on %s before the first pull',
    async (_, destination) => {
      const services = await createNewDeviceServices();
      services.server.stubRoute('GET /clients', () => new Promise(() => {}));

      await renderApp(services, destination);
      await advanceTime(1000);

      expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Add Client' })).toBeNull();
    },
  );

  it.each([
    ['finds no clients', {}],
    ['cannot reach the server', { isOnline: false }],
    ['pauses a restore', { isOnline: false, user: buildUser({ sessionCount: 40 }) }],
  ])('offers Add Client when the first pull %s', async (_, options) => {
    await renderApp(await createNewDeviceServices(options));

    expect(await screen.findByRole('button', { name: 'Add Client' })).toBeOnTheScreen();
  });
});

it("fetches another device's changes on pull to refresh", async () => {
  const { server } = await renderHome({ isOnline: true });
  await screen.findByText('All synced');
  storeSession(server.database, omitSyncState(attestSession(buildFinalisedSession())));

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(await screen.findByText('Finalised')).toBeOnTheScreen();
});

it('offers to sign in again when the token is refused', async () => {
  const { server, network } = await renderHome();
  server.stubRoute('GET /clients', { status: 401, body: { code: 'invalid_token' } });
  await act(async () => network.setOnline(true));

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
