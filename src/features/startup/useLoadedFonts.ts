import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_600SemiBold_Italic } from '@expo-google-fonts/fraunces/600SemiBold_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { loadAsync, type FontSource } from 'expo-font';
import type { Language } from '../../domain/languages';
import { useLanguage } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import type { Logger } from '../../services/Logger';
import { getFontSet, SYSTEM_FONTS, type FontName, type FontSet } from '../../theme/fonts';

const FONT_SOURCES: Record<FontName, FontSource> = {
  DMMono_500Medium,
  DMSans_400Regular,
  DMSans_600SemiBold,
  Fraunces_600SemiBold,
  Fraunces_600SemiBold_Italic,
  Literata_600SemiBold,
  Onest_400Regular,
  Onest_600SemiBold,
};

/** Resolves to `fonts`, or to the system fonts if one fails to load. */
async function loadFonts(fonts: FontSet, logger: Logger): Promise<FontSet> {
  try {
    await loadAsync(
      Object.fromEntries(Object.values(fonts).map((name) => [name, FONT_SOURCES[name]])),
    );
    return fonts;
  } catch (error) {
    logger.logError('Failed to load the fonts', error);
    return SYSTEM_FONTS;
  }
}

/** Loads the fonts of `language` and no others. */
export function getFontsQuery(language: Language, logger: Logger) {
  const fonts = getFontSet(language);
  return queryOptions({
    queryKey: ['fonts', fonts],
    queryFn: () => loadFonts(fonts, logger),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** After a change of language, returns the previous fonts until the new ones are loaded. */
export function useLoadedFonts(): FontSet {
  const { logger } = useRuntime().services;
  const { data = SYSTEM_FONTS } = useQuery({
    ...getFontsQuery(useLanguage(), logger),
    placeholderData: keepPreviousData,
  });
  return data;
}
