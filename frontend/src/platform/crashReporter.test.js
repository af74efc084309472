import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

const CONFIG = { sentryDsn: 'https://publickey@sentry.example.org/1', appVersion: '1.0.0' };
const CLIENT = { name: 'Margaret Wilson', notes: 'Helped with showering', lat: -33.883412 };
const PRIVATE_TEXT = /Margaret|Wilson|showering|883412/;

const fetchMock = jest.fn(async () => new Response());
const previousHandler = jest.fn();
globalThis.fetch = fetchMock;
globalThis.ErrorUtils.setGlobalHandler(previousHandler);

/** Returns the bodies that the SDK's own transport has posted. */
async function readEnvelopes() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, { body }]) => body);
}

async function readEvent() {
  const [envelope] = await readEnvelopes();
  return JSON.parse(envelope.split('\n').at(-1));
}

function createPrivateError() {
  const message = `Cannot save ${JSON.stringify(CLIENT)}\n    at Margaret (Wilson St:33:883412)`;
  return Object.assign(new TypeError(message, { cause: new Error(CLIENT.notes) }), CLIENT);
}

afterEach(async () => {
  await Sentry.close();
  Sentry.getCurrentScope().setClient(undefined);
  Sentry.getIsolationScope().clear();
});

it('does not start the SDK without a DSN', () => {
  createCrashReporter({ appVersion: '1.0.0' }).reportError(createPrivateError());

  expect(Sentry.getClient()).toBeUndefined();
});

it.each([
  ['an error', createPrivateError()],
  ['an error with a private name', Object.assign(new Error(), { name: CLIENT.name })],
  ['an error with a private code', Object.assign(new Error(), { code: CLIENT.name })],
  ['a thrown string', CLIENT.notes],
  ['a thrown object', { [CLIENT.name]: CLIENT }],
])('sends %s without names, notes or coordinates', async (_, thrown) => {
  const { reportError } = createCrashReporter(CONFIG);
  Sentry.setUser({ username: CLIENT.name });
  Sentry.setExtra('client', CLIENT);
  Sentry.setContext('client', CLIENT);
  Sentry.setTag('lat', CLIENT.lat);
  Sentry.addBreadcrumb({ message: CLIENT.notes });

  reportError(thrown);

  expect(await readEnvelopes()).toEqual([expect.not.stringMatching(PRIVATE_TEXT)]);
});

it('sends an uncaught error without names, notes or coordinates', async () => {
  createCrashReporter(CONFIG);

  await globalThis.ErrorUtils.getGlobalHandler()(createPrivateError(), true);

  expect(await readEnvelopes()).toEqual([expect.not.stringMatching(PRIVATE_TEXT)]);
  expect(previousHandler).toHaveBeenCalledTimes(1);
});

it('sends the type, the code, the release and the frames of a Hermes bundle', async () => {
  const error = Object.assign(new RangeError('Full'), {
    code: 'storage_failed',
    stack: 'RangeError: Full\n    at saveNotes (address at index.android.bundle:1:4200)',
  });

  createCrashReporter(CONFIG).reportError(error);

  const exception = {
    type: 'RangeError',
    value: 'storage_failed',
    stacktrace: { frames: [{ function: 'saveNotes', lineno: 1 }] },
  };
  expect(await readEvent()).toMatchObject({
    release: 'visitseal@1.0.0',
    exception: { values: [exception] },
  });
});

it('leaves the native SDK off', () => {
  createCrashReporter(CONFIG);

  expect(Sentry.getClient().getOptions().enableNative).toBe(false);
});
