import { useContext } from 'react';
import type { TextStyle } from 'react-native';
import { TypographyContext } from '../context/TypographyContext';
import { getFontStyle, type FontRole } from '../theme/fonts';
import { MAX_TEXT_SCALE, typography, type TextVariant, type TypeStyle } from '../theme/typography';

export interface TextStyleOverrides {
  /** The font size before scaling. Line height and letter spacing keep the variant's ratios. */
  size?: number;
  maxScale?: number;
  fontRole?: FontRole;
}

/** The style includes the user's text scale, so its element must set `allowFontScaling={false}`. */
export function useTextStyle(variant: TextVariant, overrides: TextStyleOverrides = {}): TextStyle {
  const { fonts, textScale } = useContext(TypographyContext);
  const typeStyle: TypeStyle = typography[variant];
  const maxScale = overrides.maxScale ?? typeStyle.maxScale ?? MAX_TEXT_SCALE;
  const unscaledSize = overrides.size ?? typeStyle.fontSize;
  const fontSize = unscaledSize * Math.min(textScale, maxScale);
  return {
    ...getFontStyle(fonts, overrides.fontRole ?? typeStyle.fontRole),
    fontSize,
    lineHeight: Math.round((fontSize * typeStyle.lineHeight) / typeStyle.fontSize),
    letterSpacing:
      typeStyle.letterSpacing && (unscaledSize * typeStyle.letterSpacing) / typeStyle.fontSize,
    textTransform: typeStyle.textTransform,
  };
}
