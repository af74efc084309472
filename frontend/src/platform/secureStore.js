import * as SecureStore from 'expo-secure-store';

// THIS_DEVICE_ONLY stops a backup from carrying the token to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keys may contain only letters, digits, `.`, `-` and `_`. On iOS, values survive an uninstall. */
export const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
