import { screen } from '@testing-library/react-native';

import { buildUser } from '@test/factories';
import { pressButton, renderSignedInApp } from '@test/renderApp';
import { buildAdmin } from '@test/teams';

it('leads from Home to the provider form on the Provider plan', async () => {
  await renderSignedInApp({ user: buildUser({ plan: 'provider' }) });

  await pressButton('Set up your team');

  expect(await screen.findByLabelText('Provider name')).toBeOnTheScreen();
});

it.each([
  ['on the Pro plan', buildUser()],
  ['once the provider exists', buildAdmin()],
])('is hidden %s', async (_, user) => {
  await renderSignedInApp({ user });

  await screen.findByRole('button', { name: 'Add Client' });

  expect(screen.queryByRole('button', { name: 'Set up your team' })).toBeNull();
});
