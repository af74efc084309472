import { createEmitter } from '../createEmitter';
import { cleanFields } from '../storage/cleanFields';
import { createLock } from '../storage/createLock';

import { omitAbsentFields } from '@/domain/objects';

const PROFILE_KEY = 'profile';

const EMPTY_PROFILE = Object.freeze({ serverUser: {}, pendingChanges: {}, signInCount: 0 });

/** Holds the server's last copy of the user and, apart from it, the changes not yet sent. */
export async function openProfileStore(storage) {
  const { subscribe, emit } = createEmitter();
  const runExclusive = createLock();
  let profile = (await storage.read(PROFILE_KEY)) ?? EMPTY_PROFILE;

  function updateProfile(getChanges, { isLocalEdit = false } = {}) {
    return runExclusive(async () => {
      const nextProfile = { ...profile, ...getChanges() };
      if (JSON.stringify(nextProfile) === JSON.stringify(profile)) return;
      await storage.write(PROFILE_KEY, nextProfile);
      profile = nextProfile;
      emit({ isLocalEdit });
    });
  }

  function getUser() {
    return omitAbsentFields({ ...profile.serverUser, ...profile.pendingChanges });
  }

  /** Returns `null` when every change has been sent. */
  function getPendingChanges() {
    return Object.keys(profile.pendingChanges).length > 0 ? profile.pendingChanges : null;
  }

  function saveChanges(changes) {
    const definedChanges = Object.fromEntries(
      Object.entries(cleanFields(changes)).filter(([, value]) => value !== undefined),
    );
    const getChanges = () => ({ pendingChanges: { ...profile.pendingChanges, ...definedChanges } });
    return updateProfile(getChanges, { isLocalEdit: true });
  }

  function saveSignIn(serverUser) {
    return updateProfile(() => ({ serverUser, signInCount: profile.signInCount + 1 }));
  }

  /** A field that changed again after `sentChanges` was read stays pending. */
  function saveServerUser(serverUser, sentChanges = {}) {
    return updateProfile(() => ({
      serverUser,
      pendingChanges: Object.fromEntries(
        Object.entries(profile.pendingChanges).filter(
          ([field, value]) => sentChanges[field] !== value,
        ),
      ),
    }));
  }

  return {
    getUser,
    getPendingChanges,
    getSignInCount: () => profile.signInCount,
    saveChanges,
    saveSignIn,
    saveServerUser,
    subscribe,
  };
}
