import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import colors from './src/constants/colors.json';

const APP_ID = 'com.example.smallbusinesscashier';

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
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "The app reaches the shop's server on the local network.",
    },
  },
  android: {
    package: APP_ID,
    // A backup restored on a second phone would bring this one's sale prefix and outbox with it.
    allowBackup: false,
    blockedPermissions: ['android.permission.RECORD_AUDIO'],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundImage: './assets/icon-background.png',
    },
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  plugins: [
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
