import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text, useToneColor, type TextTone } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import { applyAlpha } from '../../../theme/color';
import { iconSize, MIN_TARGET_SIZE, radius, spacing } from '../../../theme/tokens';

/** Text on this surface keeps a contrast of 4.5 over a white photo. */
const SURFACE_ALPHA = 0.75;

export function useOverlayColor(): string {
  return applyAlpha(useTheme().colors.background, SURFACE_ALPHA);
}

interface PillProps extends ViewProps {
  icon: LucideIcon;
  text: string;
  tone?: TextTone;
  /** Drawn behind the text. */
  background?: ReactNode;
}

/** A label over the photo. */
export function Pill({
  icon: Icon,
  text,
  tone = 'default',
  background,
  style,
  ...viewProps
}: PillProps) {
  const backgroundColor = useOverlayColor();
  const iconColor = useToneColor(tone);
  return (
    <View style={[styles.pill, { backgroundColor }, style]} {...viewProps}>
      {background}
      <View>
        <Icon size={iconSize.sm} color={iconColor} />
      </View>
      <Text variant="bodyStrong" tone={tone} maxScale={1.3} align="center" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  text: { flexShrink: 1 },
});
