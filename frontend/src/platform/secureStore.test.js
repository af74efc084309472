import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getValueWithKeyAsync: jest.fn(async () => 'stored-token'),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: jest.fn(),
}));

it('stores a value for this device only', async () => {
  await secureStore.setItem('token', 'new-token');

  expect(NativeSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('new-token', 'token', {
    keychainAccessible: 'this-device-only',
  });
});

it('reads a value', async () => {
  expect(await secureStore.getItem('token')).toBe('stored-token');
});

it('removes a value', async () => {
  await secureStore.removeItem('token');

  expect(NativeSecureStore.deleteValueWithKeyAsync).toHaveBeenCalledWith(
    'token',
    expect.anything(),
  );
});
