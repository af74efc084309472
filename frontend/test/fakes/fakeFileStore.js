import { randomUUID } from 'node:crypto';

import { computeSha256 } from '../factories';

import { createAppError } from '@/services/errors';

const HEADER_BYTE_COUNT = 1024;
const REMOTE_DIRECTORY = 'remote';

/** `sendRequest` carries transfers to the fake server. */
export function createFakeFileStore(sendRequest) {
  const temporaryFiles = new Map();
  const filesByUserId = new Map();

  function createTemporaryFile(bytes) {
    const uri = `file:///cache/${randomUUID()}`;
    temporaryFiles.set(uri, Uint8Array.from(bytes));
    return uri;
  }

  /** The account's files, as a Map from storage key to bytes. */
  function getAccountFiles(userId) {
    if (!filesByUserId.has(userId)) filesByUserId.set(userId, new Map());
    return filesByUserId.get(userId);
  }

  function forAccount(userId) {
    const files = getAccountFiles(userId);

    async function importFile(temporaryUri) {
      const bytes = temporaryFiles.get(temporaryUri);
      const storageKey = computeSha256(bytes);
      temporaryFiles.delete(temporaryUri);
      files.set(storageKey, bytes);
      const headerBytes = bytes.slice(0, HEADER_BYTE_COUNT);
      return { storageKey, sizeBytes: bytes.length, headerBytes };
    }

    async function uploadFile(storageKey, request) {
      const response = await sendRequest({
        ...request,
        method: 'PUT',
        body: files.get(storageKey),
      });
      return { ...response, body: JSON.stringify(response.body) };
    }

    async function downloadFile(storageKey, request) {
      const { status, body } = await sendRequest({ ...request, method: 'GET' });
      if (status >= 300) throw createAppError('download_failed', `HTTP ${status}`, { status });
      if (computeSha256(body) !== storageKey) {
        throw createAppError('hash_mismatch', `The download is not file ${storageKey}.`);
      }
      files.set(storageKey, body);
    }

    return {
      importFile,
      uploadFile,
      downloadFile,
      hasFile: async (storageKey) => files.has(storageKey),
      getUri: async (storageKey) => `file:///documents/${userId}/${storageKey}`,
      readBytes: async (storageKey) => files.get(storageKey),
      hashFile: async (storageKey) => computeSha256(files.get(storageKey)),
      removeFile: async (storageKey) => files.delete(storageKey),
      removeAllFiles: async () => files.clear(),
    };
  }

  function getRemoteFiles() {
    return getAccountFiles(REMOTE_DIRECTORY);
  }

  function forRemoteSessions() {
    return forAccount(REMOTE_DIRECTORY);
  }

  async function measureFile(temporaryUri) {
    return temporaryFiles.get(temporaryUri).length;
  }

  return {
    forAccount,
    forRemoteSessions,
    measureFile,
    createTemporaryFile,
    getAccountFiles,
    getRemoteFiles,
  };
}
