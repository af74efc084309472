import { DomainError } from '@/domain/errors';
import { reviseSession } from '@/domain/openSession';

/** The one path by which the recorder changes an open session. */
export function createSessionEditor({ sessionStore, deviceId }) {
  /** Like `sessionStore.updateSession`, but only on the device that started the session. */
  function updateOwnSession(id, updater) {
    return sessionStore.updateSession(id, (session) => {
      if (session.deviceId !== deviceId) throw new DomainError('wrong_device');
      return updater(session);
    });
  }

  /** `getChanges(session)` returns the fields to change, or `null` for no write. */
  function editSession(id, getChanges) {
    return updateOwnSession(id, (session) => {
      const changes = getChanges(session);
      return changes ? reviseSession(session, changes, Date.now()) : session;
    });
  }

  return { updateOwnSession, editSession };
}
