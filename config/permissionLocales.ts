import type { ExpoConfig } from 'expo/config';
import { LANGUAGES, type Language } from '../src/domain/languages';
import { getCatalogue } from '../src/i18n/catalogues';

function buildUsageDescriptions(language: Language): Record<string, string> {
  const { permissions } = getCatalogue(language);
  return {
    NSCameraUsageDescription: permissions.camera,
    NSMicrophoneUsageDescription: permissions.microphone,
    NSPhotoLibraryUsageDescription: permissions.photos,
    NSPhotoLibraryAddUsageDescription: permissions.savePhotos,
  };
}

/** Prebuild writes each entry to an InfoPlist.strings file. Android's prompts have no app text. */
export function buildPermissionLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: buildUsageDescriptions(language) }]),
  );
}
