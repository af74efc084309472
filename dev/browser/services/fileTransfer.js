import { createHttpClient } from './network';

import { createPlatformError } from '@/platform/platformError';

const httpClient = createHttpClient();

/** Resolves for any HTTP status, as the device's file transfers do. */
export function sendRequest({ timeoutMs, ...request }) {
  return httpClient({ ...request, timeout: timeoutMs, validateStatus: null }).catch((cause) => {
    throw createPlatformError('network_unavailable', 'The transfer got no response.', { cause });
  });
}

export async function downloadBlob(request) {
  const { status, data } = await sendRequest({ ...request, responseType: 'blob' });
  if (status !== 200) {
    throw createPlatformError('download_failed', `The download got HTTP ${status}.`, { status });
  }
  return data;
}
