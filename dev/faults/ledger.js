/** What the app told the user it had saved, and what the user asked it to remove. */
export function createLedger() {
  const sessionById = new Map();
  const amendmentById = new Map();
  const incidents = [];
  const discardedRevisionById = new Map();
  const removedPhotoIds = new Set();
  const deletedClientIds = new Set();

  function addSession(session) {
    sessionById.set(session.id, session);
    session.amendments.forEach((amendment) => amendmentById.set(amendment.id, amendment));
  }

  function addDiscard({ id, revision }) {
    discardedRevisionById.set(id, Math.max(revision, discardedRevisionById.get(id) ?? 0));
  }

  /** A discard covers only the revision that the user saw, and never a finalised session. */
  function isKept({ id, status, revision }) {
    return status === 'finalised' || revision > (discardedRevisionById.get(id) ?? 0);
  }

  /** A removal that a kill interrupted may or may not have been saved. */
  function omitRemovedPhotos(session) {
    if (session.status === 'finalised') return session;
    return { ...session, photos: session.photos.filter(({ id }) => !removedPhotoIds.has(id)) };
  }

  return {
    addSession,
    addDiscard,
    addIncident: (incident) => incidents.push(incident),
    addPhotoRemoval: (id) => removedPhotoIds.add(id),
    addClientDeletion: (id) => deletedClientIds.add(id),
    isClientDeleted: (id) => deletedClientIds.has(id),
    listSessions: () => [...sessionById.values()].filter(isKept).map(omitRemovedPhotos),
    listIncidents: () => incidents,
    listAmendments: () => [...amendmentById.values()],
  };
}
