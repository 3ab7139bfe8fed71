import { LANGUAGES, type Language } from '../../src/domain/languages';
import { getCatalogue, type Catalogue } from '../../src/i18n/catalogues';

/** Each widget's name and description in the system's widget picker. */
export type PickerText = Catalogue['widgets']['picker'];

export const ENGLISH_PICKER_TEXT: PickerText = getCatalogue('en').widgets.picker;

/** Reads the picker text of every catalogue, English included. */
export function readPickerTranslations(): { language: Language; text: PickerText }[] {
  return LANGUAGES.map((language) => ({ language, text: getCatalogue(language).widgets.picker }));
}
