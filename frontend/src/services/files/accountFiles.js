import { FILE_TIMEOUT_MS } from '../api/createTransport';
import { sendDownload } from '../api/sendDownload';

function parseBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Adds transfers to and from the API to one account's `fileStore`. */
export function createAccountFiles({ fileStore, api }) {
  const downloadByKey = new Map();

  function sendFile(storageKey) {
    async function transfer(target) {
      const options = { ...target, timeoutMs: FILE_TIMEOUT_MS };
      const response = await fileStore.uploadFile(storageKey, options);
      return { ...response, body: parseBody(response.body) };
    }
    const isExpected = (body) => body?.storageKey === storageKey;
    return api.send(transfer, { url: `/files/${storageKey}`, isExpected });
  }

  /** `fileStore` keeps a download only when its hash is `storageKey`. */
  function downloadSessionFile(sessionId, storageKey) {
    const download = (target) =>
      fileStore.downloadFile(storageKey, { ...target, timeoutMs: FILE_TIMEOUT_MS });
    const url = `/sessions/${sessionId}/files/${storageKey}`;
    return sendDownload(api, download, { url, errorCodes: { 404: 'file_missing' } });
  }

  /** Resolves with the file's local URI, first downloading it through its session if need be. */
  async function ensureFile(sessionId, storageKey) {
    if (!(await fileStore.hasFile(storageKey)) && !downloadByKey.has(storageKey)) {
      const download = downloadSessionFile(sessionId, storageKey);
      downloadByKey.set(
        storageKey,
        download.finally(() => downloadByKey.delete(storageKey)),
      );
    }
    await downloadByKey.get(storageKey);
    return fileStore.getUri(storageKey);
  }

  return { ...fileStore, sendFile, ensureFile };
}
