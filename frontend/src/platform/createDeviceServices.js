import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import Constants from 'expo-constants';

import { DateTimeDialog } from './DateTimeDialog';
import { isMapAvailable, PinMap } from './PinMap';
import { SignaturePad } from './SignaturePad';
import { appSettings } from './appSettings';
import { appState } from './appState';
import { appearance } from './appearance';
import { billing } from './billing';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { crypto } from './crypto';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imageProcessor } from './imageProcessor';
import { location } from './location';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { removeTemporaryFiles } from './temporaryFiles';

/**
 * Creates the `services` prop of `App`. Call it once, at launch: it also removes the temporary
 * files of the previous run.
 *
 * @param {{apiUrl: string, supportEmail?: string, sentryDsn?: string}} config
 */
export function createDeviceServices(config) {
  const appVersion = Constants.expoConfig.version;
  const crashReporter = createCrashReporter({ sentryDsn: config.sentryDsn, appVersion });
  removeTemporaryFiles();
  return {
    appearance,
    appSettings,
    appState,
    appVersion,
    billing,
    camera,
    config,
    crashReporter,
    crypto,
    DateTimeDialog,
    documentPicker,
    fileStore,
    haptics,
    httpClient: axios.create(),
    imageProcessor,
    keyValueStore: AsyncStorage,
    location,
    network: createNetwork(config.apiUrl),
    notifications,
    openSocket: (url) => new WebSocket(url),
    PinMap: isMapAvailable() ? PinMap : null,
    printer,
    secureStore,
    sharing,
    SignaturePad,
  };
}
