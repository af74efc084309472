import { createAccountFiles } from '../files/accountFiles';

/** The files of sessions that others recorded. `fileStore` is a cache of its own. */
export function createRemoteFiles({ fileStore, api }) {
  const files = createAccountFiles({ fileStore, api });
  let purgeCount = 0;

  async function ensureFile(sessionId, storageKey) {
    const initialPurgeCount = purgeCount;
    const uri = await files.ensureFile(sessionId, storageKey);
    if (purgeCount === initialPurgeCount) return uri;
    // The download began before access changed, so the server has to allow it again.
    await fileStore.removeFile(storageKey);
    return ensureFile(sessionId, storageKey);
  }

  function purgeFiles() {
    purgeCount += 1;
    return fileStore.removeAllFiles();
  }

  return { hasFile: files.hasFile, readBytes: files.readBytes, ensureFile, purgeFiles };
}
