import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { WIDGET_NAMES } from '../../../src/domain/widgets';

const APP_GROUP = '<string>group.app.twoglow</string>';
const EXTENSION_DIRECTORY = 'ios/ExpoWidgetsTarget';
const XCODE_PROJECT_PATH = 'ios/Twoglow.xcodeproj/project.pbxproj';
const ANDROID_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;

type ExpectedContent = [filePath: string, text: string];

const EXPECTED_CONTENTS: ExpectedContent[] = [
  [XCODE_PROJECT_PATH, 'com.apple.product-type.app-extension'],
  [XCODE_PROJECT_PATH, 'Localizable.xcstrings in Resources'],
  [`${EXTENSION_DIRECTORY}/Info.plist`, 'com.apple.widgetkit-extension'],
  [`${EXTENSION_DIRECTORY}/ExpoWidgetsTarget.entitlements`, APP_GROUP],
  ['ios/Twoglow/Twoglow.entitlements', APP_GROUP],
  [MANIFEST_PATH, 'RNWidgetImageProvider" tools:node="remove"'],
  [MANIFEST_PATH, 'app.twoglow.widget.LauncherImageProvider'],
  [`${ANDROID_DIRECTORY}/java/app/twoglow/widget/LauncherImageProvider.java`, 'openFile'],
  ...WIDGET_NAMES.flatMap((name): ExpectedContent[] => [
    [`${EXTENSION_DIRECTORY}/index.swift`, `${name}()`],
    [MANIFEST_PATH, `<receiver android:name=".widget.${name}" android:exported="false"`],
    [`${ANDROID_DIRECTORY}/res/values/strings.xml`, `name="widget_${name.toLowerCase()}_name"`],
    [
      `${ANDROID_DIRECTORY}/res/xml/widgetprovider_${name.toLowerCase()}.xml`,
      'updatePeriodMillis="1800000"',
    ],
  ]),
];

/** Checks the iOS extension, its app group and the Android providers that `expo prebuild` wrote. */
export function checkWidgets(projectDirectory: string): void {
  for (const [filePath, text] of EXPECTED_CONTENTS) {
    const content = readFileSync(path.join(projectDirectory, filePath), 'utf8');
    assert.ok(content.includes(text), `${filePath} does not contain ${text}`);
  }
}
