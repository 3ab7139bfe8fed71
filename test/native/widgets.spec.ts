import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { AndroidConfig } from 'expo/config-plugins';
import { NATIVE_PROJECT_DIRECTORY, ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { WIDGET_NAMES } from '../../src/domain/widgets';
import { listLibraryDirectories, readAppManifest } from './support/androidManifests';

function readIosFile(filePath: string) {
  return readFileSync(path.join(NATIVE_PROJECT_DIRECTORY, 'ios', filePath), 'utf8');
}

function readAndroidFile(filePath: string) {
  return readFileSync(
    path.join(NATIVE_PROJECT_DIRECTORY, 'android/app/src/main', filePath),
    'utf8',
  );
}

test('the Xcode project has a widget extension', () => {
  expect(readIosFile('Twoglow.xcodeproj/project.pbxproj')).toContain('ExpoWidgetsTarget.appex');
  expect(readIosFile('ExpoWidgetsTarget/Info.plist')).toContain('com.apple.widgetkit-extension');
});

test('the extension declares the five widgets', () => {
  const declaredNames = readIosFile('ExpoWidgetsTarget/index.swift').match(/\w+Widget(?=\(\))/g);

  expect(declaredNames).toEqual(WIDGET_NAMES);
});

for (const target of ['Twoglow', 'ExpoWidgetsTarget']) {
  test(`${target} belongs to the app group`, () => {
    expect(readIosFile(`${target}/${target}.entitlements`)).toContain('>group.app.twoglow<');
  });
}

test('the extension bundles its picker translations', () => {
  expect(readIosFile('Twoglow.xcodeproj/project.pbxproj')).toContain(
    'Localizable.xcstrings in Resources',
  );
});

test('Android has the five widget providers', async () => {
  const { receiver } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest());

  expect(receiver?.map(({ $ }) => $['android:name'])).toEqual(
    WIDGET_NAMES.map((name) => `.widget.${name}`),
  );
});

test('Android updates each widget every 30 minutes', () => {
  for (const name of WIDGET_NAMES) {
    const providerInfo = readAndroidFile(`res/xml/widgetprovider_${name.toLowerCase()}.xml`);

    expect(providerInfo).toContain('updatePeriodMillis="1800000"');
  }
});

test('the Android picker text is translatable', () => {
  const elements = readAndroidFile('res/values/strings.xml').match(/<string name="widget_\w+">/g);

  expect(elements).toHaveLength(2 * WIDGET_NAMES.length);
});

test('the caller-checking image provider replaces the public one', () => {
  const manifest = readAndroidFile('AndroidManifest.xml');

  expect(manifest).toContain('RNWidgetImageProvider" tools:node="remove"');
  expect(manifest).toContain('"app.twoglow.widget.LauncherImageProvider"');
  expect(readAndroidFile('java/app/twoglow/widget/LauncherImageProvider.java')).not.toBe('');
});

test('expo-widgets is not linked into the Android app', () => {
  expect(listLibraryDirectories(ROOT_DIRECTORY).join('\n')).not.toContain('expo-widgets');
});
