import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { expect, test } from '@playwright/test';
import { NATIVE_PROJECT_DIRECTORY } from '../../dev/scripts/paths';

const ALLOWED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds it, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readPlist(fileName: string, targetName = 'Twoglow') {
  const filePath = path.join(NATIVE_PROJECT_DIRECTORY, 'ios', targetName, fileName);
  return plist.parse(readFileSync(filePath, 'utf8'));
}

test('Info.plist has exactly the allowed usage descriptions', () => {
  const keys = Object.keys(readPlist('Info.plist'));

  const usageKeys = keys.filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual(ALLOWED_USAGE_DESCRIPTIONS);
});

test('the background modes are those of the scheduled task', () => {
  expect(readPlist('Info.plist').UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
});

test('the app group is the only entitlement', () => {
  expect(Object.keys(readPlist('Twoglow.entitlements'))).toEqual([
    'com.apple.security.application-groups',
  ]);
});

test('the widget extension has its own privacy manifest', () => {
  expect(readPlist('PrivacyInfo.xcprivacy', 'ExpoWidgetsTarget').NSPrivacyAccessedAPITypes).toEqual(
    readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes,
  );
});

test('the privacy manifest declares the anonymous uid as collected', () => {
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeUserID' }),
  );
});

test('the privacy manifest declares no tracking', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});

for (const category of ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults']) {
  test(`the privacy manifest gives a reason for the ${category} API`, () => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
    });
  });
}
