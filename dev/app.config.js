const productionConfig = require('../frontend/app.config');

const { plugins, ios, android, extra } = productionConfig;

// The production app's native settings under another name, so that both install side by side.
module.exports = {
  name: 'VisitSeal Dev',
  slug: 'visitseal-dev',
  platforms: ['ios', 'android', 'web'],
  orientation: productionConfig.orientation,
  userInterfaceStyle: productionConfig.userInterfaceStyle,
  icon: require.resolve('../frontend/assets/icon.png'),
  ios: { ...ios, bundleIdentifier: `${ios.bundleIdentifier}.dev` },
  android: { ...android, package: `${android.package}.dev`, adaptiveIcon: undefined },
  web: { output: 'single', name: 'VisitSeal', lang: 'en-AU' },
  extra,
  // The splash screen's image paths are relative to frontend/.
  plugins: plugins.filter(([name]) => name !== 'expo-splash-screen'),
};
