import Constants from 'expo-constants';

import { apiUrl } from './addresses';
import { DateTimeDialog } from './components/DateTimeDialog';
import { PinMap } from './components/PinMap';
import { SignaturePad } from './components/SignaturePad';
import { Viewfinder } from './components/Viewfinder';
import { getDeviceSetting } from './deviceSettings';
import { appState } from './services/appState';
import { billing } from './services/billing';
import { crypto } from './services/crypto';
import { documentPicker } from './services/documentPicker';
import { fileStore } from './services/fileStore';
import { imageProcessor } from './services/imageProcessor';
import { createKeyValueStore } from './services/keyValueStore';
import { location } from './services/location';
import { createHttpClient, network } from './services/network';
import { notifications } from './services/notifications';
import { printer } from './services/printer';
import { sharing } from './services/sharing';

/** The browser's counterpart of platform/createDeviceServices.js. */
export function createBrowserServices() {
  return {
    config: { apiUrl, supportEmail: 'support@example.com' },
    billing,
    appVersion: Constants.expoConfig.version,
    crashReporter: { reportError() {} },
    httpClient: createHttpClient(),
    keyValueStore: createKeyValueStore('visitseal-records'),
    secureStore: createKeyValueStore('visitseal-secrets'),
    crypto,
    location,
    network,
    openSocket: (url) => new WebSocket(url),
    appState,
    printer,
    sharing,
    fileStore,
    imageProcessor,
    documentPicker,
    camera: {
      requestPermission: async () => getDeviceSetting('camera') !== 'denied',
      Viewfinder,
    },
    notifications,
    haptics: { signalImpact() {}, signalSuccess() {} },
    appSettings: { open: () => window.open('/?panel') },
    appearance: {
      setColorScheme(scheme) {
        document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
      },
    },
    PinMap,
    DateTimeDialog,
    SignaturePad,
  };
}
