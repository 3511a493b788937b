// Without a key for its platform, the phone app draws the roads on a plain background.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

module.exports = {
  name: 'Traffic Console',
  slug: 'traffic-console',
  scheme: 'traffic',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.traffic.console', supportsTablet: true },
  android: { package: 'org.traffic.console' },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-localization',
    'expo-notifications',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: { googleMaps: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) } },
  experiments: { reactCompiler: true },
};
