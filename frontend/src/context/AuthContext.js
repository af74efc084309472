import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { useServices } from './ServicesContext';

import { createAuthStore } from '@/services/auth/authStore';
import { memoiseByKey } from '@/services/memoiseByKey';

const AuthContext = createContext(null);

// It outlives a remount, because the previous tree's writes and requests may still be running.
export const getAuthStore = memoiseByKey(createAuthStore);

export function AuthProvider({ children }) {
  const services = useServices();
  const authStore = getAuthStore(services);
  const [restoreError, setRestoreError] = useState(null);
  const state = useSyncExternalStore(authStore.subscribe, authStore.getState);

  useEffect(() => {
    authStore.restoreSignIn().catch(setRestoreError);
  }, [authStore]);

  const auth = useMemo(() => {
    const { requestCode, verifyCode, updateProfile, signOut } = authStore;
    return { ...state, requestCode, verifyCode, updateProfile, signOut };
  }, [authStore, state]);

  // Unreadable storage goes to the error boundary: showing sign-in would hide the user's records.
  if (restoreError) throw restoreError;

  return <AuthContext value={auth}>{children}</AuthContext>;
}

/** `status` is `loading`, `signedOut` or `signedIn`. With `needsSignIn`, only sync is paused. */
export function useAuth() {
  return useContext(AuthContext);
}
