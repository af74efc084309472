import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildClient, buildSession, buildUser } from '@test/factories';
import { fillField, pressButton, pressByRole, renderSignedInApp } from '@test/renderApp';

const ABN_LABEL = 'ABN (optional)';
const SYNC_TIMEOUT = { timeout: 5000 };

function renderProfile(options) {
  return renderSignedInApp({ tab: ROUTES.SETTINGS, route: { name: ROUTES.PROFILE }, ...options });
}

function waitForPatch(server, body) {
  return waitFor(
    () => expect(server.listRequests('PATCH /me').map((request) => request.body)).toEqual([body]),
    SYNC_TIMEOUT,
  );
}

it.each([
  ['51 824 753 556', 'These digits make a valid ABN.'],
  ['51 824 753 557', 'This is not a valid ABN. Check each digit.'],
  ['51 824 753 5560', /^An ABN has 11 digits/],
  ['51 824', /^11 digits/],
])('checks the ABN "%s" as it is typed', async (abn, message) => {
  await renderProfile();

  await fillField(ABN_LABEL, abn);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('refuses to save an incomplete ABN', async () => {
  await renderProfile();

  await fillField(ABN_LABEL, '51 824');
  await pressButton('Save');

  expect(await screen.findByText(/^An ABN has 11 digits/)).toBeOnTheScreen();
});

it('sends only the changed fields, cleaned', async () => {
  const { server } = await renderProfile({ user: buildUser({ abn: undefined }) });

  await fillField('Business name (optional)', ' Wattle Care ');
  await fillField(ABN_LABEL, '51-824 753 556');
  await pressButton('Save');

  await waitForPatch(server, { businessName: 'Wattle Care', abn: '51824753556' });
});

it('clears the ABN', async () => {
  const { server } = await renderProfile({ user: buildUser({ abn: '51824753556' }) });

  await fillField(ABN_LABEL, '');
  await pressButton('Save');

  await waitForPatch(server, { abn: null });
});

it('saves a new name offline', async () => {
  await renderProfile({ isOnline: false });

  await fillField('Your name', 'Priya Raman');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Priya Raman/ })).toBeOnTheScreen();
});

it('lets someone who only viewed start recording', async () => {
  await renderProfile({ user: buildUser({ role: 'viewer' }) });

  await pressByRole('radio', /^I give support/);
  await pressButton('Save');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('adds the person supported for a new recipient', async () => {
  const { server } = await renderProfile({ user: buildUser({ role: 'viewer' }) });

  await pressByRole('radio', /^I receive support/);
  await fillField('Who receives the support?', 'Joan Sharma');
  await pressButton('Save');

  await waitFor(
    () =>
      expect([...server.database.clients.values()]).toMatchObject([
        { name: 'Joan Sharma', isSelf: true },
      ]),
    SYNC_TIMEOUT,
  );
});

it('refuses to stop recording while a session is open', async () => {
  await renderProfile({ clients: [buildClient()], sessions: [buildSession()] });

  await pressByRole('radio', /^I only view/);
  await pressButton('Save');

  expect(await screen.findByText(/your open session first/)).toBeOnTheScreen();
});
