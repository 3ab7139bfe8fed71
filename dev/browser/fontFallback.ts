import type { FontName } from '../../src/theme/fonts';

const SANS_SERIF_FONT_NAMES: FontName[] = ['DMSans_400Regular', 'DMSans_600SemiBold'];

/** For a glyph that a font lacks, a phone uses its sans-serif font, but a browser uses a serif. */
export function addSansSerifFallback(): void {
  const style = document.createElement('style');
  style.textContent = SANS_SERIF_FONT_NAMES.map(
    (name) => `[dir][style*="${name}"] { font-family: ${name}, sans-serif !important; }`,
  ).join('\n');
  document.head.append(style);
}
