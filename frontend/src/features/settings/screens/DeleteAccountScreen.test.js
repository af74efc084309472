import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildClient, buildFinalisedSession, buildUser, USER_ID } from '@test/factories';
import { createSignedInServices } from '@test/fakes/createSignedInServices';
import { PURGE_AT, purgeAccount, scheduleDeletion } from '@test/fakes/fakeAccountRoutes';
import { respondWithError } from '@test/fakes/fakeResponses';
import { pressButton, renderApp, renderSignedInApp } from '@test/renderApp';

const UNSYNCED_WORK = {
  clients: [buildClient()],
  sessions: [buildFinalisedSession({ syncState: 'local' })],
};

function renderDeleteAccount(options) {
  return renderSignedInApp({ route: { name: ROUTES.DELETE_ACCOUNT }, ...options });
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Yes, delete it');
}

describe('the confirmation', () => {
  it.each([
    ['the 30 days', /Gone for good within 30 days/],
    ['the duty to keep records', /up to 7 years/],
    ['what a team keeps', /recorded for a team/],
    ['the subscription', /App Store/],
  ])('names %s', async (_, expectedText) => {
    await renderDeleteAccount();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers the archive', async () => {
    await renderDeleteAccount();

    await pressButton(/^Download my data/);

    expect(await screen.findByRole('heading', { name: 'Download my data' })).toBeOnTheScreen();
  });

  it('warns about unsynced work', async () => {
    await renderDeleteAccount({ ...UNSYNCED_WORK, isOnline: false });

    expect(await screen.findByText(/^Unsynced work is not in your download/)).toBeOnTheScreen();
  });

  it('tells an admin that the provider goes too', async () => {
    const provider = { id: 'provider-id', name: 'Banksia Supports', isAdmin: true };
    await renderDeleteAccount({ user: buildUser({ provider }), isOnline: false });

    expect(screen.getByText('Banksia Supports and all its records')).toBeOnTheScreen();
  });

  it('is unavailable offline', async () => {
    await renderDeleteAccount({ isOnline: false });

    await screen.findByText(/^Connect to the internet/);
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('sends nothing when the user backs out', async () => {
    const { server } = await renderDeleteAccount();

    await pressButton('Delete my account');
    await pressButton('Keep my account');

    expect(server.listRequests('POST /me/deletion')).toEqual([]);
  });

  it('shows a failed request and stays signed in', async () => {
    const { server } = await renderDeleteAccount();
    server.stubRoute('POST /me/deletion', respondWithError(500, 'internal_error'));

    await confirmDeletion();

    expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
  });

  it('gives the date of the purge', async () => {
    await renderDeleteAccount();

    await confirmDeletion();

    expect(await screen.findByText(/will be deleted on 2\d Jan 2027/)).toBeOnTheScreen();
  });

  it('ends at sign-in', async () => {
    await renderDeleteAccount();
    await confirmDeletion();

    await pressButton('Done');

    expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
  });
});

describe('a sign-in before the purge', () => {
  const user = buildUser({ purgeAt: PURGE_AT });

  it('cancels the deletion on request', async () => {
    await renderSignedInApp({ user });

    await pressButton('Keep my account');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('says when it is too late to cancel', async () => {
    const { server } = await renderSignedInApp({ user });
    server.stubRoute('DELETE /me/deletion', respondWithError(409, 'deletion_started'));

    await pressButton('Keep my account');

    expect(await screen.findByText(/too late to cancel/)).toBeOnTheScreen();
  });
});

describe('another phone of the account', () => {
  async function renderAfter(deleteOnServer, options) {
    const services = await createSignedInServices(options);
    deleteOnServer(services.server.database, USER_ID);
    return renderApp(services);
  }

  it('asks before it erases synced records', async () => {
    await renderAfter(scheduleDeletion, { clients: [buildClient()] });

    expect(await screen.findByText(/still has a copy of your records/)).toBeOnTheScreen();
  });

  it('keeps unsynced work after the purge, to export it', async () => {
    await renderAfter(purgeAccount, UNSYNCED_WORK);

    await pressButton('Not now');

    expect(await screen.findByRole('tab', { name: 'History' })).toBeOnTheScreen();
  });

  it('names the unsynced work before it erases anything', async () => {
    const { keyValueStore } = await renderAfter(purgeAccount, UNSYNCED_WORK);

    await pressButton('Erase from this phone');

    expect(await screen.findByText(/1 record has not synced/)).toBeOnTheScreen();
    expect([...keyValueStore.values].join()).toContain(UNSYNCED_WORK.sessions[0].id);
  });

  it('erases unsynced work after the purge on request', async () => {
    const { keyValueStore } = await renderAfter(purgeAccount, UNSYNCED_WORK);

    await pressButton('Erase from this phone');
    await pressButton('Yes, erase');

    await screen.findByText('Sign in or sign up');
    expect([...keyValueStore.values].join()).not.toContain(USER_ID);
  });
});
