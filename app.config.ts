// Lets this file import TypeScript modules.
import 'tsx/cjs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { buildPermissionLocales } from './config/permissionLocales';
import { withAndroidWidgets } from './config/widgets/withAndroidWidgets';
import { withIosWidgets } from './config/widgets/withIosWidgets';
import { withoutPushEntitlement } from './config/withoutPushEntitlement';
import { withPrivacyManifests } from './config/withPrivacyManifests';
import { withStorageSize } from './config/withStorageSize';
import { version } from './package.json';
import { LANGUAGES } from './src/domain/languages';
import english from './src/i18n/locales/en.json';
import { DEFAULT_THEME } from './src/theme/themes';

const APPLICATION_ID = 'app.twoglow';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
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
  locales: buildPermissionLocales(),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    // The share sheet's "Save Image" and "Save Video" need it.
    infoPlist: { NSPhotoLibraryAddUsageDescription: english.permissions.savePhotos },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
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

export default withAndroidWidgets(
  withIosWidgets(withPrivacyManifests(withoutPushEntitlement(withStorageSize(config)))),
);
