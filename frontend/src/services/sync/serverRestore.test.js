import {
  appendAmendment,
  attestSession,
  buildEndedSession,
  buildFinalisedSession,
  buildPhoto,
  CLIENT_ID,
  computeSha256,
  USER_ID,
} from '@test/factories';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { createDevice } from '@test/syncScenarios';

describe('a server restored from an empty backup', () => {
  async function restoreBackupAndSync(options) {
    const { syncEngine, server } = await createDevice(options);
    await syncEngine.syncNow();
    const { database } = server;
    [database.clients, database.sessions, database.files].forEach((table) => table.clear());
    database.epoch = 'restored';
    await syncEngine.syncNow();
    return { database, server, syncEngine };
  }

  it('gets a session back with its file and amendment', async () => {
    const bytes = createJpegBytes();
    const photos = [buildPhoto({ storageKey: computeSha256(bytes) })];
    const session = appendAmendment(buildFinalisedSession({ photos }));

    const { database, syncEngine } = await restoreBackupAndSync({
      sessions: [session],
      files: [bytes],
    });

    expect(database.sessions.get(session.id).amendments).toEqual(session.amendments);
    expect([database.files.size, syncEngine.getStatus().unsyncedCount]).toEqual([1, 0]);
  });

  it('is shown the attestation that exempts a session from the plan limits', async () => {
    const session = attestSession(buildFinalisedSession());

    const { server } = await restoreBackupAndSync({ sessions: [session] });

    const { body } = server.listRequests('PUT /sessions/:id').at(-1);
    expect(body.previousAttestation).toEqual(session.attestation);
  });

  it('gets back a client without sessions', async () => {
    const { database } = await restoreBackupAndSync();

    expect(database.clients.get(CLIENT_ID)).toMatchObject({ ownerId: USER_ID });
  });

  it('gets back more sessions than one batch holds', async () => {
    const sessions = Array.from({ length: 201 }, () => buildEndedSession({ syncState: 'synced' }));

    const { database } = await restoreBackupAndSync({ sessions });

    expect(database.sessions.size).toBe(sessions.length);
  });
});
