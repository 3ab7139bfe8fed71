import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { WIDGET_NAMES } from '../../src/domain/widgets';
import { IOS_FAMILIES_BY_NAME } from './iosFamilies';
import { ENGLISH_PICKER_TEXT, readPickerTranslations } from './pickerText';

/** The name that expo-widgets gives to the extension's target, group and directory. */
export const TARGET_NAME = 'ExpoWidgetsTarget';
const STRING_CATALOG_NAME = 'Localizable.xcstrings';

/** The methods used here of the `xcode` package, which has no type declarations. */
export interface XcodeProject {
  hasFile: (filePath: string) => { lastKnownFileType: string } | false;
  findTargetKey: (name: string) => string;
  addBuildPhase: (files: string[], type: string, comment: string, targetUuid: string) => void;
}

/** SwiftUI uses the English literals in the generated Swift as localization keys. */
function buildStringCatalog(): object {
  const translations = readPickerTranslations();
  const entries = WIDGET_NAMES.flatMap((name) =>
    (['name', 'description'] as const).map((field): [string, object] => {
      const localizations = translations.map(({ language, text }): [string, object] => [
        language,
        { stringUnit: { state: 'translated', value: text[name][field] } },
      ]);
      return [
        ENGLISH_PICKER_TEXT[name][field],
        { localizations: Object.fromEntries(localizations) },
      ];
    }),
  );
  return { version: '1.0', sourceLanguage: 'en', strings: Object.fromEntries(entries) };
}

const withPickerTranslations: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    await writeFile(
      path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME, STRING_CATALOG_NAME),
      JSON.stringify(buildStringCatalog(), null, 2),
    );
    const project = modConfig.modResults as XcodeProject;
    if (project.hasFile(STRING_CATALOG_NAME)) return modConfig;
    const targetUuid = project.findTargetKey(TARGET_NAME);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: STRING_CATALOG_NAME,
      groupName: TARGET_NAME,
      isBuildFile: true,
      project,
      targetUuid,
    });
    // The `xcode` package does not recognize the file extension.
    const fileReference = project.hasFile(STRING_CATALOG_NAME);
    if (fileReference) fileReference.lastKnownFileType = 'text.json.xcstrings';
    return modConfig;
  });

export const withIosWidgets: ConfigPlugin = (config) => {
  const applicationId = config.ios?.bundleIdentifier;
  if (!applicationId) throw new Error('ios.bundleIdentifier must be set');
  const settings = {
    bundleIdentifier: `${applicationId}.widgets`,
    groupIdentifier: `group.${applicationId}`,
    widgets: WIDGET_NAMES.map((name) => ({
      name,
      displayName: ENGLISH_PICKER_TEXT[name].name,
      description: ENGLISH_PICKER_TEXT[name].description,
      ios: { supportedFamilies: IOS_FAMILIES_BY_NAME[name] },
    })),
  };
  config.plugins = [...(config.plugins ?? []), ['expo-widgets', settings]];
  // The mods of `config.plugins` run first, so the library has created the target by then.
  return withPickerTranslations(config);
};
