import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../theme/tokens';
import { SpringPressable } from './SpringPressable';

export interface CardProps {
  onPress?: () => void;
  /** The accessible name, which replaces the card's content for a screen reader. */
  label?: string;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ onPress, label, isHighlighted = false, style, children }: CardProps) {
  const { colors } = useTheme();
  const borderColor = isHighlighted ? colors.accentSecondary : colors.border;
  const cardStyle = [styles.card, { backgroundColor: colors.container, borderColor }, style];
  if (onPress) {
    return (
      <SpringPressable aria-label={label} onPress={() => onPress()} style={cardStyle}>
        {children}
      </SpringPressable>
    );
  }
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'group' : undefined}
      aria-label={label}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, borderWidth: 1, padding: spacing.lg },
});
