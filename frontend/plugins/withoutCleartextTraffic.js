const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Refuses plain HTTP on Android. The manifest of a debug build overrides this to reach Metro. */
module.exports = function withoutCleartextTraffic(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return manifestConfig;
  });
};
