import { createContext } from 'react';
import { SYSTEM_FONTS, type FontSet } from '../theme/fonts';

interface Typography {
  /** Only fonts that have finished loading. */
  fonts: FontSet;
  textScale: number;
}

export const TypographyContext = createContext<Typography>({ fonts: SYSTEM_FONTS, textScale: 1 });
