import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme/tokens';
import { Card, type CardProps } from './Card';
import { SketchOutline } from './SketchOutline';

/** A screen has at most one. */
export function FeaturedCard({ style, children, ...cardProps }: Omit<CardProps, 'isHighlighted'>) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.containerRaised }, style]} {...cardProps}>
      <SketchOutline />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 0, padding: spacing.xl } });
