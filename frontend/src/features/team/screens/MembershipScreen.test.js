import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildSession, buildUser } from '@test/factories';
import { NO_CONTENT } from '@test/fakes/fakeResponses';
import { pressButton, renderSignedInApp } from '@test/renderApp';
import { buildMember, buildProviderClient, setServerUser } from '@test/teams';

function renderMembership(options) {
  return renderSignedInApp({
    tab: ROUTES.CLIENTS,
    route: { name: ROUTES.MEMBERSHIP },
    user: buildMember(),
    clients: [buildProviderClient()],
    ...options,
  });
}

it('removes the provider’s clients after leaving', async () => {
  const { server } = await renderMembership();
  server.stubRoute('POST /provider/leave', () => {
    setServerUser(server, buildUser());
    return NO_CONTENT;
  });

  await pressButton('Leave team');
  await pressButton('Yes, leave');
  await pressButton('Done');

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

it('warns about unfinished work', async () => {
  await renderMembership({ sessions: [buildSession({ syncState: 'local' })], isOnline: false });

  expect(await screen.findByText(/^Finalise and sync your sessions/)).toBeOnTheScreen();
});
