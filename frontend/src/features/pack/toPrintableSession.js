import { translate } from './document/wording';

import { isJsonObject } from '@/services/api/apiErrors';

function ensureName(snapshot) {
  const hasName = typeof snapshot?.name === 'string';
  return { ...snapshot, name: hasName ? snapshot.name : translate('session.missingName') };
}

/**
 * Fills in the parts that the cover and the log read, which tampering can remove. Verify the
 * original, never this result.
 */
export function toPrintableSession(session) {
  const { client, worker, photos } = session;
  return {
    ...session,
    client: ensureName(client),
    worker: ensureName(worker),
    photos: Array.isArray(photos) ? photos.filter(isJsonObject) : [],
  };
}
