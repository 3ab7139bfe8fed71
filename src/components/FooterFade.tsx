import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { applyAlpha } from '../theme/color';
import { spacing } from '../theme/tokens';

/** A gradient above a pinned footer of `color`, into which the scrolling content blends. */
export function FooterFade({ color }: { color: string }) {
  return <LinearGradient colors={[applyAlpha(color, 0), color]} style={styles.gradient} />;
}

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
