import { getAccount } from '../account/getAccount';
import { createEmitter } from '../createEmitter';
import { subscribeToAvailability } from '../live/subscribeToAvailability';

import { getDeletion, postDeletion } from './deletionApi';

/**
 * Applies account deletions to this device. It erases records only when the user asks on this
 * device: whoever can write to the server's database can fake a deletion, and this device may hold
 * the only honest copy. The notice is `null` or `{userId, email, status: pending|purged, purgeAt?,
 * unsyncedCount, isRequestedHere}`.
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

  async function buildNotice(identity, deletion) {
    const { userId, profileStore } = identity;
    const { unsyncedCount } = await getAccount(identity, services).syncEngine.refreshStatus();
    return { ...deletion, userId, email: profileStore.getUser().email, unsyncedCount };
  }

  function eraseAccount({ userId, status }) {
    return authStore.eraseAccount(userId, { isPurged: status === 'purged' });
  }

  async function handleReportedDeletion(identity, deletion) {
    const nextNotice = await buildNotice(identity, deletion);
    const signedInIdentity = authStore.getState().identity;
    // The count is zero only after an erasure that the user asked for, so just late writes remain.
    if (identity.profileStore.getSignInCount() === 0) {
      await eraseAccount(nextNotice);
    } else if (signedInIdentity ? signedInIdentity === identity : deletion.status === 'purged') {
      setNotice({ ...nextNotice, isRequestedHere: false });
    }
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
      if (!storedIdentity.getToken()) await handleReportedDeletion(storedIdentity, deletion);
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
    await authStore.runWithoutSignIn(async () => {
      const deletion = await postDeletion(identity.api);
      await authStore.signOut();
      const nextNotice = await buildNotice(identity, deletion);
      if (nextNotice.unsyncedCount === 0) await eraseAccount(nextNotice);
      setNotice({ ...nextNotice, isRequestedHere: true });
    });
  }

  function postponeErasure() {
    postponedUserIds.add(notice.userId);
    setNotice(null);
  }

  async function confirmErasure() {
    await eraseAccount(notice);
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
    confirmErasure,
  };
}
