import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Drawing } from '../../../components/art/Drawing';
import { useShouldAnimate } from '../../../hooks/useShouldAnimate';
import { drawWave, LIQUID_SIZE, WAVE_BOUNDS, WAVE_OFFSETS } from '../../../theme/liquidHeart';

/** Underdamped, so the surface overshoots as a liquid does. */
const LEVEL_SPRING = { damping: 9, stiffness: 70, mass: 1 };

interface WaveProps {
  level: number;
  color: string;
  /** Points per unit of the heart's coordinates. */
  scale: number;
  periodMs: number;
  /** The initial horizontal shift, in wavelengths. */
  phase: number;
  /** Raises the surface, in units of the heart's coordinates. */
  elevation?: number;
}

export function Wave({ level, color, scale, periodMs, phase, elevation = 0 }: WaveProps) {
  const shapes = useMemo(() => drawWave(color), [color]);
  const isMoving = useShouldAnimate() && level > 0;
  const targetOffset = (WAVE_OFFSETS[level] ?? 0) - elevation;
  const offset = useSharedValue(targetOffset);
  const shift = useSharedValue(phase);

  useEffect(() => {
    offset.set(withSpring(targetOffset, LEVEL_SPRING));
  }, [offset, targetOffset]);

  useEffect(() => {
    if (!isMoving) return;
    const timing = { duration: periodMs, easing: Easing.linear };
    shift.set(withRepeat(withTiming(shift.get() + 1, timing), -1));
    return () => cancelAnimation(shift);
  }, [isMoving, periodMs, shift]);

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -(shift.get() % 1) * LIQUID_SIZE * scale },
      { translateY: Math.max(0, offset.get()) * scale },
    ],
  }));

  return (
    <Animated.View style={[styles.wave, motionStyle]}>
      <Drawing shapes={shapes} bounds={WAVE_BOUNDS} width={WAVE_BOUNDS.width * scale} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ wave: { position: 'absolute', top: 0, left: 0 } });
