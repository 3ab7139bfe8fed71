import { cp } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const LIBRARY_CLASS_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const CLASS_NAME = 'app.twoglow.widget.LauncherImageProvider';
const HOME_CATEGORY = 'android.intent.category.HOME';

const PROVIDERS = [
  { $: { 'android:name': LIBRARY_CLASS_NAME, 'tools:node': 'remove' } },
  {
    $: {
      'android:name': CLASS_NAME,
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'true',
    },
  },
];

/** Makes the default launcher visible to `resolveActivity` on Android 11 and later. */
const LAUNCHER_QUERY = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': HOME_CATEGORY } }],
    },
  ],
};

type Application = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: { 'android:name': string } }[];
};

const withProviderManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application: Application = AndroidConfig.Manifest.getMainApplicationOrThrow({ manifest });
    const providers = application.provider ?? [];
    if (providers.some(({ $ }) => $['android:name'] === CLASS_NAME)) return modConfig;
    application.provider = [...providers, ...PROVIDERS];
    manifest.queries.push(LAUNCHER_QUERY);
    return modConfig;
  });

const withProviderSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceRoot = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/java');
      const outputPath = path.join(sourceRoot, `${CLASS_NAME.replaceAll('.', '/')}.java`);
      await cp(path.join(__dirname, path.basename(outputPath)), outputPath);
      return modConfig;
    },
  ]);

/**
 * Replaces the library's image provider, which any app can read, with a subclass that checks its
 * caller. It stays exported, because the library grants the launcher no URI permission.
 */
export const withLauncherImageProvider: ConfigPlugin = (config) =>
  withProviderSource(withProviderManifest(config));
