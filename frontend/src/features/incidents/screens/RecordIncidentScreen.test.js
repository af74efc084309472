import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildEndedSession, buildFinalisedSession, buildSession, buildUser } from '@test/factories';
import { openSignedInAccount } from '@test/fakes/createSignedInServices';
import { INCIDENT_DESCRIPTION } from '@test/incidents';
import { fillField, pressButton, pressByRole, renderApp } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

const HCP_CLIENT = { name: 'Margaret Wilson', fundingType: 'hcp' };

async function openForm(session = buildFinalisedSession({ client: HCP_CLIENT }), options) {
  jest.setSystemTime(Date.parse(session.startAt) + 3 * 3_600_000);
  const services = await renderSession(session, options);
  await pressButton(/^Record an incident/);
  return services;
}

async function answerRequiredFields() {
  await fillField('What happened', INCIDENT_DESCRIPTION);
  await pressByRole('radio', /^Other incident/);
  await pressByRole('radio', 'Nobody was harmed');
}

async function readIncidents(services) {
  return (await openSignedInAccount(services)).incidentStore.listIncidents();
}

it.each([
  ['live', buildSession],
  ['ended', buildEndedSession],
  ['finalised', buildFinalisedSession],
])('saves an incident offline and lists it on a %s session', async (_, build) => {
  const session = build();
  const services = await openForm(session);
  await answerRequiredFields();

  await pressButton('Save incident');

  expect(await screen.findByRole('button', { name: /^Other incident/ })).toHaveTextContent(
    /Not synced/,
  );
  expect(await readIncidents(services)).toMatchObject([
    { sessionId: session.id, description: INCIDENT_DESCRIPTION },
  ]);
});

it.each([
  ['hcp', 'ndis', 'Unexplained absence'],
  ['ndis', 'aged_care', 'Serious injury'],
  ['private', 'ndis', 'Serious injury'],
  ['private', 'aged_care', 'Unexplained absence'],
])('offers a %s client in the %s sector the type %s', async (fundingType, sector, type) => {
  const session = buildFinalisedSession({ client: { ...HCP_CLIENT, fundingType } });

  await openForm(session, { user: buildUser({ sector }) });

  expect(await screen.findByRole('radio', { name: type })).toBeOnTheScreen();
});

it('shows the deadline that may apply, and that the app reports to nobody', async () => {
  await openForm();

  await pressByRole('radio', 'Neglect');
  await pressByRole('radio', 'Harm that needs treatment');

  expect(screen.getByText('May need reporting within 24 hours (Priority 1)')).toBeOnTheScreen();
  expect(screen.getByText(/Check with your provider or the regulator/)).toBeOnTheScreen();
  expect(screen.getByText('VisitSeal does not report incidents')).toBeOnTheScreen();
});

it('names the missing answer beside the button', async () => {
  await openForm();
  await fillField('What happened', INCIDENT_DESCRIPTION);
  await pressByRole('radio', 'Neglect');

  await pressButton('Save incident');

  expect(await screen.findByText('Not saved yet. Check “Harm”.')).toBeOnTheScreen();
});

it('keeps the answers when the phone cannot save', async () => {
  const services = await openForm();
  await answerRequiredFields();
  services.keyValueStore.failWritesAfter(0);

  await pressButton('Save incident');

  expect(await screen.findByText(/space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(INCIDENT_DESCRIPTION)).toBeOnTheScreen();
});

it('restores the answers after the app is killed', async () => {
  const session = buildFinalisedSession();
  const services = await openForm(session);
  await fillField('What happened', INCIDENT_DESCRIPTION);
  const { keyValueStore } = services;
  const entriesAtKill = await keyValueStore.multiGet(await keyValueStore.getAllKeys());
  await screen.unmountAsync();
  await keyValueStore.multiSet(entriesAtKill);

  const route = { name: ROUTES.RECORD_INCIDENT, params: { sessionId: session.id } };
  await renderApp(services, { route });

  expect(await screen.findByDisplayValue(INCIDENT_DESCRIPTION)).toBeOnTheScreen();
});

it('starts empty after an incident has been saved', async () => {
  await openForm();
  await answerRequiredFields();
  await pressButton('Save incident');

  await pressButton(/^Record an incident/);

  expect(await screen.findByLabelText('What happened')).toHaveDisplayValue('');
});
