import { act, screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { omitSyncState } from '@/services/storage/syncState';
import { buildEndedSession, buildPhoto, buildSession, computeSha256 } from '@test/factories';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { respondWithError } from '@test/fakes/fakeResponses';
import { pressButton, renderSignedInApp } from '@test/renderApp';
import {
  buildRemoteSession,
  buildSharedClient,
  buildViewer,
  createViewerServer,
} from '@test/sharing';

const viewer = buildViewer();
const fileBytes = createJpegBytes();
const photos = [buildPhoto({ storageKey: computeSha256(fileBytes) })];

async function renderDetail(session) {
  const shared = { clients: [buildSharedClient()], sessions: [session], fileBytes };
  const services = await renderSignedInApp({
    user: viewer,
    server: createViewerServer(shared),
    route: { name: ROUTES.REMOTE_SESSION, params: { sessionId: session.id, scope: 'shared' } },
  });
  return { ...services, shared };
}

it('verifies a finalised session and offers no change to it', async () => {
  await renderDetail(buildRemoteSession());

  await screen.findByText('Verified');

  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Back', 'Export PDF']);
});

it.each([{ notes: 'Changed in the database' }, { status: 'ended' }])(
  'shows Mismatch after the change %j',
  async (changes) => {
    await renderDetail({ ...buildRemoteSession(), ...changes });

    expect(await screen.findByText('Mismatch')).toBeOnTheScreen();
  },
);

it.each([
  ['In progress', buildSession()],
  ['Not finalised yet', buildEndedSession()],
  ['This session was discarded', buildSession({ status: 'discarded' })],
])('shows "%s" without Export', async (expectedText, session) => {
  await renderDetail(omitSyncState(session));

  await screen.findByText(expectedText);

  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

it('says that an open session was discarded, not that sharing has ended', async () => {
  const { server, sockets } = await renderDetail(omitSyncState(buildEndedSession()));
  await screen.findByText('Not finalised yet');
  server.stubRoute('GET /sessions/:id', respondWithError(403, 'forbidden', { isDiscarded: true }));

  await act(async () => sockets.at(-1).emitMessage({ type: 'changed', topic: 'sessions' }));

  expect(await screen.findByText('This session was discarded')).toBeOnTheScreen();
});

it("exports on the Free plan without adding to the account's own files", async () => {
  const { sharing, fileStore } = await renderDetail(buildRemoteSession({ photos }));

  await pressButton('Export PDF');

  await waitFor(() => expect(sharing.shareBytes).toHaveBeenCalled(), { timeout: 20_000 });
  expect(fileStore.getAccountFiles(viewer.id).size).toBe(0);
});

it('removes the session and its photo when the share is revoked', async () => {
  const { shared, sockets, fileStore } = await renderDetail(buildRemoteSession({ photos }));
  await waitFor(() => expect(fileStore.getRemoteFiles().size).toBe(1));
  shared.clients = [];

  await act(async () => sockets.at(-1).emitMessage({ type: 'changed', topic: 'access' }));

  await screen.findByText('No longer shared with you');
  expect(fileStore.getRemoteFiles().size).toBe(0);
});
