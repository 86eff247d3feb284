/// <reference types="node" />
import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';
import type { Translation } from '../domain/src/text/translation';
import { version } from '../package.json';
import colours from './assets/colours.json';

// Expo compiles this file, but not the TypeScript that it imports.
const { withUpiQueries, withoutBackgroundFetch }: typeof import('./plugins') = requireTypeScript(
  './plugins/index.ts',
  __filename,
);

const { languageCodes }: typeof import('../domain/src/text/languages') = requireTypeScript(
  '../domain/src/text/languages/index.ts',
  __filename,
);

function locationReasonIn(code: string): string {
  const file: { default: Translation } = requireTypeScript(
    `../domain/src/text/languages/${code}.ts`,
    __filename,
  );
  return file.default.locationReason;
}

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;
const projectId = process.env.EAS_PROJECT_ID;
const appId = process.env.APP_ID || 'com.homesaree.app';

if (process.env.EAS_BUILD && !serverUrl) {
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the shop's address. The app cannot be built without it.");
}

// Expo has one base path for all platforms, and only `expo export --platform web` should get it.
const exportingWeb = process.argv.some((argument) => /^(--platform=)?web$/.test(argument));

const locationReason =
  'Your location fills in an address when you ask, and shows a shopper where her stylist is during a trip.';

const cameraReason = 'Shop staff scan the tags on sarees.';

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
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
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
  locales: Object.fromEntries(
    languageCodes
      .filter((code) => code !== 'en')
      .map((code) => [code, { ios: { NSLocationWhenInUseUsageDescription: locationReasonIn(code) } }]),
  ),
  web: { output: 'single', lang: 'en-IN', favicon: './assets/favicon.png' },
  experiments: exportingWeb ? { baseUrl: '/app' } : {},
  extra: {
    hasGoogleMapsKey: Boolean(googleMapsKey),
    ...(projectId && { eas: { projectId } }),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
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
        cameraPermission: cameraReason,
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: cameraReason, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-localization', { supportedLocales: languageCodes }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    [
      'expo-build-properties',
      {
        // Only a build made for a shop on the local network may use plain http.
        android: { usesCleartextTraffic: serverUrl?.startsWith('http:') },
        ios: { enableSceneSupport: true },
      },
    ],
  ],
};

export default withoutBackgroundFetch(withUpiQueries(config));
