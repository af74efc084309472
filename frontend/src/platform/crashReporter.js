import * as Sentry from '@sentry/react-native';

const BUNDLE_FILE_PATTERN = /(bundle|\.js)$/;
const ERROR_TYPE_PATTERN = /^[A-Za-z]*Error$/;
const ERROR_CODE_PATTERN = /^[A-Za-z]+(_[A-Za-z]+)+$/;

/** A stack starts with the message, whose lines can parse as frames. */
function keepBundleFrames(event) {
  for (const { stacktrace } of event.exception.values) {
    if (!stacktrace) continue;
    stacktrace.frames = stacktrace.frames.filter(({ filename }) =>
      BUNDLE_FILE_PATTERN.test(filename),
    );
  }
  return event;
}

/** Copies only fields that cannot hold a user's text. The error's `code` replaces its message. */
function scrubEvent(event, { originalException }) {
  const { event_id, timestamp, platform, level, release, environment, sdk, debug_meta } = event;
  const code = originalException?.code;
  const values = event.exception.values.map(({ type, stacktrace, mechanism }) => ({
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    value: ERROR_CODE_PATTERN.test(code) ? String(code) : '[message removed]',
    stacktrace,
    mechanism: { type: mechanism.type, handled: mechanism.handled },
  }));
  const metadata = { event_id, timestamp, platform, level, release, environment, sdk, debug_meta };
  return { ...metadata, exception: { values } };
}

/** Also reports uncaught errors and unhandled rejections. Without `sentryDsn` it does nothing. */
export function createCrashReporter({ sentryDsn, appVersion }) {
  if (!sentryDsn) return { reportError() {} };

  Sentry.init({
    dsn: sentryDsn,
    release: `visitseal@${appVersion}`,
    // The native SDKs send events, with breadcrumbs and a device id, that `beforeSend` never sees.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      // Before the rewrite, which gives every frame the bundle's file name.
      { name: 'BundleFrames', processEvent: keepBundleFrames },
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
