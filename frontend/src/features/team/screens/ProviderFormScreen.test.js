import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildUser } from '@test/factories';
import { respondWith } from '@test/fakes/fakeResponses';
import { fillField, pressButton, renderSignedInApp } from '@test/renderApp';
import { buildAdmin, PROVIDER, setServerUser } from '@test/teams';

const ABN_LABEL = 'ABN (optional)';

function renderForm(user = buildUser({ plan: 'provider' })) {
  return renderSignedInApp({ route: { name: ROUTES.PROVIDER_FORM }, user });
}

it('needs the Provider plan', async () => {
  await renderSignedInApp({ tab: ROUTES.SETTINGS });

  await pressButton(/Set up a team/);

  expect(await screen.findByText('Teams need the Provider plan')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Provider name')).toBeNull();
});

it('opens Plans at the Provider plan', async () => {
  await renderForm(buildUser());

  await pressButton('See plans');

  expect(await screen.findByText('Run your team with Provider')).toBeOnTheScreen();
});

it.each([
  ['51 824', /^11 digits/],
  ['51 824 753 556', 'These digits make a valid ABN.'],
  ['51 824 753 557', 'This is not a valid ABN. Check each digit.'],
  ['51 824 753 5560', /^An ABN has 11 digits/],
])('checks the ABN "%s" as it is typed', async (abn, message) => {
  await renderForm();

  await fillField(ABN_LABEL, abn);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('creates the provider from cleaned details and shows the Team tab', async () => {
  const { server } = await renderForm();
  server.stubRoute('POST /provider', () => {
    setServerUser(server, buildAdmin());
    return respondWith(PROVIDER);
  });

  await fillField('Provider name', ' Banksia Supports ');
  await fillField(ABN_LABEL, '51-824 753 556');
  await pressButton('Create team');

  expect(await screen.findByRole('tab', { name: 'Team' })).toBeOnTheScreen();
  expect(server.listRequests('POST /provider')[0].body).toEqual({
    name: PROVIDER.name,
    abn: PROVIDER.abn,
  });
});

it('clears the ABN of an existing provider', async () => {
  const { server } = await renderForm(buildAdmin());
  server.stubRoute('PUT /provider', respondWith(PROVIDER));

  await fillField(ABN_LABEL, '');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.listRequests('PUT /provider')).toMatchObject([
      { body: { name: PROVIDER.name, abn: null } },
    ]),
  );
});
