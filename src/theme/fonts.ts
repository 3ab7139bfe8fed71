import { isCjkLanguage, type Language } from '../domain/languages';

export type FontName =
  | 'Fraunces_600SemiBold'
  | 'Fraunces_600SemiBold_Italic'
  | 'DMSans_400Regular'
  | 'DMSans_600SemiBold'
  | 'DMMono_500Medium'
  | 'Literata_600SemiBold'
  | 'Onest_400Regular'
  | 'Onest_600SemiBold';

export type FontRole = 'numeral' | 'title' | 'titleAccent' | 'text' | 'textStrong' | 'code';

/** A role without a font uses the system font. */
export type FontSet = Partial<Record<FontRole, FontName>>;

export const SYSTEM_FONTS: FontSet = {};

const LATIN_FONTS: FontSet = {
  numeral: 'Fraunces_600SemiBold',
  title: 'Fraunces_600SemiBold',
  titleAccent: 'Fraunces_600SemiBold_Italic',
  text: 'DMSans_400Regular',
  textStrong: 'DMSans_600SemiBold',
  code: 'DMMono_500Medium',
};

/** Fraunces and DM Sans have no Cyrillic. Literata's italic is omitted: it would add 250 KB. */
const CYRILLIC_FONTS: FontSet = {
  numeral: 'Literata_600SemiBold',
  title: 'Literata_600SemiBold',
  titleAccent: 'Literata_600SemiBold',
  text: 'Onest_400Regular',
  textStrong: 'Onest_600SemiBold',
  code: 'DMMono_500Medium',
};

const CJK_FONTS: FontSet = { numeral: 'Fraunces_600SemiBold', code: 'DMMono_500Medium' };

export function getFontSet(language: Language): FontSet {
  if (isCjkLanguage(language)) return CJK_FONTS;
  return language === 'ru' ? CYRILLIC_FONTS : LATIN_FONTS;
}

/** A bundled font has one weight. Adding `fontWeight` to it makes Android use the system font. */
export function getFontStyle(
  fonts: FontSet,
  role: FontRole,
): { fontFamily: FontName } | { fontWeight: '400' | '600' } {
  const fontFamily = fonts[role];
  return fontFamily ? { fontFamily } : { fontWeight: role === 'text' ? '400' : '600' };
}
