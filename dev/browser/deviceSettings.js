const STORAGE_KEY = 'visitseal.dev.deviceSettings';

/** What the control panel and the tests can simulate. The first option is the default. */
export const DEVICE_SETTING_OPTIONS = {
  location: ['accurate', 'inaccurate', 'denied', 'timeout', 'services_off', 'mocked'],
  network: ['online', 'offline'],
  camera: ['allowed', 'denied', 'unavailable'],
  purchase: ['success', 'cancel', 'failure', 'pending', 'unavailable'],
};

function readStoredSettings() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}

export function getDeviceSetting(name) {
  return readStoredSettings()[name] ?? DEVICE_SETTING_OPTIONS[name][0];
}

export function updateDeviceSettings(changes) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readStoredSettings(), ...changes }));
  // The browser sends this event to the origin's other frames and tabs only.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function subscribeToDeviceSettings(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
