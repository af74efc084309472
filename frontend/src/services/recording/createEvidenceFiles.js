import { createLock } from '../storage/createLock';
import { runStorageOperation } from '../storage/jsonStorage';

/** Imports and removes evidence files. Equal bytes share one file, so records can share it too. */
export function createEvidenceFiles({ files, sessionStore }) {
  const runExclusive = createLock();
  // The latest removal that may still delete each storage key.
  const pendingRemovals = new Map();

  function retainFile(storageKey) {
    pendingRemovals.delete(storageKey);
  }

  function importFile(temporaryUri) {
    return runExclusive(async () => {
      const file = await runStorageOperation(() => files.importFile(temporaryUri));
      retainFile(file.storageKey);
      return file;
    });
  }

  async function removeUnreferencedFiles(storageKeys) {
    const removal = Symbol('removal');
    storageKeys.forEach((storageKey) => pendingRemovals.set(storageKey, removal));

    const unreferencedKeys = await sessionStore.listUnreferencedKeys(storageKeys);

    await runExclusive(async () => {
      for (const storageKey of unreferencedKeys) {
        if (pendingRemovals.get(storageKey) === removal) await files.removeFile(storageKey);
      }
    });
  }

  /** Deletes the files that no session references. A failure only leaves unused bytes. */
  function releaseFiles(storageKeys) {
    if (storageKeys.length > 0) removeUnreferencedFiles(storageKeys).catch(() => {});
  }

  return { importFile, retainFile, releaseFiles };
}
