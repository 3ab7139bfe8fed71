import { useEffect, type PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../theme/tokens';

const START_OFFSET = 14;

interface EntranceProps {
  /** The position among the siblings that enter one after another. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

export function Entrance({ index = 0, style, children }: PropsWithChildren<EntranceProps>) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));

  useEffect(() => {
    const timing = { duration: motion.slowMs, easing: Easing.out(Easing.cubic) };
    progress.set(withDelay(index * motion.staggerMs, withTiming(1, timing)));
  }, [index, progress]);

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
