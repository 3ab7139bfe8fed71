import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { DISABLED_OPACITY, iconSize, MIN_TARGET_SIZE, radius } from '../theme/tokens';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'neutral' | 'accent' | 'plain';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'neutral',
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const backgroundColor = { neutral: colors.control, accent: colors.accent, plain: undefined }[
    variant
  ];
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled, style]}
    >
      <Icon
        size={iconSize.md}
        color={variant === 'accent' ? colors.accentForeground : colors.foreground}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
