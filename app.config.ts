// Lets this file import TypeScript, and by "@/".
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ACCENT, DARK, LIGHT } from '@/lib/theme/palette';
import { version } from '@/package.json';
import { withNoAndroidTransfer } from '@/plugins/with-no-android-transfer';
import { withNoIosBackup } from '@/plugins/with-no-ios-backup';
import { withRoomForRecords } from '@/plugins/with-room-for-records';

const APP_ID = 'app.vastufloorplan';

// The default is the release configuration. Only this variant may use the network, which Metro needs.
const isDevelopment = process.env.APP_VARIANT === 'development';

const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];
const UNUSED_PERMISSIONS = ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
const blocked = isDevelopment ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, ...NETWORK_PERMISSIONS];

const config: ExpoConfig = {
  name: 'Vastu Floor Plan',
  slug: 'vastu-floor-plan',
  version,
  scheme: 'vastufloorplan',
  icon: './assets/icon.png',
  // On its side, a phone has no room for a field above the keyboard.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // For "Save Image" in the share sheet, which otherwise stops the app.
      NSPhotoLibraryAddUsageDescription: 'Save a report’s picture to your photos.',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: blocked.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT.sage,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    // An app built with the iOS 27 SDK is stopped at launch unless it has scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: LIGHT.page,
        dark: { backgroundColor: DARK.page },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a floor plan from your photos. It stays on this device.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default withRoomForRecords(withNoAndroidTransfer(withNoIosBackup(config)));
