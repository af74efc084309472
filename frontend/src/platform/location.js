import * as Location from 'expo-location';

import { createPlatformError } from './platformError';

const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

async function requestPermission() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  return granted;
}

/**
 * Never prompts, and has no timeout. Rejects with the code `services_off`, `denied` or
 * `unavailable`.
 */
async function getCurrentFix() {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    throw createPlatformError('services_off', 'Location services are disabled.');
  }
  const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) {
    throw createPlatformError('denied', 'The foreground location permission is not granted.');
  }
  const { coords, timestamp, mocked } = await getPosition();
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // An unknown accuracy arrives as null, as 0 (Android) or as a negative number (iOS).
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    timestampMs: Math.round(timestamp),
    isMocked: mocked === true,
    isApproximate: ios?.accuracy === 'reduced' || android?.accuracy === 'coarse',
  };
}

async function getPosition() {
  try {
    return await Location.getCurrentPositionAsync(POSITION_OPTIONS);
  } catch (cause) {
    throw createPlatformError('unavailable', 'The position request failed.', { cause });
  }
}

export const location = { requestPermission, getCurrentFix };
