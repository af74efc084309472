import { createApi } from '../api/createApi';
import { createEmitter } from '../createEmitter';
import { createLazyValue } from '../storage/createLazyValue';
import { createLock } from '../storage/createLock';
import { createAccountStorage, createJsonStorage } from '../storage/jsonStorage';

import { openProfileStore } from './profileStore';
import { createStoredAccounts } from './storedAccounts';
import { createTokenStore } from './tokenStore';

import { normaliseEmail, normaliseSignInCode } from '@/domain/credentials';

const DEVICE_ID_KEY = 'id';
const SIGNED_IN_KEY = 'signedInAccount';

const SIGNED_OUT_STATE = { status: 'signedOut', user: null, needsSignIn: false, identity: null };

/**
 * Knows who is signed in on this installation. Signing out, or losing the token, never touches an
 * account's records. `identity` is what `openAccount` takes; it is stable while the user stays.
 */
export function createAuthStore(services) {
  const { config, httpClient, keyValueStore, secureStore, fileStore, crypto } = services;
  const deviceStorage = createJsonStorage(keyValueStore, 'device/');
  const storedAccounts = createStoredAccounts({ deviceStorage, keyValueStore, fileStore });
  const runWithoutSignIn = createLock();
  const tokenStore = createTokenStore(secureStore);
  const publicApi = createApi({ httpClient, apiUrl: config.apiUrl });
  const { subscribe, emit } = createEmitter();

  const identityByUserId = new Map();
  let state = { ...SIGNED_OUT_STATE, status: 'loading' };
  let identity = null;
  let token = null;

  function getState() {
    return state;
  }

  function publishState() {
    state = identity
      ? { status: 'signedIn', user: identity.profileStore.getUser(), needsSignIn: !token, identity }
      : SIGNED_OUT_STATE;
    emit();
  }

  async function loadDeviceId() {
    const storedId = await deviceStorage.read(DEVICE_ID_KEY);
    if (storedId) return storedId;
    const deviceId = crypto.createUuid();
    await deviceStorage.write(DEVICE_ID_KEY, deviceId);
    return deviceId;
  }

  function handleTokenRejected(rejectedToken) {
    if (rejectedToken !== token) return;
    token = null;
    publishState();
  }

  async function renewTokenIfDue() {
    if (!token || !tokenStore.isRenewalDue()) return;
    const sentToken = token;
    const renewal = await identity.api.renewToken();
    await runWithoutSignIn(async () => {
      // The user can sign out, or in as someone else, during the request or the write.
      if (token === sentToken) await tokenStore.writeToken(identity.userId, renewal.token);
      if (token !== sentToken) return;
      token = renewal.token;
      publishState();
    });
  }

  async function openIdentity(userId) {
    await storedAccounts.finishInterruptedErasure(userId);
    const storage = createAccountStorage(keyValueStore, userId);
    const profileStore = await openProfileStore(storage);
    profileStore.subscribe(publishState);
    const getToken = () => (identity?.userId === userId ? token : null);
    return {
      userId,
      deviceId: await loadDeviceId(),
      storage,
      profileStore,
      api: createApi({
        httpClient,
        apiUrl: config.apiUrl,
        getToken,
        onTokenRejected: handleTokenRejected,
      }),
      getToken,
      renewTokenIfDue,
      subscribe,
    };
  }

  /** Signing in again reuses the identity: two stores open on the same keys would conflict. */
  async function getIdentity(userId) {
    if (!identityByUserId.has(userId)) identityByUserId.set(userId, await openIdentity(userId));
    return identityByUserId.get(userId);
  }

  async function loadSignIn() {
    const userId = await deviceStorage.read(SIGNED_IN_KEY);
    if (userId) {
      token = await tokenStore.readToken(userId);
      identity = await getIdentity(userId);
    } else {
      // The iOS keychain outlives an uninstall. The token is unused even if removing it fails.
      await tokenStore.removeToken().catch(() => {});
    }
    publishState();
  }

  /** Stores the response of `POST /auth/verify`. */
  async function saveSignIn({ token: newToken, user }) {
    const nextIdentity = await getIdentity(user.id);
    await storedAccounts.addUserId(user.id);
    await nextIdentity.profileStore.saveSignIn(user);
    await tokenStore.writeToken(user.id, newToken);
    await deviceStorage.write(SIGNED_IN_KEY, user.id);
    identity = nextIdentity;
    token = newToken;
    publishState();
  }

  function requestCode(email) {
    return publicApi.requestCode(normaliseEmail(email));
  }

  async function verifyCode(typedEmail, code) {
    const email = normaliseEmail(typedEmail);
    // A server restored from before the sign-up needs the id that this device's records carry.
    const previousUserId = await storedAccounts.findUserId(email);
    const signIn = await publicApi.verifyCode(email, normaliseSignInCode(code), previousUserId);
    await runWithoutSignIn(() => saveSignIn(signIn));
  }

  function updateProfile(changes) {
    return identity.profileStore.saveChanges(changes);
  }

  async function signOut() {
    await deviceStorage.remove(SIGNED_IN_KEY);
    // Signing out must work offline; the device's only copy of the token is removed regardless.
    identity.api.revokeToken().catch(() => {});
    identity = null;
    token = null;
    publishState();
    await tokenStore.removeToken();
  }

  /** Until `isPurged`, the id stays listed, so that a write still in flight is erased later. */
  async function eraseAccount(userId, { isPurged }) {
    if (identity?.userId === userId) await signOut();
    identityByUserId.delete(userId);
    await storedAccounts.eraseRecords(userId);
    if (isPurged) await storedAccounts.removeUserId(userId);
  }

  return {
    getState,
    subscribe,
    restoreSignIn: createLazyValue(loadSignIn).get,
    saveSignIn,
    requestCode,
    verifyCode,
    updateProfile,
    signOut,
    publicApi,
    getIdentity,
    listUserIds: storedAccounts.listUserIds,
    eraseAccount,
    runWithoutSignIn,
  };
}
