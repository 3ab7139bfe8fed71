import { applyAlpha, mixColors } from './color';
import type { Theme, ThemeColors } from './themeTypes';

interface DerivedColors {
  border: string;
  /** A translucent fill that shows on every background. */
  control: string;
  scrim: string;
  shadow: string;
  sheet: string;
  glow: string;
  danger: string;
  dangerForeground: string;
  /** The second accent where it has enough contrast for text, otherwise the first. */
  highlight: string;
  /** Ends a gradient that starts at `accent` and lies behind `accentForeground`. */
  accentGradientEnd: string;
  disabledForeground: string;
  switchThumb: string;
}

export type ResolvedColors = ThemeColors & DerivedColors;

export interface ResolvedTheme extends Theme {
  colors: ResolvedColors;
}

const BLACK = '#000000';
const WHITE = '#FFFFFF';

function deriveColors({ mode, colors }: Theme): DerivedColors {
  const isDark = mode === 'dark';
  return {
    border: applyAlpha(colors.foreground, 0.09),
    control: applyAlpha(colors.foreground, isDark ? 0.09 : 0.07),
    scrim: isDark ? applyAlpha(BLACK, 0.6) : applyAlpha(colors.foreground, 0.45),
    shadow: applyAlpha(BLACK, isDark ? 0.45 : 0.16),
    sheet: isDark ? mixColors(colors.gradientMiddle, colors.background, 0.4) : colors.background,
    glow: applyAlpha(colors.accent, isDark ? 0.3 : 0.25),
    danger: isDark ? '#FF9C94' : '#A31515',
    dangerForeground: isDark ? '#2B0906' : WHITE,
    highlight: isDark ? colors.accentSecondary : colors.accent,
    accentGradientEnd: mixColors(colors.accent, colors.accentSecondary, isDark ? 0.75 : 0.2),
    disabledForeground: applyAlpha(colors.foreground, 0.3),
    switchThumb: WHITE,
  };
}

/** Adds the colours that follow from the palette and mode of `theme`. */
export function resolveTheme(theme: Theme): ResolvedTheme {
  return { ...theme, colors: { ...theme.colors, ...deriveColors(theme) } };
}
