import { randomUUID } from 'node:crypto';

import { buildRefusal, expect, test } from './fixtures';

import { MAX_LENGTH } from '@/domain/limits';
import { MINUTE_MS } from '@/domain/time';
import { buildEndedSession, buildFinalisedSession, buildSession } from '@test/factories';

for (const buildCopy of [buildSession, buildEndedSession, buildFinalisedSession]) {
  test(`a session that is ${buildCopy().status} is echoed`, async ({ account }) => {
    const { syncState, ...session } = buildCopy({ ...account.ids, notes: 'Nguyễn 🙂 <b>' });

    const { data } = await account.putSession(session);

    const { attestation, ...echo } = data;
    expect(echo).toEqual(session);
  });
}

test('a finalised session is attested', async ({ account }) => {
  const session = buildFinalisedSession(account.ids);

  const { data } = await account.putSession(session);

  expect(data.attestation).toMatchObject({
    type: 'session',
    sessionId: session.id,
    workerId: session.workerId,
    contentHash: session.contentHash,
    amendmentHashes: [],
    flags: [],
    signature: expect.any(String),
  });
});

for (const [skewMinutes, expectedFlags] of [
  [4, []],
  [6, ['clock_skew']],
  [-6, ['clock_skew']],
]) {
  test(`a device clock off by ${skewMinutes} minutes gives the flags [${expectedFlags}]`, async ({
    account,
  }) => {
    const headers = {
      'X-Device-Time': new Date(Date.now() + skewMinutes * MINUTE_MS).toISOString(),
    };

    const { data } = await account.putSession(buildFinalisedSession(account.ids), headers);

    expect(data.attestation.flags).toEqual(expectedFlags);
  });
}

test('a replayed upload returns the same stored copy', async ({ account }) => {
  const session = buildFinalisedSession(account.ids);
  const { data } = await account.putSession(session);

  expect(await account.putSession(session)).toMatchObject({ status: 200, data });
});

test('a newer revision replaces the stored copy', async ({ account }) => {
  const session = buildSession(account.ids);
  await account.putSession(session);

  const { data } = await account.putSession({ ...session, notes: 'Newer', revision: 2 });

  expect(data.notes).toBe('Newer');
});

test('a stale revision returns the newer stored copy', async ({ account }) => {
  const session = buildSession(account.ids);
  await account.putSession({ ...session, notes: 'Newer', revision: 2 });

  expect(await account.putSession(session)).toMatchObject({
    status: 200,
    data: { notes: 'Newer' },
  });
});

test('a late upload of the active copy leaves the session finalised', async ({ account }) => {
  const session = buildFinalisedSession({ ...account.ids, revision: 2 });
  await account.putSession(session);

  const response = await account.putSession(buildSession({ ...account.ids, id: session.id }));

  expect(response).toMatchObject({ status: 200, data: { status: 'finalised' } });
});

test('different content for a finalised session is refused', async ({ account }) => {
  const session = buildFinalisedSession(account.ids);
  await account.putSession(session);
  const overrides = { ...account.ids, id: session.id, notes: 'Rewritten', revision: 2 };

  const response = await account.putSession(buildFinalisedSession(overrides));

  expect(response).toMatchObject(buildRefusal(409, 'session_locked'));
});

for (const [code, description, overrides] of [
  ['hash_mismatch', 'a wrong hash', { contentHash: '0'.repeat(64) }],
  ['score_mismatch', 'a wrong score', { proofScore: 100 }],
  ['unsupported_format', 'an unknown format version', { formatVersion: 2 }],
  ['invalid_request', 'notes over the limit', { notes: 'a'.repeat(MAX_LENGTH.notes + 1) }],
  ['invalid_request', 'an unknown status', { status: 'paused' }],
]) {
  test(`a finalised session with ${description} is refused`, async ({ account }) => {
    const response = await account.putSession(
      buildFinalisedSession({ ...account.ids, ...overrides }),
    );

    expect(response).toMatchObject(buildRefusal(422, code));
  });
}

test('a second active session is refused', async ({ account }) => {
  await account.putSession(buildSession(account.ids));

  const response = await account.putSession(buildSession(account.ids));

  expect(response).toMatchObject(buildRefusal(409, 'active_session_exists'));
});

test('an ended session is accepted while another is active', async ({ account }) => {
  await account.putSession(buildSession(account.ids));

  expect((await account.putSession(buildEndedSession(account.ids))).status).toBe(200);
});

test('an edit from another device is refused', async ({ account }) => {
  const session = buildSession(account.ids);
  await account.putSession(session);

  const response = await account.putSession({ ...session, deviceId: randomUUID(), revision: 2 });

  expect(response).toMatchObject(buildRefusal(409, 'wrong_device'));
});

test('a finalised upload overrides a discard from another device', async ({ account }) => {
  const session = buildSession(account.ids);
  await account.putSession(session);
  const discard = { ...session, status: 'discarded', deviceId: randomUUID(), revision: 2 };
  expect((await account.putSession(discard)).data.status).toBe('discarded');

  const { data } = await account.putSession(
    buildFinalisedSession({ ...account.ids, id: session.id, revision: 2 }),
  );

  expect(data.status).toBe('finalised');
});

test("the id of another account's session is refused", async ({ account, otherAccount }) => {
  const session = buildSession(otherAccount.ids);
  await otherAccount.putSession(session);

  const response = await account.putSession({ ...session, ...account.ids, revision: 2 });

  expect(response).toMatchObject(buildRefusal(403, 'forbidden'));
});
