import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ResolvedColors } from '../theme/resolveTheme';
import { DISABLED_OPACITY, iconSize, MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { SpringPressable } from './SpringPressable';
import { Text, useToneColor, type TextTone } from './Text';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'default',
  plain: 'muted',
  link: 'accent',
  destructive: 'danger',
} satisfies Record<string, TextTone>;

type ButtonVariant = keyof typeof LABEL_TONES;

interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getSurfaceStyle(variant: ButtonVariant, colors: ResolvedColors): ViewStyle {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.accent, boxShadow: `0 4px 22px ${colors.glow}` };
    case 'secondary':
      return { backgroundColor: colors.control };
    case 'destructive':
      return { borderWidth: 1.5, borderColor: colors.danger };
    case 'plain':
    case 'link':
      return { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm };
  }
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const tone = LABEL_TONES[variant];
  const labelColor = useToneColor(tone);
  const isCompact = size === 'compact';
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        getSurfaceStyle(variant, colors),
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.accent, colors.accentGradientEnd]}
          start={{ x: 0.3, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={labelColor} />}
        {Icon && !isLoading && (
          <Icon size={isCompact ? iconSize.sm : iconSize.md} color={labelColor} />
        )}
        <Text
          variant={isCompact ? 'calloutStrong' : 'bodyStrong'}
          tone={tone}
          align="center"
          maxScale={1.6}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: radius.xl, paddingVertical: spacing.sm },
  regular: { minHeight: 54, paddingHorizontal: spacing.xl },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
  gradient: { borderRadius: radius.xl },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
