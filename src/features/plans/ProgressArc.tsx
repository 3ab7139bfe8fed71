import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../components/art/Drawing';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { drawProgressArc, PROGRESS_ARC_BOUNDS } from '../../theme/art/progressArc';
import { spacing } from '../../theme/tokens';

export function ProgressArc({ progress }: { progress: number }) {
  const theme = useTheme();
  const [{ width }, measureFrame] = useLayoutSize();
  const shapes = useMemo(() => drawProgressArc(theme, progress), [theme, progress]);
  return (
    <View style={styles.frame} onLayout={measureFrame}>
      <Drawing shapes={shapes} bounds={PROGRESS_ARC_BOUNDS} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PROGRESS_ARC_BOUNDS.width / PROGRESS_ARC_BOUNDS.height,
    // The bounds include the glow, so this aligns the arc's ends with the text below.
    marginHorizontal: -spacing.md,
  },
});
