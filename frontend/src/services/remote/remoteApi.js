/** @import { components } from '../api/schema' */
/** @typedef {components['schemas']} Schemas */

import { isList } from '../api/apiErrors';
import { readAllPages } from '../api/readAllPages';
import { omitSyncState } from '../storage/syncState';

const LARGE_PAGE_TIMEOUT_MS = 60_000;

/**
 * @param {Schemas['SessionPageRequest']} search
 * @returns {Promise<Schemas['SessionPage']>} Newest first.
 */
export async function searchSessions(api, search, options) {
  const request = { method: 'post', url: '/sessions/search', data: search, isExpected: isList };
  const page = await api.request({ ...request, ...options });
  // As in `api.getSession`: an edited row must not pass for a device copy.
  return { ...page, items: page.items.map(omitSyncState) };
}

/**
 * @param {Schemas['SessionSearch']} search
 * @returns {Promise<Schemas['Session'][]>}
 */
export function searchAllSessions(api, search, signal) {
  const options = { signal, timeout: LARGE_PAGE_TIMEOUT_MS };
  return readAllPages((paging) => searchSessions(api, { ...search, ...paging }, options));
}

/**
 * @param {Schemas['SessionSearch']} search
 * @returns {Promise<Schemas['SessionTotals']>}
 */
export function getSessionTotals(api, search) {
  return api.request({ method: 'post', url: '/sessions/totals', data: search });
}

/** @returns {Promise<Schemas['SharedClient'][]>} */
export async function listSharedClients(api) {
  return (await api.request({ url: '/shared-clients', isExpected: isList })).items;
}
