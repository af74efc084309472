import { Directory, File, Paths } from 'expo-file-system';

import { crypto } from './crypto';
import { downloadToFile, uploadFromFile } from './fileTransfer';
import { createPlatformError } from './platformError';
import {
  createStagingFile,
  remoteDirectory,
  removeIfExists,
  removeRemoteFiles,
} from './temporaryFiles';

const HEADER_BYTE_COUNT = 1024;
const STORAGE_KEY_PATTERN = /^[0-9a-f]{64}$/;

/**
 * Opens the files in `directory`, each named by its SHA-256. Callers keep only that storage key, never
 * a URI: an iOS update changes the path of the app's container.
 */
function openDirectory(directory) {
  function getFile(storageKey) {
    // Keys also arrive in other people's records, and must not select another path.
    if (!STORAGE_KEY_PATTERN.test(storageKey)) {
      throw new Error(`storageKey must be 64 hexadecimal digits, but is "${storageKey}".`);
    }
    return new File(directory, storageKey);
  }

  async function commitStagingFile(stagingFile, storageKey) {
    directory.create({ intermediates: true, idempotent: true });
    await stagingFile.move(getFile(storageKey), { overwrite: true });
  }

  /** Moves the file, so `temporaryUri` is invalid afterwards. */
  async function importFile(temporaryUri) {
    try {
      const stagingFile = createStagingFile();
      await new File(temporaryUri).move(stagingFile);
      const bytes = await stagingFile.bytes();
      const storageKey = await crypto.hashBytes(bytes);
      await commitStagingFile(stagingFile, storageKey);
      const headerBytes = bytes.slice(0, HEADER_BYTE_COUNT);
      return { storageKey, sizeBytes: bytes.length, headerBytes };
    } catch (cause) {
      throw createPlatformError('storage_failed', 'The file could not be imported.', { cause });
    }
  }

  async function uploadFile(storageKey, request) {
    const file = getFile(storageKey);
    if (!file.exists) {
      throw createPlatformError('file_missing', `File ${storageKey} is not on this device.`);
    }
    return uploadFromFile(file, request);
  }

  /** Keeps the download only when it is complete and its hash is `storageKey`. */
  async function downloadFile(storageKey, request) {
    const stagingFile = createStagingFile();
    try {
      await downloadToFile(stagingFile, request);
      if ((await crypto.hashBytes(await stagingFile.bytes())) !== storageKey) {
        throw createPlatformError('hash_mismatch', `The download is not file ${storageKey}.`);
      }
    } catch (error) {
      removeIfExists(stagingFile);
      throw error;
    }
    await commitStagingFile(stagingFile, storageKey);
  }

  return {
    importFile,
    uploadFile,
    downloadFile,
    hasFile: async (storageKey) => getFile(storageKey).exists,
    getUri: async (storageKey) => getFile(storageKey).uri,
    readBytes: async (storageKey) => getFile(storageKey).bytes(),
    hashFile: async (storageKey) => crypto.hashBytes(await getFile(storageKey).bytes()),
    removeFile: async (storageKey) => removeIfExists(getFile(storageKey)),
    removeAllFiles: async () => removeIfExists(directory),
  };
}

function forAccount(userId) {
  return openDirectory(new Directory(Paths.document, 'files', userId));
}

function forRemoteSessions() {
  return { ...openDirectory(remoteDirectory), removeAllFiles: async () => removeRemoteFiles() };
}

async function measureFile(temporaryUri) {
  return new File(temporaryUri).size;
}

export const fileStore = { forAccount, forRemoteSessions, measureFile };
