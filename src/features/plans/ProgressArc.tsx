import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../components/art/Drawing';
import { useTheme } from '../../hooks/useTheme';
import { drawProgressArc, PROGRESS_ARC_BOUNDS } from '../../theme/art/progressArc';
import { spacing } from '../../theme/tokens';

export function ProgressArc({ progress }: { progress: number }) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const shapes = useMemo(() => drawProgressArc(theme, progress), [theme, progress]);
  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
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
