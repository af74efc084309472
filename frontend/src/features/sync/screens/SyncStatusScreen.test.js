import { act, screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildClient, buildFinalisedSession, buildUser } from '@test/factories';
import { createSignedInServices, openSignedInAccount } from '@test/fakes/createSignedInServices';
import { respondWithError } from '@test/fakes/fakeResponses';
import { storeSession } from '@test/fakes/fakeSessionRoutes';
import { pressButton, renderApp, renderSignedInApp } from '@test/renderApp';

const route = { name: ROUTES.SYNC_STATUS };
const records = { clients: [buildClient()], sessions: [buildFinalisedSession()] };

/** The server answers the first upload of a session with `response`, and accepts later ones. */
async function renderAfterResponse(response) {
  const services = await createSignedInServices(records);
  const responses = [response];
  services.server.stubRoute('PUT /sessions/:id', (_, runRoute) => responses.pop() ?? runRoute());
  await renderApp(services, { route });
}

it('says when everything is synced', async () => {
  await renderSignedInApp({ route, ...records });

  expect(await screen.findByText(/Last synced/)).toBeOnTheScreen();
});

it('lists what is waiting while offline', async () => {
  await renderSignedInApp({ route, ...records, isOnline: false });

  await screen.findByText("You're offline");
  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
});

it('empties the queue on reconnecting', async () => {
  const { network } = await renderSignedInApp({ route, ...records, isOnline: false });
  await screen.findByText('Waiting');

  await act(async () => network.setOnline(true));

  expect(await screen.findByRole('heading', { name: 'All synced' })).toBeOnTheScreen();
});

it.each([
  ['active_session_exists', /Another session is still running/],
  ['hash_mismatch', /no longer matches its seal/],
  ['code_of_a_newer_server', /VisitSeal did not accept this/],
])('explains the refusal %s', async (code, expectedReason) => {
  await renderAfterResponse(respondWithError(409, code));

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
});

it.each(['Retry Margaret Wilson', 'Retry all'])('syncs a refused session with %j', async (name) => {
  await renderAfterResponse(respondWithError(409, 'active_session_exists'));

  await pressButton(name);

  expect(await screen.findByRole('heading', { name: 'All synced' })).toBeOnTheScreen();
});

it('opens a refused session', async () => {
  await renderAfterResponse(respondWithError(422, 'score_mismatch'));

  await pressButton('Open Margaret Wilson');

  expect(await screen.findByRole('heading', { name: 'Session' })).toBeOnTheScreen();
});

it('gives the cause and the next attempt when the server fails', async () => {
  await renderAfterResponse(respondWithError(503, 'service_unavailable'));

  expect(await screen.findByText(/having trouble right now.*Trying again at/s)).toBeOnTheScreen();
});

it('leads from Home to a report of a session that is damaged on the server', async () => {
  const services = await createSignedInServices();
  storeSession(services.server.database, { ...buildFinalisedSession(), startAt: 'corrupt' });
  await renderApp(services, { tab: ROUTES.HOME });

  await pressButton('1 damaged');

  expect(await screen.findByText('1 session is damaged on the server')).toBeOnTheScreen();
});

it('leads to sign-in when the token is refused', async () => {
  await renderAfterResponse(respondWithError(401, 'invalid_token'));

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it.each([
  ['Sync status', { route }],
  ['Home', { tab: ROUTES.HOME }],
  ['History', { tab: ROUTES.HISTORY }],
])('shows the progress of a restore on %s', async (_, destination) => {
  const user = buildUser({ sessionCount: 1200 });
  const services = await createSignedInServices({ user, isOnline: false });
  await (await openSignedInAccount(services)).storage.remove('syncCheckpoint');

  await renderApp(services, destination);

  expect(await screen.findByText('0 of 1,200 on this phone')).toBeOnTheScreen();
});

it.each([
  [ROUTES.HOME, 'All synced'],
  [ROUTES.SETTINGS, /Sync status/],
])('opens from %s', async (tab, buttonName) => {
  await renderSignedInApp({ tab });

  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
});
