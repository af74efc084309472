import { getAccount } from '../account/getAccount';
import { createEmitter } from '../createEmitter';
import { subscribeToAvailability } from '../live/subscribeToAvailability';

import { getDeletion, postDeletion } from './deletionApi';

/**
 * Applies account deletions to this device, wherever they were requested. Records that the server
 * holds are erased at once; unsynced ones only after the purge, and after the user has been told.
 * The notice is `{userId, email, status: pending|purged, purgeAt?, unsyncedCount}` or `null`.
 */
export function createDeletionMonitor(services, authStore) {
  const { subscribe, emit } = createEmitter();
  // Once per launch: a notice closes the open screens, such as the one that waits for a code.
  const postponedUserIds = new Set();
  let notice = null;

  function setNotice(nextNotice) {
    notice = nextNotice;
    emit();
  }

  async function applyDeletion(identity, deletion) {
    const { userId, profileStore } = identity;
    const { email } = profileStore.getUser();
    const isPurged = deletion.status === 'purged';
    const wasSignedIn = authStore.getState().identity === identity;

    // After the purge nobody can sign in again, so the user stays to export what is unsynced.
    if (wasSignedIn && !isPurged) await authStore.signOut();
    const { unsyncedCount } = await getAccount(identity, services).syncEngine.refreshStatus();
    if (unsyncedCount === 0) await authStore.eraseAccount(userId, { isPurged });

    const needsDecision = isPurged && unsyncedCount > 0 && !authStore.getState().identity;
    if (wasSignedIn || needsDecision) setNotice({ ...deletion, userId, email, unsyncedCount });
  }

  async function checkAccount(userId) {
    if (postponedUserIds.has(userId)) return;
    const { identity, needsSignIn } = authStore.getState();
    if (identity?.userId === userId && !needsSignIn) return;
    const deletion = await getDeletion(authStore.publicApi, userId);
    if (deletion.status === 'none') return;

    await authStore.runWithoutSignIn(async () => {
      const storedIdentity = await authStore.getIdentity(userId);
      // The user signed in, and may have cancelled, while the request was in flight.
      if (!storedIdentity.getToken()) await applyDeletion(storedIdentity, deletion);
    });
  }

  /** Never rejects: what fails is checked again when the app is next online and in view. */
  async function checkAccounts() {
    const userIds = await authStore.listUserIds().catch(() => []);
    await Promise.allSettled(userIds.map(checkAccount));
  }

  /** Syncs first, so that a provider and a cancelled deletion get as much as possible. */
  async function requestDeletion() {
    const { identity } = authStore.getState();
    await getAccount(identity, services).syncEngine.syncNow();
    await authStore.runWithoutSignIn(async () =>
      applyDeletion(identity, await postDeletion(identity.api)),
    );
  }

  function postponeErasure() {
    postponedUserIds.add(notice.userId);
    setNotice(null);
  }

  async function eraseUnsyncedRecords() {
    await authStore.eraseAccount(notice.userId, { isPurged: true });
    setNotice(null);
  }

  return {
    subscribe,
    getNotice: () => notice,
    dismissNotice: () => setNotice(null),
    checkAccounts,
    /** Checks now and whenever the app is online and in view. Returns a function that stops. */
    start: () => subscribeToAvailability(services, (isAvailable) => isAvailable && checkAccounts()),
    requestDeletion,
    postponeErasure,
    eraseUnsyncedRecords,
  };
}
