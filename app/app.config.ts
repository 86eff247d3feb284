/// <reference types="node" />
import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { version } from '../package.json';
import colours from './assets/colours.json';

// Expo compiles this file, but not the TypeScript that it imports.
const { withUpiQueries }: typeof import('./plugins/with-upi-queries') = requireTypeScript(
  './plugins/with-upi-queries.ts',
  __filename,
);

const { APP_ID, EAS_BUILD, EAS_PROJECT_ID, EXPO_PUBLIC_SERVER_URL, GOOGLE_MAPS_API_KEY } = process.env;
const appId = APP_ID || 'com.homesaree.app';

if (EAS_BUILD && !EXPO_PUBLIC_SERVER_URL) {
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the shop's address. The app cannot be built without it.");
}

// Expo has one base path for all platforms, and only `expo export --platform web` should get it.
const exportingWeb = process.argv.some((argument) => /^(--platform=)?web$/.test(argument));

const locationReason =
  'Your location fills in an address when you ask, and shows a shopper where her stylist is during a trip.';

const config: ExpoConfig = {
  name: 'Home Saree',
  slug: 'home-saree',
  version,
  scheme: 'homesaree',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: colours.ivory,
  primaryColor: colours.maroon,
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colours.maroon,
    },
    // A backup would carry her cached addresses, and this install's push token, to another phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', lang: 'en-IN', favicon: './assets/favicon.png' },
  experiments: exportingWeb ? { baseUrl: '/app' } : {},
  extra: {
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
    ...(EAS_PROJECT_ID && { eas: { projectId: EAS_PROJECT_ID } }),
  },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: colours.ivory,
        dark: { image: './assets/splash.png', backgroundColor: colours.night },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: colours.maroon, defaultChannel: 'bookings' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationReason,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Shop staff choose photos of sarees for the catalogue.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    [
      'expo-build-properties',
      {
        // Only a build made for a shop on the local network may use plain http.
        android: { usesCleartextTraffic: EXPO_PUBLIC_SERVER_URL?.startsWith('http:') },
        ios: { enableSceneSupport: true },
      },
    ],
  ],
};

export default withUpiQueries(config);
