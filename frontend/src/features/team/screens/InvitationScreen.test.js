import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildUser, USER_ID } from '@test/factories';
import { NO_CONTENT, respondWithError } from '@test/fakes/fakeResponses';
import { pressButton, renderSignedInApp } from '@test/renderApp';
import { buildMember, PROVIDER, setServerUser } from '@test/teams';

const ACCEPT_ROUTE = 'POST /invitations/invitation-1/accept';
const invitations = [
  {
    id: 'invitation-1',
    providerName: PROVIDER.name,
    invitedByName: 'Ruth Okafor',
    invitedByEmail: 'ruth@example.com',
  },
];

async function openInvitation({ user = buildUser({ invitations }), ...options } = {}) {
  const services = await renderSignedInApp({ user, ...options });
  await pressButton('Review invitation');
  return services;
}

/** Makes `route` leave the server with `user`, who has no invitation left. */
function stubOutcome(server, route, user, response = NO_CONTENT) {
  server.stubRoute(route, () => {
    setServerUser(server, { ...user, invitations: [] });
    return response;
  });
}

it.each([ROUTES.HOME, ROUTES.SETTINGS])(
  'says who invites and what the admin sees, from %s',
  async (tab) => {
    await openInvitation({ tab });

    expect(await screen.findByText(/ruth@example.com/)).toBeOnTheScreen();
    expect(screen.getByText(/locations, notes, photos, signatures and invoices/)).toBeOnTheScreen();
  },
);

it('shows the team in Settings after joining', async () => {
  const { server } = await openInvitation({ tab: ROUTES.SETTINGS });
  stubOutcome(server, ACCEPT_ROUTE, buildMember());

  await pressButton('Join team');

  expect(await screen.findByText('Your team')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review invitation' })).toBeNull();
});

it('makes a viewer who joins from Shared With Me a worker', async () => {
  const user = buildUser({ role: 'viewer', invitations });
  const { server } = await openInvitation({ user, tab: ROUTES.SHARED });
  stubOutcome(server, ACCEPT_ROUTE, buildMember({ role: 'viewer' }));

  await pressButton('Join team');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  await waitFor(() => expect(server.database.users.get(USER_ID).role).toBe('worker'), {
    timeout: 5000,
  });
});

it('removes a declined invitation from Home', async () => {
  const { server } = await openInvitation();
  stubOutcome(server, 'POST /invitations/invitation-1/decline', buildUser());

  await pressButton('Decline');
  await pressButton('Yes, decline');

  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryByRole('button', { name: 'Review invitation' })).toBeNull();
});

it('explains an invitation that was cancelled meanwhile', async () => {
  const { server } = await openInvitation();
  stubOutcome(server, ACCEPT_ROUTE, buildUser(), respondWithError(404, 'not_found'));

  await pressButton('Join team');

  expect(await screen.findByText('This invitation is no longer open')).toBeOnTheScreen();
});

it('says that joining needs a connection', async () => {
  await openInvitation({ isOnline: false });

  await pressButton('Join team');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

it('does not let a member join a second team', async () => {
  await openInvitation({ user: buildMember({ invitations }) });

  expect(await screen.findByRole('button', { name: 'Join team' })).toBeDisabled();
  expect(screen.getByText(/one team at a time/)).toBeOnTheScreen();
});
