import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { PinMap } from './PinMap';
import { createDeviceServices } from './createDeviceServices';
import { createSharingFile, createStagingFile } from './temporaryFiles';

import { listFileNames, removeAllFiles, writeCacheFile } from '@test/native/files';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto/build/ExpoCrypto', () => require('@test/native/expoCrypto').nativeCrypto);
jest.mock('react-native-maps', () => require('@test/native/maps'));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('react-native-webview', () => require('@test/native/webView'));

function createServices({ hasAndroidMapsKey = true } = {}) {
  Constants.expoConfig.extra = { hasAndroidMapsKey };
  return createDeviceServices({ apiUrl: 'https://api.example.org' });
}

beforeEach(removeAllFiles);

it('provides the map when there is an Android Maps key', () => {
  expect(createServices().PinMap).toBe(PinMap);
});

it('provides the map only on iOS when there is no Android Maps key', () => {
  const expectedMap = Platform.select({ ios: PinMap, android: null });

  expect(createServices({ hasAndroidMapsKey: false }).PinMap).toBe(expectedMap);
});

it('removes the temporary files of the previous run', () => {
  ['Camera', 'DocumentPicker', 'ImageManipulator', 'Print', 'uploads'].forEach((directoryName) =>
    writeCacheFile(`${directoryName}/file`),
  );
  createSharingFile('pack.pdf').write('content');
  createStagingFile().write('content');

  createServices();

  expect([...listFileNames(Paths.cache), ...listFileNames(Paths.document)]).toEqual([]);
});

it('keeps the stored files', async () => {
  const files = createServices().fileStore.forAccount('account-a');
  const { storageKey } = await files.importFile(writeCacheFile('Camera/photo.jpg').uri);

  createServices();

  expect(await files.hasFile(storageKey)).toBe(true);
});
