import { execFileSync } from 'node:child_process';

const MAPS_API_KEY = 'maps-api-key';

function introspectConfig(environment) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment },
    },
  );
  const { _internal, extra } = JSON.parse(output);
  return { ..._internal.modResults, extra };
}

let ios;
let android;
let extra;

beforeAll(() => {
  ({ ios, android, extra } = introspectConfig({ GOOGLE_MAPS_ANDROID_API_KEY: MAPS_API_KEY }));
});

describe('Info.plist', () => {
  it('asks only for the camera and for location while in use', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('refuses plain HTTP', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('follows the system colour scheme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

it('has no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

describe('Android manifest', () => {
  function getApplication() {
    return android.manifest.manifest.application[0];
  }

  it('keeps only the permissions that the app uses', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('keeps records out of backups and device-to-device transfers', () => {
    expect(getApplication().$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('refuses plain HTTP', () => {
    expect(getApplication().$['android:usesCleartextTraffic']).toBe('false');
  });

  it('gives notifications their own icon', () => {
    expect(JSON.stringify(android.manifest)).toContain('@drawable/notification_icon');
  });

  it('takes the Maps key from the environment', () => {
    expect(getApplication()['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': MAPS_API_KEY },
    });
  });
});

it('raises the size limit of AsyncStorage on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '2048',
  });
});

it('tells the app that a Maps key is set', () => {
  expect(extra.hasAndroidMapsKey).toBe(true);
});

it('tells the app that no Maps key is set', () => {
  expect(introspectConfig({ GOOGLE_MAPS_ANDROID_API_KEY: '' }).extra.hasAndroidMapsKey).toBe(false);
});
