/**
 * Prefixes of the queries that read the device's stores. A change to a store invalidates every
 * query under the matching prefix; `session` is followed by the session's id.
 */
export const QUERY_KEYS = Object.freeze({
  clients: ['clients'],
  session: ['session'],
  sessionLists: ['sessionLists'],
});
