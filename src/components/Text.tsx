import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTextStyle, type TextStyleOverrides } from '../hooks/useTextStyle';
import { useTheme } from '../hooks/useTheme';
import type { ResolvedColors } from '../theme/resolveTheme';
import type { TextVariant } from '../theme/typography';

const TONE_COLORS = {
  default: 'foreground',
  muted: 'mutedForeground',
  accent: 'accent',
  highlight: 'highlight',
  danger: 'danger',
  onAccent: 'accentForeground',
  disabled: 'disabledForeground',
} satisfies Record<string, keyof ResolvedColors>;

export type TextTone = keyof typeof TONE_COLORS;

export interface TextProps extends NativeTextProps, TextStyleOverrides {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

export function useToneColor(tone: TextTone): string {
  return useTheme().colors[TONE_COLORS[tone]];
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  size,
  maxScale,
  fontRole,
  style,
  ...textProps
}: TextProps) {
  const textStyle = useTextStyle(variant, { size, maxScale, fontRole });
  const color = useToneColor(tone);
  return (
    <NativeText
      allowFontScaling={false}
      // Keeps Korean words whole, as the system's labels do.
      lineBreakStrategyIOS="standard"
      style={[textStyle, { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
