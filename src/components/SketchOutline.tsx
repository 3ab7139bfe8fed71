import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useTheme } from '../hooks/useTheme';
import { buildSketchPath } from '../theme/sketchOutline';

/** How far the strokes may extend beyond the parent. */
const OVERFLOW = 6;

/** Draws two uneven strokes along the edge of its parent. */
export function SketchOutline() {
  const { colors } = useTheme();
  const [size, measureCanvas] = useLayoutSize();
  const width = size.width - 2 * OVERFLOW;
  const height = size.height - 2 * OVERFLOW;
  return (
    <View aria-hidden onLayout={measureCanvas} style={styles.canvas}>
      {width > 0 && (
        <Svg {...size} viewBox={`${-OVERFLOW} ${-OVERFLOW} ${size.width} ${size.height}`}>
          <G fill="none" stroke={colors.accent} strokeLinecap="round">
            <Path d={buildSketchPath(width, height, -4)} strokeWidth={1} opacity={0.5} />
            <Path d={buildSketchPath(width, height, 2.5)} strokeWidth={1.75} />
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: -OVERFLOW, pointerEvents: 'none' },
});
