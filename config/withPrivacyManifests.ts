import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { TARGET_NAME, type XcodeProject } from './widgets/withIosWidgets';

const MANIFEST_FILE_NAME = 'PrivacyInfo.xcprivacy';

const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1', '1C8F.1'],
};

/** What the server can read. Keep it equal to the privacy answers in docs/store-listing.md. */
const COLLECTED_DATA_TYPES = ['UserID', 'PurchaseHistory', 'ProductInteraction'];

const BASE_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

const APP_MANIFEST = {
  ...BASE_MANIFEST,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

const withExtensionManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    await writeFile(
      path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME, MANIFEST_FILE_NAME),
      plist.build(BASE_MANIFEST),
    );
    const project = modConfig.modResults as XcodeProject;
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: MANIFEST_FILE_NAME,
      groupName: TARGET_NAME,
      isBuildFile: true,
      project,
      targetUuid: project.findTargetKey(TARGET_NAME),
    });
    return modConfig;
  });

/**
 * Apple requires a manifest in each executable's bundle, and expo-widgets gives its extension none.
 * Apply this inside `withIosWidgets`, whose mods then run first and create the resources phase.
 */
export const withPrivacyManifests: ConfigPlugin = (config) =>
  withExtensionManifest({ ...config, ios: { ...config.ios, privacyManifests: APP_MANIFEST } });
