// Lets this file import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import path from 'node:path';
import { withAndroidWidgets } from './config/widgets/withAndroidWidgets';
import { withIosWidgets } from './config/widgets/withIosWidgets';
import { withStorageSize } from './config/withStorageSize';
import { version } from './package.json';
import { LANGUAGES } from './src/domain/languages';
import english from './src/i18n/locales/en';
import { DEFAULT_THEME } from './src/theme/themes';

const APPLICATION_ID = 'app.twoglow';
const { accent, background, gradientMiddle } = DEFAULT_THEME.colors;

/** Absolute, because the dev project extends this config from another directory. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

const config: ExpoConfig = {
  name: 'Twoglow',
  slug: 'twoglow',
  scheme: 'twoglow',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: background,
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1', '3B52.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('monochrome-icon.png'),
      backgroundColor: gradientMiddle,
    },
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: {
    firebase: {
      apiKey: process.env.FIREBASE_API_KEY,
      appId: process.env.FIREBASE_APP_ID,
      projectId: process.env.FIREBASE_PROJECT_ID,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    [
      'expo-audio',
      { microphonePermission: english.permissions.microphone, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.permissions.camera,
        photosPermission: english.permissions.photos,
        microphonePermission: english.permissions.microphone,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: accent }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: background },
    ],
  ],
};

export default withAndroidWidgets(withIosWidgets(withStorageSize(config)));
