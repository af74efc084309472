import { act, screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildClient, buildUser, CLIENT_ID } from '@test/factories';
import { NO_CONTENT, respondWithError, respondWithList } from '@test/fakes/fakeResponses';
import { createFakeServer } from '@test/fakes/fakeServer';
import { fillField, pressButton, pressByRole, renderSignedInApp } from '@test/renderApp';
import { buildShare } from '@test/sharing';
import { buildAdmin, buildMember, buildProviderClient } from '@test/teams';

const INVITE_ROUTE = 'POST /clients/:id/shares';

function createSharesServer(initialShares) {
  const server = createFakeServer();
  let shares = initialShares;
  server.stubRoute('GET /clients/:id/shares', ({ params }) =>
    server.database.clients.has(params.id)
      ? respondWithList(shares)
      : respondWithError(404, 'not_found'),
  );
  server.stubRoute(INVITE_ROUTE, ({ body }) => {
    shares = [buildShare({ ...body, status: 'pending' })];
    return { body: shares[0] };
  });
  server.stubRoute('DELETE /clients/:id/shares/:shareId', () => {
    shares = [{ ...shares[0], status: 'revoked' }];
    return NO_CONTENT;
  });
  return server;
}

function renderSharing({ shares = [], routeName = ROUTES.SHARING, ...options } = {}) {
  return renderSignedInApp({
    route: { name: routeName, params: { clientId: CLIENT_ID } },
    clients: [buildClient()],
    server: createSharesServer(shares),
    ...options,
  });
}

async function submitInvitation(email) {
  await pressButton('Invite someone');
  await fillField('Their email', email);
  await pressButton('Send invitation');
}

describe('inviting', () => {
  it('shows the cleaned address and asks whether the client agreed, before sending', async () => {
    const { server } = await renderSharing();

    await submitInvitation(' Amira@Example.com ');

    await screen.findByText(/^Has .+ agreed\?$/);
    expect(screen.getByText(/amira@example\.com/)).toBeOnTheScreen();
    expect(server.listRequests(INVITE_ROUTE)).toEqual([]);
  });

  it('lists the invitation as pending with the chosen role', async () => {
    await renderSharing();
    await pressButton('Invite someone');
    await fillField('Their email', 'amira@example.com');
    await pressByRole('radio', /Coordinator/);

    await pressButton('Send invitation');
    await pressButton('Yes, invite');

    await screen.findByText('Pending');
    expect(screen.getByText('Coordinator')).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const { server } = await renderSharing();
    await submitInvitation('amira@example.com');

    await pressButton('Cancel');

    expect(server.listRequests(INVITE_ROUTE)).toEqual([]);
  });

  it.each([
    ['amira@example', /^Enter an email address/],
    ['Priya@example.com', /^This is your own address/],
  ])('refuses %s', async (email, expectedMessage) => {
    await renderSharing();

    await submitInvitation(email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the address and names the cause when the server refuses', async () => {
    const { server } = await renderSharing();
    server.stubRoute(INVITE_ROUTE, respondWithError(409, 'share_limit_reached'));

    await submitInvitation('amira@example.com');
    await pressButton('Yes, invite');

    await screen.findByText(/up to 20 people/);
    expect(screen.getByLabelText('Their email')).toHaveDisplayValue('amira@example.com');
  });

  it('invites a revoked viewer again after the same confirmation', async () => {
    await renderSharing({ shares: [buildShare({ status: 'revoked' })] });

    await pressButton(/^Invite again/);
    await pressButton('Yes, invite');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('opens Plans instead on the Free plan', async () => {
    await renderSharing({ user: buildUser({ plan: 'free' }) });

    await pressButton(/^Invite someone/);

    expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });
});

it.each([
  ['active', 'pro', /^Revoke access/, 'Yes, revoke'],
  ['active', 'free', /^Revoke access/, 'Yes, revoke'],
  ['pending', 'pro', /^Cancel invitation/, 'Yes, cancel it'],
])('revokes a share that is %s on the %s plan', async (status, plan, action, confirmation) => {
  await renderSharing({ shares: [buildShare({ status })], user: buildUser({ plan }) });

  await pressButton(action);
  await pressButton(confirmation);

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

it('says that a revocation failed while offline', async () => {
  const { network } = await renderSharing({ shares: [buildShare()] });
  await pressButton(/^Revoke access/);
  await act(async () => network.setOnline(false));

  await pressButton('Yes, revoke');

  expect(await screen.findByText(/^Can't reach VisitSeal/)).toBeOnTheScreen();
});

it('loads by itself once the connection returns', async () => {
  const { network } = await renderSharing({ isOnline: false });
  await screen.findByText(/^Can't reach VisitSeal/);

  await act(async () => network.setOnline(true));

  expect(await screen.findByText('Not shared with anyone')).toBeOnTheScreen();
});

it('syncs a new client before it reads the shares', async () => {
  await renderSharing({ clients: [buildClient({ syncState: 'local' })] });

  expect(await screen.findByText('Not shared with anyone')).toBeOnTheScreen();
});

it.each([
  ['the admin', buildAdmin(), 1],
  ['no worker', buildMember(), 0],
])("offers %s the sharing of a provider's client", async (_, user, expectedCount) => {
  const client = buildProviderClient();

  await renderSharing({ routeName: ROUTES.CLIENT_DETAIL, user, clients: [client] });

  await screen.findByRole('heading', { name: client.name });
  expect(screen.queryAllByRole('button', { name: /^Sharing/ })).toHaveLength(expectedCount);
});
