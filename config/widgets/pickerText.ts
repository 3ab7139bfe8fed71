import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, type Language } from '../../src/domain/languages';
import english from '../../src/i18n/locales/en/widgets.json';

/** Each widget's name and description in the system's widget picker. */
export type PickerText = typeof english.picker;

export const ENGLISH_PICKER_TEXT: PickerText = english.picker;

/** Reads the picker text of every catalogue, English included. */
export function readPickerTranslations(): { language: Language; text: PickerText }[] {
  return LANGUAGES.flatMap((language) => {
    const filePath = path.join(__dirname, '../../src/i18n/locales', language, 'widgets.json');
    if (!existsSync(filePath)) return [];
    const catalogue = JSON.parse(readFileSync(filePath, 'utf8')) as typeof english;
    return [{ language, text: catalogue.picker }];
  });
}
