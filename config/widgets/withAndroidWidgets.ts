import path from 'node:path';
import {
  AndroidConfig,
  withDangerousMod,
  withStringsXml,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';
import { MINUTE_MS } from '../../src/domain/durations';
import { WIDGET_NAMES, type WidgetName } from '../../src/domain/widgets';
import { ENGLISH_PICKER_TEXT, readPickerTranslations, type PickerText } from './pickerText';
import { withLauncherImageProvider } from './withLauncherImageProvider';

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * MINUTE_MS;

const FONT_PATHS = [
  require.resolve('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
  require.resolve('@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf'),
  require.resolve('@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf'),
];

const WIDTH_BY_NAME: Record<WidgetName, Pick<Widget, 'minWidth' | 'targetCellWidth'>> = {
  SmartWidget: { minWidth: '110dp', targetCellWidth: 4 },
  NextReunionWidget: { minWidth: '110dp', targetCellWidth: 2 },
  NextPlanWidget: { minWidth: '110dp', targetCellWidth: 2 },
  PlanListWidget: { minWidth: '250dp', targetCellWidth: 4 },
  BoardWidget: { minWidth: '250dp', targetCellWidth: 4 },
};

/** Follows the name that the library gives to a description resource. */
function getResourceName(name: WidgetName, field: 'name' | 'description'): string {
  return `widget_${name.toLowerCase()}_${field}`;
}

/** `previewImage` is absolute, because the dev project extends this config from another directory. */
function buildWidgetConfig(
  name: WidgetName,
): Omit<Widget, 'previewImage'> & { previewImage: string } {
  return {
    ...WIDTH_BY_NAME[name],
    name,
    label: `@string/${getResourceName(name, 'name')}`,
    description: ENGLISH_PICKER_TEXT[name].description,
    previewImage: path.join(__dirname, '../../assets/widgets', `${name}.png`),
    minHeight: '110dp',
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

function buildStringResources(text: PickerText): AndroidConfig.Resources.ResourceItemXML[] {
  return WIDGET_NAMES.flatMap((name) =>
    (['name', 'description'] as const).map((field) =>
      AndroidConfig.Resources.buildResourceItem({
        name: getResourceName(name, field),
        value: text[name][field],
      }),
    ),
  );
}

/** Adds the names, and replaces the library's descriptions, which it marks as untranslatable. */
const withDefaultPickerText: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    AndroidConfig.Strings.setStringItem(
      buildStringResources(ENGLISH_PICKER_TEXT),
      modConfig.modResults,
    );
    return modConfig;
  });

const withPickerTranslations: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceRoot = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const { language, text } of readPickerTranslations()) {
        await XML.writeXMLAsync({
          path: path.join(
            resourceRoot,
            `values-b+${language.replace('-', '+')}`,
            'widget_strings.xml',
          ),
          xml: { resources: { string: buildStringResources(text) } },
        });
      }
      return modConfig;
    },
  ]);

export const withAndroidWidgets: ConfigPlugin = (config) => {
  const settings = { fonts: FONT_PATHS, widgets: WIDGET_NAMES.map(buildWidgetConfig) };
  config.plugins = [...(config.plugins ?? []), ['react-native-android-widget', settings]];
  // The mods of `config.plugins` run first, so these can replace the library's output.
  return withDefaultPickerText(withPickerTranslations(withLauncherImageProvider(config)));
};
