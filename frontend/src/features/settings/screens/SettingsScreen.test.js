import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildClient, buildFinalisedSession, buildUser } from '@test/factories';
import { issueToken } from '@test/fakes/fakeAccountRoutes';
import { pressButton, pressByRole, renderApp, renderSignedInApp } from '@test/renderApp';

function renderSettings(options) {
  return renderSignedInApp({ tab: ROUTES.SETTINGS, ...options });
}

it('changes the terminology with the sector', async () => {
  await renderSettings({ user: buildUser({ sector: 'ndis' }) });

  await pressButton(/^Sector/);
  await pressByRole('radio', /^Aged care/);
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Clients' })).toBeOnTheScreen();
});

it('applies the chosen theme to native controls', async () => {
  const { appearance } = await renderSettings();

  await pressButton(/^Theme/);
  await pressByRole('radio', 'Dark');

  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect(appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('keeps the chosen theme after a restart', async () => {
  const services = await renderSignedInApp({ route: { name: ROUTES.THEME } });
  await pressByRole('radio', 'Dark');
  screen.unmount();

  await renderApp(services, { tab: ROUTES.SETTINGS });

  expect(screen.getByRole('button', { name: 'Dark' })).toBeOnTheScreen();
});

it('shows the version', async () => {
  await renderSettings({ appVersion: '2.3.4' });

  expect(screen.getByText('VisitSeal 2.3.4')).toBeOnTheScreen();
});

it.each(['Stored in Australia', 'Never sold', 'Maps', 'Crash reports'])(
  'explains "%s" under Privacy',
  async (topic) => {
    await renderSettings();

    await pressButton(/^Privacy/);

    expect(await screen.findByText(topic)).toBeOnTheScreen();
  },
);

it('requests an archive of everything on the Free plan', async () => {
  const { server } = await renderSettings({ user: buildUser({ plan: 'free' }) });

  await pressButton(/^Download my data/);
  await pressButton(/archive/i);

  await screen.findByRole('button', { name: 'Cancel' });
  const [{ body }] = server.listRequests('PUT /exports/:id');
  expect(body).toEqual({ kind: 'archive' });
});

it('signs out only the other phones', async () => {
  const { server } = await renderSettings();
  const ownTokens = [...server.database.userIdByToken.keys()];
  issueToken(server.database, buildUser());

  await pressButton(/^Sign out other phones/);
  await pressButton('Yes, sign them out');

  await screen.findByText('Your other phones are signed out.');
  expect([...server.database.userIdByToken.keys()]).toEqual(ownTokens);
});

it('says when the other phones could not be signed out', async () => {
  await renderSettings({ isOnline: false });

  await pressButton(/^Sign out other phones/);
  await pressButton('Yes, sign them out');

  expect(await screen.findByText(/^Can't reach VisitSeal/)).toBeOnTheScreen();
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
