/**
 * Prefixes of the queries that read the device's stores. A change to a store invalidates every
 * query under the matching prefix; `session` is followed by the session's id. `remote` is for
 * whatever is read from the server and never stored: live updates refetch it, and a 403 removes it.
 */
export const QUERY_KEYS = Object.freeze({
  clients: ['clients'],
  evidenceFile: ['evidenceFile'],
  incidents: ['incidents'],
  remote: ['remote'],
  session: ['session'],
  sessionLists: ['sessionLists'],
});
