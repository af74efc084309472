import { createStore, del, get, set } from 'idb-keyval';

import { fetchBlob, readBlobBytes } from './blobs';
import { crypto } from './crypto';
import { createHttpClient } from './network';

import { createPlatformError } from '@/platform/platformError';

const HEADER_BYTE_COUNT = 1024;

const database = createStore('visitseal-files', 'files');
const httpClient = createHttpClient();

/** Resolves for any HTTP status, as the device's file transfers do. */
function sendRequest({ timeoutMs, ...request }) {
  return httpClient({ ...request, timeout: timeoutMs, validateStatus: null }).catch((cause) => {
    throw createPlatformError('network_unavailable', 'The transfer got no response.', { cause });
  });
}

function createAccountFileStore(userId) {
  const getPath = (storageKey) => `${userId}/${storageKey}`;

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
      const { status, data } = await sendRequest({ ...request, responseType: 'blob' });
      if (status !== 200) {
        throw createPlatformError('download_failed', `The download got HTTP ${status}.`, {
          status,
        });
      }
      if ((await crypto.hashBytes(await readBlobBytes(data))) !== storageKey) {
        throw createPlatformError('hash_mismatch', `The download is not file ${storageKey}.`);
      }
      await set(getPath(storageKey), data, database);
    },
  };
}

export const fileStore = {
  forAccount: createAccountFileStore,
  measureFile: async (temporaryUri) => (await fetchBlob(temporaryUri)).size,
};
