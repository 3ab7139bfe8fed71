import { expect, test } from '@playwright/test';
import { AndroidConfig } from 'expo/config-plugins';
import { listMergedPermissions, readAppManifest } from './support/androidManifests';

const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  // expo-image-picker needs it to open the camera on Android 9 and earlier.
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

test('the app and its libraries request exactly the allowed permissions', async () => {
  expect(await listMergedPermissions()).toEqual(ALLOWED_PERMISSIONS);
});

for (const name of ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']) {
  test(`no dependency can add ${name}`, async () => {
    const { manifest } = await readAppManifest();

    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    });
  });
}

test('Android does not back up the app data', async () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest());

  expect(application.$['android:allowBackup']).toBe('false');
});
