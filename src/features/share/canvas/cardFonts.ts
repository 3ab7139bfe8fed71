import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_600SemiBold_Italic } from '@expo-google-fonts/fraunces/600SemiBold_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import type { FontSet } from '../../../theme/fonts';
import { CARD_FONT_ROLES } from './textRuns';

/** A WebView cannot use the app's loaded fonts. In its bundle, a font module exports a URL. */
const FONT_FACES = Object.entries({
  DMSans_600SemiBold,
  Fraunces_600SemiBold,
  Fraunces_600SemiBold_Italic,
  Literata_600SemiBold,
  Onest_600SemiBold,
}).map(([name, url]) => ({ name, face: new FontFace(name, `url("${url}")`, { weight: '600' }) }));

/** Never rejects: the canvas uses the system font in place of one that fails to load. */
export async function loadCardFonts(fonts: FontSet): Promise<void> {
  const usedFaces = FONT_FACES.filter(({ name }) =>
    CARD_FONT_ROLES.some((role) => fonts[role] === name),
  );
  await Promise.allSettled(
    usedFaces.map(async ({ face }) => document.fonts.add(await face.load())),
  );
}
