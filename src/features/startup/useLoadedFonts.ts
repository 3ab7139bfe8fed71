import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_600SemiBold_Italic } from '@expo-google-fonts/fraunces/600SemiBold_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { loadAsync, type FontSource } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import type { AppRuntime } from '../../runtime/appRuntime';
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

/**
 * `updateFonts` loads the fonts of the current language and no others. After a change of language,
 * `fonts` keeps its value until the new ones are loaded.
 */
export function useLoadedFonts({ locale, services }: AppRuntime) {
  const [fonts, setFonts] = useState(SYSTEM_FONTS);

  const updateFonts = useCallback(async () => {
    const { language } = locale.getState();
    const loadedFonts = await loadFonts(getFontSet(language), services.logger);
    if (locale.getState().language === language) setFonts(loadedFonts);
  }, [locale, services]);

  useEffect(() => locale.subscribe(() => void updateFonts()), [locale, updateFonts]);

  return { fonts, updateFonts };
}
