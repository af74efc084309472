import { buildRefusal, expect, test } from './fixtures';

import { buildEndedSession } from '@test/factories';

async function putSessions(account, sessionCount) {
  const sessions = Array.from({ length: sessionCount }, () => buildEndedSession(account.ids));
  for (const session of sessions) await account.putSession(session);
  return sessions;
}

function listIds(sessions) {
  return sessions.map(({ id }) => id);
}

test('a new account gets an empty page with a cursor', async ({ account }) => {
  expect(await account.pullSessions()).toEqual({
    items: [],
    nextCursor: expect.any(String),
    hasMore: false,
    epoch: expect.any(String),
  });
});

test('pages follow the order of upload', async ({ account }) => {
  const sessions = await putSessions(account, 3);

  const firstPage = await account.pullSessions({ limit: 2 });
  const lastPage = await account.pullSessions({ limit: 2, since: firstPage.nextCursor });

  expect(listIds([...firstPage.items, ...lastPage.items])).toEqual(listIds(sessions));
  expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
});

test('a cursor returns only what changed after it', async ({ account }) => {
  const [editedSession] = await putSessions(account, 2);
  const { nextCursor } = await account.pullSessions();
  await account.putSession({ ...editedSession, revision: 2 });

  const { items } = await account.pullSessions({ since: nextCursor });

  expect(items).toMatchObject([{ id: editedSession.id, revision: 2 }]);
});

test('a replayed upload is not a change', async ({ account }) => {
  const [session] = await putSessions(account, 1);
  const { nextCursor } = await account.pullSessions();
  await account.putSession(session);

  expect(await account.pullSessions({ since: nextCursor })).toMatchObject({
    items: [],
    nextCursor,
  });
});

test("another account's sessions are left out", async ({ account, otherAccount }) => {
  await putSessions(otherAccount, 1);

  expect((await account.pullSessions()).items).toEqual([]);
});

test('a limit over 1,000 is refused', async ({ account }) => {
  const response = await account.api.get('/sessions', { params: { limit: 1001 } });

  expect(response).toMatchObject(buildRefusal(422, 'invalid_request'));
});
