import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Drawing } from '../../../components/art/Drawing';
import { useTheme } from '../../../hooks/useTheme';
import { drawHeart, HEART_WIDTH } from '../../../theme/art/heart';
import { SPRITE_BOUNDS, STATIC_PROGRESS } from '../../../theme/art/sprites';
import { listFallingHearts, type FallingHeartLayout } from '../../../theme/heartRain';

export const FALL_DURATION_MS = 4500;

interface FallingHeartProps {
  layout: FallingHeartLayout;
  color: string;
  progress: SharedValue<number>;
}

function FallingHeart({ layout, color, progress }: FallingHeartProps) {
  const { x, size, swayX, startProgress, endProgress } = layout;
  const { width, height } = useWindowDimensions();
  const shapes = useMemo(() => [drawHeart(0, 0, HEART_WIDTH, color)], [color]);
  const motionStyle = useAnimatedStyle(() => {
    const fall = interpolate(progress.get(), [startProgress, endProgress], [0, 1], 'clamp');
    const sway = Math.sin(fall * 3 * Math.PI) * swayX;
    return {
      opacity: interpolate(fall, [0.8, 1], [0.95, 0], 'clamp'),
      transform: [
        { translateX: x * width - size / 2 + sway },
        { translateY: fall * (height + size) - size },
        { rotate: `${sway}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.heart, motionStyle]}>
      <Drawing shapes={shapes} bounds={SPRITE_BOUNDS} width={size} />
    </Animated.View>
  );
}

/** Falls once over the whole screen. With Reduce Motion the hearts stand still. */
export function FallingHearts() {
  const { colors } = useTheme();
  const [layouts] = useState(listFallingHearts);
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? STATIC_PROGRESS : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.linear }));
  }, [isMotionReduced, progress]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {layouts.map((layout, index) => (
        <FallingHeart
          key={index}
          layout={layout}
          color={index % 3 === 0 ? colors.accentSecondary : colors.accent}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  heart: { position: 'absolute', top: 0, left: 0 },
});
