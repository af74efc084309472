import { act, screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { attestSession, buildEndedSession, buildFinalisedSession } from '@test/factories';
import { createSignedInServices } from '@test/fakes/createSignedInServices';
import { attestIncident, buildIncident, INCIDENT_DESCRIPTION } from '@test/incidents';
import { fillField, pressButton, pressByRole, renderApp, renderSignedInApp } from '@test/renderApp';
import { renderSession } from '@test/renderSession';
import { buildAdmin, PROVIDER } from '@test/teams';

const session = attestSession(buildFinalisedSession());
const incident = attestIncident(buildIncident(session));

async function openIncident(storedIncident, options) {
  const services = await renderSession(session, { incidents: [storedIncident], ...options });
  await pressButton(/^Other incident/);
  return services;
}

async function renderRemoteSession(scope) {
  const services = await createSignedInServices({ user: buildAdmin({ id: 'reader' }) });
  services.server.database.sessions.set(session.id, { ...session, syncState: undefined });
  services.server.database.incidents.set(incident.id, { ...incident, syncState: undefined });
  const params = { sessionId: session.id, scope };
  return renderApp(services, { route: { name: ROUTES.REMOTE_SESSION, params } });
}

it('verifies an intact incident offline', async () => {
  await openIncident(incident);

  expect(await screen.findByText('Unchanged since it was saved')).toBeOnTheScreen();
});

it('reports an incident that was altered on the phone', async () => {
  await openIncident({ ...incident, description: 'Nothing happened.' });

  expect(
    await screen.findByText(/copy on this phone has changed since it was saved/),
  ).toBeVisible();
});

describe('an incident that the server has lost', () => {
  async function openLostIncident(storedSession) {
    const services = await renderSession(storedSession, { incidents: [incident], isOnline: true });
    await screen.findByText(/Unchanged since it was finalised/);
    services.server.database.incidents.clear();
    await pressButton(/^Other incident/);
    return services;
  }

  it('is sent again on request', async () => {
    const { server } = await openLostIncident(session);

    await pressButton('Send it again');

    expect(await screen.findByText('Unchanged since it was saved')).toBeOnTheScreen();
    expect(server.database.incidents.has(incident.id)).toBe(true);
  });

  it("is explained, and not offered for sending, when it was a former team's", async () => {
    await openLostIncident({ ...session, providerId: PROVIDER.id });

    expect(await screen.findByText('Your former team may have been deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send it again' })).toBeNull();
  });
});

describe('an update', () => {
  async function addUpdate() {
    await openIncident(incident);
    await pressButton('Add an update');
    await fillField('What happened', 'The GP found a fracture.');
    await pressByRole('radio', 'Harm that needs treatment');
    await pressButton('Save update');
    await screen.findByRole('heading', { name: 'Update' });
  }

  it('is shown with the original', async () => {
    await addUpdate();

    expect(screen.getByText('The GP found a fracture.')).toBeOnTheScreen();
    expect(screen.getByText(INCIDENT_DESCRIPTION)).toBeOnTheScreen();
  });

  it('decides the deadline', async () => {
    await addUpdate();

    expect(screen.getByText(/^May need reporting within 24 hours/)).toBeOnTheScreen();
  });
});

it('refuses to discard a session that has an incident', async () => {
  const endedSession = buildEndedSession();
  await renderSession(endedSession, { incidents: [attestIncident(buildIncident(endedSession))] });

  await pressButton('Discard session');

  expect(await screen.findByText(/has an incident, so it can't be discarded/)).toBeOnTheScreen();
});

it('lists an incident whose session is gone', async () => {
  const route = { name: ROUTES.INCIDENTS, params: { scope: 'own' } };
  await renderSignedInApp({ route, incidents: [incident], isOnline: false });

  await pressButton(/^Other incident/);

  expect(await screen.findByText(INCIDENT_DESCRIPTION)).toBeOnTheScreen();
});

it("shows the admin a worker's incident, read-only", async () => {
  await renderRemoteSession('provider');

  await pressButton(/^Other incident/);

  expect(await screen.findByText('Unchanged since it was saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add an update' })).toBeNull();
});

it('does not refer an admin to their provider', async () => {
  await renderRemoteSession('provider');

  await pressButton(/^Other incident/);

  expect(await screen.findByText(/As the provider, you must tell/)).toBeOnTheScreen();
  expect(screen.queryByText(/your provider/)).toBeNull();
});

it('tells an admin who goes offline that updates may be missing', async () => {
  const { network } = await renderRemoteSession('provider');
  await pressButton(/^Other incident/);
  await screen.findByText('Unchanged since it was saved');

  await act(async () => network.setOnline(false));

  expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
});

it('asks for no incidents on behalf of a viewer', async () => {
  const { server } = await renderRemoteSession('shared');

  await screen.findByText(/Unchanged since it was finalised/);

  expect(server.listRequests('POST /incidents/search')).toEqual([]);
});
