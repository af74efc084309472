/** @import { components } from '../api/schema' */
/** @typedef {components['schemas']} Schemas */

import { isList } from '../api/apiErrors';
import { omitSyncState } from '../storage/syncState';

const MAX_PAGE_SIZE = 200;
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

/** Reads every page of `search`. */
export async function searchAllSessions(api, search, signal) {
  const sessions = [];
  let page = { hasMore: true };
  while (page.hasMore) {
    const request = { ...search, cursor: page.nextCursor, limit: MAX_PAGE_SIZE };
    page = await searchSessions(api, request, { signal, timeout: LARGE_PAGE_TIMEOUT_MS });
    sessions.push(...page.items);
  }
  return sessions;
}

/** @returns {Promise<Schemas['SessionTotals']>} */
export function getSessionTotals(api, search) {
  return api.request({ method: 'post', url: '/sessions/totals', data: search });
}

/** @returns {Promise<Schemas['SharedClient'][]>} */
export async function listSharedClients(api) {
  return (await api.request({ url: '/shared-clients', isExpected: isList })).items;
}
