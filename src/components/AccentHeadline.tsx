import { Text, type TextProps } from './Text';

/** Splitting by this pattern leaves the accented parts at the odd indices. */
const ACCENT_PATTERN = /<accent>(.*?)<\/accent>/;

interface AccentHeadlineProps extends Pick<TextProps, 'variant' | 'align' | 'size' | 'style'> {
  /** For example `Invite your <accent>person</accent>`. */
  text: string;
}

export function AccentHeadline({
  text,
  variant = 'headline',
  size,
  ...textProps
}: AccentHeadlineProps) {
  return (
    <Text role="heading" variant={variant} size={size} {...textProps}>
      {text.split(ACCENT_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={variant} size={size} tone="accent" fontRole="titleAccent">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
