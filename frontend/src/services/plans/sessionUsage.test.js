import { buildClient, buildEndedSession, buildUser, CLIENT_ID } from '@test/factories';
import { createSignedInAccount } from '@test/fakes/createSignedInServices';

function openAccount(user, sessions = []) {
  return createSignedInAccount({ user: buildUser(user), clients: [buildClient()], sessions });
}

function startSession({ recorder }) {
  return recorder.startSession({ clientId: CLIENT_ID, serviceType: 'Personal care' });
}

function buildSessions(length) {
  return Array.from({ length }, (_, index) => buildEndedSession({ id: `session-${index}` }));
}

it.each([
  ['only the server has counted', { plan: 'free', sessionCount: 10 }, 0],
  ['only the device holds', { plan: 'free', sessionCount: 0 }, 10],
  ['a lapsed plan recorded', { plan: 'pro', planEndsAt: '2020-01-01T00:00:00.000Z' }, 10],
])('refuses a start after 10 sessions that %s', async (_, user, storedCount) => {
  const account = await openAccount(user, buildSessions(storedCount));

  await expect(startSession(account)).rejects.toMatchObject({ code: 'plan_limit' });
  expect(await account.sessionStore.getSessionCount()).toBe(storedCount);
});

it.each([
  ['free', 9],
  ['pro', 10],
])('starts a session on %s after %i', async (plan, sessionCount) => {
  const account = await openAccount({ plan, sessionCount });

  await expect(startSession(account)).resolves.toMatchObject({ status: 'active' });
});

it('does not count a discarded session that the server still counts', async () => {
  const sessions = buildSessions(10);
  const account = await openAccount({ plan: 'free', sessionCount: 10 }, sessions);

  await account.recorder.discardSession(sessions[0].id);

  await expect(startSession(account)).resolves.toMatchObject({ status: 'active' });
});
