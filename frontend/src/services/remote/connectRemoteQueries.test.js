import { QueryObserver } from '@tanstack/react-query';

import { createAccountQueryClient } from '../account/accountQueries';
import { createAppError } from '../errors';
import { QUERY_KEYS } from '../queryKeys';

import { connectRemoteQueries } from './connectRemoteQueries';

import { computeSha256 } from '@test/factories';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { createSignedInAccount } from '@test/fakes/createSignedInServices';
import { buildRemoteSession, buildSharedClient, createViewerServer } from '@test/sharing';
import { createDeferred } from '@test/timing';

const session = buildRemoteSession();
const fileBytes = createJpegBytes();
const storageKey = computeSha256(fileBytes);
const CACHED_KEY = [...QUERY_KEYS.remote, 'cached'];

const settleRequests = () => jest.advanceTimersByTimeAsync(100);
const rejectAsForbidden = () => Promise.reject(createAppError('forbidden', 'HTTP 403'));

/** A viewer that holds one cached query and one file of a shared client. */
async function connectViewer() {
  const shared = { clients: [buildSharedClient()], sessions: [session], fileBytes };
  const account = await createSignedInAccount({ server: createViewerServer(shared) });
  const { services, authStore } = account;
  const queryClient = createAccountQueryClient();
  const { identity } = authStore.getState();
  const disconnect = connectRemoteQueries(queryClient, { account, identity, services });
  await account.shareMonitor.loadSharedClients();
  await account.remoteFiles.ensureFile(session.id, storageKey);
  queryClient.setQueryData(CACHED_KEY, session);

  async function observeQuery(queryFn) {
    const observer = new QueryObserver(queryClient, { queryKey: QUERY_KEYS.remote, queryFn });
    observer.subscribe(() => {});
    await settleRequests();
    return observer;
  }

  async function notifyChange(topic) {
    services.sockets.at(-1).emitMessage({ type: 'changed', topic });
    await settleRequests();
  }

  function getHeldData() {
    const fileCount = services.fileStore.getRemoteFiles().size;
    return { hasQueryData: Boolean(queryClient.getQueryData(CACHED_KEY)), fileCount };
  }

  return { ...account, shared, disconnect, observeQuery, notifyChange, getHeldData };
}

const NO_DATA = { hasQueryData: false, fileCount: 0 };

beforeEach(() => jest.useFakeTimers());

it("keeps a remote file out of the account's own files", async () => {
  const { files } = await connectViewer();

  expect(await files.hasFile(storageKey)).toBe(false);
});

it('removes every remote query and file after a 403', async () => {
  const { observeQuery, getHeldData } = await connectViewer();

  await observeQuery(rejectAsForbidden);

  expect(getHeldData()).toEqual(NO_DATA);
});

it('drops the data of a query whose refetch gets a 403, and sends no further request', async () => {
  const { observeQuery, notifyChange } = await connectViewer();
  const queryFn = jest.fn(rejectAsForbidden).mockResolvedValueOnce(session);
  const observer = await observeQuery(queryFn);

  await notifyChange('sessions');

  expect(observer.getCurrentResult().data).toBeUndefined();
  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('does not refetch a refused query on later changes', async () => {
  const { observeQuery, notifyChange } = await connectViewer();
  const queryFn = jest.fn(rejectAsForbidden);
  await observeQuery(queryFn);

  await notifyChange('sessions');

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('removes everything when a share ends while no screen shows it', async () => {
  const { shared, notifyChange, getHeldData } = await connectViewer();
  shared.clients = [];

  await notifyChange('access');

  expect(getHeldData()).toEqual(NO_DATA);
});

it('notices an ended share on returning to the foreground, without a socket', async () => {
  const { shared, services, getHeldData } = await connectViewer();
  services.appState.setForeground(false);
  shared.clients = [];

  services.appState.setForeground(true);
  await settleRequests();

  expect(getHeldData()).toEqual(NO_DATA);
});

it('keeps everything after an access change that ends no share', async () => {
  const { notifyChange, getHeldData } = await connectViewer();

  await notifyChange('access');

  expect(getHeldData()).toEqual({ hasQueryData: true, fileCount: 1 });
});

it('removes everything at sign-out', async () => {
  const { authStore, getHeldData } = await connectViewer();

  await authStore.signOut();
  await settleRequests();

  expect(getHeldData()).toEqual(NO_DATA);
});

it('discards a download that completes after access has ended', async () => {
  const { services, remoteFiles, shared, getHeldData } = await connectViewer();
  await remoteFiles.purgeFiles();
  const response = createDeferred();
  const route = 'GET /sessions/:id/files/:storageKey';
  const removeStub = services.server.stubRoute(route, () => response.promise);
  const download = remoteFiles.ensureFile(session.id, storageKey).catch(({ code }) => code);
  await settleRequests();

  removeStub();
  shared.clients = [];
  await remoteFiles.purgeFiles();
  response.resolve({ body: fileBytes });

  expect(await download).toBe('forbidden');
  expect(getHeldData().fileCount).toBe(0);
});

it('refetches once for the changes that arrive during a request', async () => {
  const { observeQuery, notifyChange } = await connectViewer();
  const response = createDeferred();
  const queryFn = jest.fn(async () => 'new').mockReturnValueOnce(response.promise);
  const observer = await observeQuery(queryFn);

  await notifyChange('sessions');
  await notifyChange('sessions');
  response.resolve('old');
  await settleRequests();

  expect(observer.getCurrentResult().data).toBe('new');
  expect(queryFn).toHaveBeenCalledTimes(2);
});
