import { existsSync } from 'node:fs';
import path from 'node:path';
import execa from 'execa';
import { AndroidConfig } from 'expo/config-plugins';
import { NATIVE_PROJECT_DIRECTORY, ROOT_DIRECTORY } from '../../../dev/scripts/paths';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const APP_DIRECTORY = path.join(NATIVE_PROJECT_DIRECTORY, 'android/app');

interface GradleProject {
  sourceDir: string;
}

function runAutolinking<Output>(command: string, projectDirectory: string): Output {
  const cliArguments = [command, '--platform', 'android', '--json'];
  const options = { cwd: projectDirectory, preferLocal: true };
  return JSON.parse(execa.sync('expo-modules-autolinking', cliArguments, options).stdout);
}

/** Returns the Gradle project directory of each library that is linked into the Android app. */
export function listLibraryDirectories(projectDirectory: string): string[] {
  const { modules } = runAutolinking<{ modules: { projects?: GradleProject[] }[] }>(
    'resolve',
    projectDirectory,
  );
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: GradleProject } }>;
  }>('react-native-config', projectDirectory);
  const libraries = [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return libraries.map(({ sourceDir }) => sourceDir).sort();
}

export function readAppManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(path.join(APP_DIRECTORY, MANIFEST_PATH));
}

/**
 * Merges the permissions of the app and its libraries, as Gradle does. The libraries' Maven
 * dependencies can add more, which only a Gradle build shows.
 */
export async function listMergedPermissions(): Promise<string[]> {
  const manifests = await Promise.all(
    [APP_DIRECTORY, ...listLibraryDirectories(ROOT_DIRECTORY)]
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const elements = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const permissions = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}
