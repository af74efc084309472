import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function stubPosition({ accuracy = 7.5, ...fields } = {}) {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -33.883, longitude: 151.2, accuracy },
    timestamp: 1_799_625_600_000.4,
    ...fields,
  });
}

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  stubPosition();
});

it.each([true, false])('reports a permission request with granted %s', async (granted) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await location.requestPermission()).toBe(granted);
});

it('maps a position to a fix', async () => {
  expect(await location.getCurrentFix()).toEqual({
    lat: -33.883,
    lng: 151.2,
    accuracyM: 7.5,
    timestampMs: 1_799_625_600_000,
    isMocked: false,
    isApproximate: false,
  });
});

it('requests high accuracy without a dialog', async () => {
  await location.getCurrentFix();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

it.each([null, 0, -1])('treats an accuracy of %s as unknown', async (accuracy) => {
  stubPosition({ accuracy });

  expect(await location.getCurrentFix()).toMatchObject({ accuracyM: null });
});

it('marks a mocked position', async () => {
  stubPosition({ mocked: true });

  expect(await location.getCurrentFix()).toMatchObject({ isMocked: true });
});

it.each([
  [{ ios: { accuracy: 'reduced' } }, true],
  [{ ios: { accuracy: 'full' } }, false],
  [{ android: { accuracy: 'coarse' } }, true],
  [{ android: { accuracy: 'fine' } }, false],
])('maps the permission %j to isApproximate %s', async (details, isApproximate) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

  expect(await location.getCurrentFix()).toMatchObject({ isApproximate });
});

it('rejects with denied without the permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(location.getCurrentFix()).rejects.toMatchObject({ code: 'denied' });
});

it('rejects with services_off even when the permission also reads as denied', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(location.getCurrentFix()).rejects.toMatchObject({ code: 'services_off' });
});

it('rejects with unavailable when the position request fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Cannot obtain current location'));

  await expect(location.getCurrentFix()).rejects.toMatchObject({ code: 'unavailable' });
});
