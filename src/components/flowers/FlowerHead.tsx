import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { FlowerType } from '../../domain/recordData';
import type { Shape } from '../../theme/art/shapes';
import { drawFlowerHead, FLOWER_BOUNDS } from '../../theme/flowers/flowerHeads';
import { Drawing } from '../art/Drawing';

const BLOOM_TIMING = { duration: 800, easing: Easing.out(Easing.back(1.6)) };
const LAYER_DELAY_MS = 90;
const TWIST_DEGREES = 35;

interface BloomingLayerProps {
  layer: Shape;
  index: number;
  size: number;
}

/** Grows from a bud. Neighbouring layers untwist in opposite directions, as petals unfurl. */
function BloomingLayer({ layer, index, size }: BloomingLayerProps) {
  const shapes = useMemo(() => [layer], [layer]);
  const progress = useSharedValue(0);
  const twistDegrees = index % 2 === 0 ? -TWIST_DEGREES : TWIST_DEGREES;

  useEffect(() => {
    progress.set(withDelay(index * LAYER_DELAY_MS, withTiming(1, BLOOM_TIMING)));
  }, [progress, index]);

  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 3),
    transform: [
      { scale: 0.15 + 0.85 * progress.get() },
      { rotate: `${twistDegrees * (1 - progress.get())}deg` },
    ],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Drawing shapes={shapes} bounds={FLOWER_BOUNDS} width={size} />
    </Animated.View>
  );
}

interface FlowerHeadProps {
  type: FlowerType;
  size: number;
  /** Plays the bloom animation once, when this becomes true or `type` changes. */
  shouldBloom?: boolean;
}

export function FlowerHead({ type, size, shouldBloom = false }: FlowerHeadProps) {
  const layers = useMemo(() => drawFlowerHead(type), [type]);
  if (!shouldBloom) return <Drawing shapes={layers} bounds={FLOWER_BOUNDS} width={size} />;
  return (
    <View key={type} style={{ width: size, height: size }}>
      {layers.map((layer, index) => (
        <BloomingLayer key={index} layer={layer} index={index} size={size} />
      ))}
    </View>
  );
}
