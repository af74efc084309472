import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildClient, buildFinalisedSession, buildUser } from '@test/factories';
import { pressButton, pressByRole, renderApp, renderSignedInApp } from '@test/renderApp';

function renderSettings(options) {
  return renderSignedInApp({ tab: ROUTES.SETTINGS, ...options });
}

it('changes the terminology with the sector', async () => {
  await renderSettings({ user: buildUser({ sector: 'ndis' }) });

  await pressByRole('radio', /^Aged care/);

  expect(await screen.findByRole('tab', { name: 'Clients' })).toBeOnTheScreen();
});

it('applies the chosen theme to native controls', async () => {
  const { appearance } = await renderSettings();

  await pressByRole('radio', 'Dark');

  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect(appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('keeps the chosen theme after a restart', async () => {
  const services = await renderSettings();
  await pressByRole('radio', 'Dark');
  screen.unmount();

  await renderApp(services, { tab: ROUTES.SETTINGS });

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('warns before signing out with unsynced work', async () => {
  const sessions = [buildFinalisedSession({ syncState: 'local' })];
  await renderSettings({ clients: [buildClient()], sessions, isOnline: false });

  await pressButton('Sign out');

  expect(await screen.findByText(/1 record is only on this phone/)).toBeOnTheScreen();
});

it('returns to sign-in after signing out', async () => {
  await renderSettings();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
});
