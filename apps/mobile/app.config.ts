import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import colors from './src/constants/colors.json';

const APP_ID = process.env.APP_ID || 'com.example.smallbusinesscashier';

/** A phone refuses an update with a lower number. By default 1.2.3 is 10203. */
function readBuildNumber(): number {
  const ofVersion = version.split('.').reduce((sum, part) => sum * 100 + parseInt(part), 0);
  const number = Number(process.env.BUILD_NUMBER || ofVersion);
  if (Number.isInteger(number) && number >= 1 && number <= 2_100_000_000) return number;
  throw new Error('BUILD_NUMBER must be a whole number from 1 to 2100000000.');
}

const buildNumber = readBuildNumber();

// Expo's template and our libraries ask for these, and the app uses none.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

// The plugin uploads source maps during a build, which fails without a Sentry project.
const crashReporting = process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : [];

const cameraPermission = 'The camera scans barcodes and takes product and clock-in photos.';

const config: ExpoConfig = {
  name: 'Small Business Cashier',
  slug: 'small-business-cashier',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "The app reaches the shop's server on the local network.",
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    // A backup restored on a second phone would bring this one's sale prefix and outbox with it.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundImage: './assets/icon-background.png',
    },
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  extra: {
    // The names under which Sentry's build steps upload the source maps.
    crashReports: { release: `${APP_ID}@${version}+${buildNumber}`, dist: String(buildNumber) },
  },
  plugins: [
    './plugins/android-manifest',
    './plugins/release-signing',
    './plugins/async-storage-size',
    // The app itself accepts http:// only for private addresses.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'A picture that you choose becomes the photo of a product.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['id', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: colors.light.page,
        dark: { backgroundColor: colors.dark.page },
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    ...crashReporting,
  ],
};

export default config;
