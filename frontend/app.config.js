const APPLICATION_ID = 'au.com.visitseal.app';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

module.exports = {
  name: 'VisitSeal',
  slug: 'visitseal',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#0F766E',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking is for a debug build, which loads its bundle from Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F8FAFC',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0F172A' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'VisitSeal records where you are when you start and end a session, as proof of the visit. It does not track you in between.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'VisitSeal uses the camera to add photos and paper invoices to the record of a visit.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // Its backup rules also keep the records out of Android's device-to-device transfer, which
    // ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [require.resolve('./plugins/withAsyncStorageSize'), { sizeMb: 2048 }],
    require.resolve('./plugins/withoutCleartextTraffic'),
    require.resolve('./plugins/withoutIcloudBackup'),
    require.resolve('./plugins/withoutPushEntitlement'),
    // Android draws only an icon's outline, which for the app icon is a plain disc. This plugin is
    // last because plugins run in reverse order, and it adds the push entitlement.
    ['expo-notifications', { icon: require.resolve('./assets/notification-icon.png') }],
  ],
};
