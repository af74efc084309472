import { File, UploadType } from 'expo-file-system';

import { createPlatformError } from './platformError';

// The native modules report a download's HTTP status only in the error message.
const STATUS_PATTERN = /response has status:? (\d{3})/;

/**
 * Sends the file's exact bytes; React Native's own upload can re-encode a JPEG. Resolves for any
 * HTTP status, with the body as text and the header names in lower case.
 */
export async function uploadFromFile(file, { url, headers, timeoutMs }) {
  try {
    const response = await file.upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      headers,
      // The default background session of iOS waits for a connection instead of failing.
      sessionType: 'foreground',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, body: response.body, headers: lowerKeys(response.headers) };
  } catch (cause) {
    throw createPlatformError('network_unavailable', 'The upload got no response.', { cause });
  }
}

/**
 * Ends after `timeoutMs`, or when the caller's own `signal` aborts. Rejects with `status` for a
 * response other than 2xx, and can leave a partial file behind.
 */
export async function downloadToFile(file, request) {
  const { url, headers, onProgress, timeoutMs, signal = AbortSignal.timeout(timeoutMs) } = request;
  try {
    await File.downloadFileAsync(url, file, { headers, onProgress, signal });
  } catch (cause) {
    const statusMatch = STATUS_PATTERN.exec(cause.message);
    if (statusMatch) {
      const status = Number(statusMatch[1]);
      throw createPlatformError('download_failed', `The download got HTTP ${status}.`, { status });
    }
    throw createPlatformError('network_unavailable', 'The download did not complete.', { cause });
  }
}

function lowerKeys(object) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key.toLowerCase(), value]),
  );
}
