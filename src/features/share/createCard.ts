import type { Language } from '../../domain/languages';
import { listFloatingHearts, listParticles } from '../../theme/art/particles';
import { drawScene } from '../../theme/art/scene';
import { getFontSet } from '../../theme/fonts';
import type { Theme } from '../../theme/themeTypes';
import type { Card } from './canvas/Card';

const CYRILLIC_CHARACTER = /[\u0400-\u04FF]/;

export interface CardSources extends Pick<Card, 'format' | 'content' | 'names' | 'appName'> {
  theme: Theme;
  language: Language;
}

/** Includes the theme's art as shapes, so that the WebView's bundle needs none of the scenes. */
export function createCard({ theme, language, ...fields }: CardSources): Card {
  const hasCyrillic = CYRILLIC_CHARACTER.test(fields.content.title + fields.names);
  return {
    ...fields,
    theme: { colors: theme.colors, mode: theme.mode },
    fonts: getFontSet(hasCyrillic ? 'ru' : language),
    scene: drawScene(theme),
    particles: listParticles(theme),
    hearts: listFloatingHearts(theme),
  };
}
