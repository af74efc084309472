import { createKeyedIndex } from './keyedIndex';

import { listStorageKeys } from '@/domain/sessionFiles';

/**
 * The ids of the sessions that have ever referenced each file. An entry is stored before its
 * session and is never removed, so a kill can leave an extra id and never a missing one.
 */
export function createFileIndex(storage, records) {
  const files = createKeyedIndex(storage, 'index/file/', []);

  async function addSessions(sessions) {
    const references = sessions.flatMap((session) =>
      listStorageKeys(session).map((storageKey) => ({ storageKey, id: session.id })),
    );
    await files.loadKeys(references.map(({ storageKey }) => storageKey));
    for (const { storageKey, id } of references) {
      const sessionIds = files.getValue(storageKey);
      if (!sessionIds.includes(id)) files.setValue(storageKey, [...sessionIds, id]);
    }
  }

  /** Those of `storageKeys` that no stored session references. */
  async function listUnreferencedKeys(storageKeys) {
    await files.loadKeys(storageKeys);
    const sessions = await records.readSessions(storageKeys.flatMap(files.getValue));
    const referencedKeys = new Set(sessions.filter(Boolean).flatMap(listStorageKeys));
    return storageKeys.filter((storageKey) => !referencedKeys.has(storageKey));
  }

  return { addSessions, listUnreferencedKeys, flush: files.flush };
}
