import { clear, createStore, del, delMany, get, keys, set } from 'idb-keyval';

import { fetchBlob, readBlobBytes } from './blobs';
import { crypto } from './crypto';
import { downloadBlob, sendRequest } from './fileTransfer';

import { createPlatformError } from '@/platform/platformError';

const HEADER_BYTE_COUNT = 1024;

const accountDatabase = createStore('visitseal-files', 'files');
const remoteDatabase = createStore('visitseal-remote-files', 'files');

// The device removes these at launch too.
clear(remoteDatabase);

function openDirectory(database, directoryName) {
  const getPath = (storageKey) => `${directoryName}/${storageKey}`;

  async function readBlob(storageKey) {
    const blob = await get(getPath(storageKey), database);
    if (!blob) throw createPlatformError('file_missing', `File ${storageKey} is not stored.`);
    return blob;
  }

  const readBytes = async (storageKey) => readBlobBytes(await readBlob(storageKey));

  return {
    readBytes,
    hasFile: async (storageKey) => Boolean(await get(getPath(storageKey), database)),
    getUri: async (storageKey) => URL.createObjectURL(await readBlob(storageKey)),
    hashFile: async (storageKey) => crypto.hashBytes(await readBytes(storageKey)),
    removeFile: (storageKey) => del(getPath(storageKey), database),

    async removeAllFiles() {
      const paths = (await keys(database)).filter((path) => path.startsWith(getPath('')));
      await delMany(paths, database);
    },

    async importFile(temporaryUri) {
      const bytes = await readBlobBytes(await fetchBlob(temporaryUri));
      const storageKey = await crypto.hashBytes(bytes);
      await set(getPath(storageKey), new Blob([bytes]), database);
      return {
        storageKey,
        sizeBytes: bytes.length,
        headerBytes: bytes.slice(0, HEADER_BYTE_COUNT),
      };
    },

    async uploadFile(storageKey, request) {
      const form = new FormData();
      form.append('file', await readBlob(storageKey), storageKey);
      const { status, data, headers } = await sendRequest({
        ...request,
        method: 'PUT',
        data: form,
        responseType: 'text',
      });
      return { status, body: data, headers: { ...headers } };
    },

    async downloadFile(storageKey, request) {
      const data = await downloadBlob(request);
      if ((await crypto.hashBytes(await readBlobBytes(data))) !== storageKey) {
        throw createPlatformError('hash_mismatch', `The download is not file ${storageKey}.`);
      }
      await set(getPath(storageKey), data, database);
    },
  };
}

export const fileStore = {
  forAccount: (userId) => openDirectory(accountDatabase, userId),
  forRemoteSessions: () => openDirectory(remoteDatabase, 'remote'),
  measureFile: async (temporaryUri) => (await fetchBlob(temporaryUri)).size,
};
