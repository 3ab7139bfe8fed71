import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Drawing } from '../../../components/art/Drawing';
import { useTheme } from '../../../hooks/useTheme';
import { drawHeartOutline, HEART_BOUNDS } from '../../../theme/liquidHeart';

const RIPPLE_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

/** A heart outline that expands and fades once, on mount. */
export function Ripple({ size }: { size: number }) {
  const { colors } = useTheme();
  const shapes = useMemo(() => drawHeartOutline(colors.accent), [colors.accent]);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, RIPPLE_TIMING));
  }, [progress]);

  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + progress.get() * 0.3 }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.ripple, rippleStyle]}>
      <Drawing shapes={shapes} bounds={HEART_BOUNDS} width={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ ripple: { pointerEvents: 'none' } });
