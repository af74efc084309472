import { randomBytes, randomUUID } from 'node:crypto';

import { computeSha256 } from '../factories';
import { createStubPdf } from '../pdf';

import { createFakeBilling } from './fakeBilling';
import { createFakeViewfinder, DateTimeDialog, PinMap, SignaturePad } from './fakeComponents';
import { createFakeConnection } from './fakeConnection';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeServer } from './fakeServer';
import { createFakeSockets } from './fakeSockets';
import { createFakeKeyValueStore, createFakeSecureStore } from './fakeStorage';

import { createEmitter } from '@/services/createEmitter';
import { createAppError } from '@/services/errors';

const JPEG_HEADER = [0xff, 0xd8, 0xff, 0xe0];

/** A different JPEG-typed file on each call. */
export function createJpegBytes() {
  return Uint8Array.from([...JPEG_HEADER, ...randomBytes(16)]);
}

async function getCurrentFix() {
  const position = { lat: -33.883, lng: 151.157, accuracyM: 8 };
  return { ...position, timestampMs: Date.now(), isMocked: false, isApproximate: false };
}

/**
 * One device in memory, with a fake `server` behind `httpClient`. Native calls are `jest.fn`s.
 * Tests also get `network.setOnline`, `appState.setForeground` and `sockets`.
 */
export function createFakeServices({
  server = createFakeServer(),
  isOnline = true,
  ...overrides
} = {}) {
  const { network, httpClient, sendRequest } = createFakeConnection({ server, isOnline });
  const fileStore = createFakeFileStore(sendRequest);
  const appStateEvents = createEmitter();
  const takePhoto = jest.fn(async () => fileStore.createTemporaryFile(createJpegBytes()));

  async function shareDownload(file, { url, headers }) {
    const { status } = await sendRequest({ url, headers, method: 'GET' });
    if (status >= 300) throw createAppError('download_failed', `HTTP ${status}`, { status });
  }

  return {
    server,
    config: { apiUrl: 'https://api.example.com', supportEmail: 'support@example.com' },
    billing: createFakeBilling(),
    appVersion: '1.0.0',
    crashReporter: { reportError: jest.fn() },
    httpClient,
    network,
    ...createFakeSockets(),
    fileStore,
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeSecureStore(),
    appState: { subscribe: appStateEvents.subscribe, setForeground: appStateEvents.emit },
    crypto: {
      createUuid: () => randomUUID(),
      createRandomHex: (byteCount) => randomBytes(byteCount).toString('hex'),
      hashText: async (text) => computeSha256(text),
      hashBytes: async (bytes) => computeSha256(bytes),
    },
    location: {
      requestPermission: jest.fn(async () => true),
      getCurrentFix: jest.fn(getCurrentFix),
    },
    printer: { printToPdf: jest.fn(createStubPdf) },
    sharing: { shareBytes: jest.fn(async () => {}), shareDownload: jest.fn(shareDownload) },
    notifications: createFakeNotifications(),
    haptics: { signalImpact: jest.fn(), signalSuccess: jest.fn() },
    appSettings: { open: jest.fn() },
    appearance: { setColorScheme: jest.fn() },
    imageProcessor: {
      scalePhoto: jest.fn(async (uri) => uri),
      createThumbnail: jest.fn(async () => 'data:image/jpeg;base64,/9j/4A=='),
    },
    documentPicker: { pickInvoice: jest.fn(async () => null) },
    camera: {
      requestPermission: jest.fn(async () => true),
      Viewfinder: createFakeViewfinder(takePhoto),
      takePhoto,
    },
    PinMap,
    DateTimeDialog,
    SignaturePad,
    ...overrides,
  };
}
