import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion } from '../theme/tokens';
import { playHaptic, type HapticKind } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  haptic?: HapticKind;
}

export function SpringPressable({
  role = 'button',
  haptic = 'press',
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: SpringPressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function shrinkTarget(event: GestureResponderEvent): void {
    scale.set(withSpring(motion.pressedScale, motion.spring));
    onPressIn?.(event);
  }

  function restoreTarget(event: GestureResponderEvent): void {
    scale.set(withSpring(1, motion.spring));
    onPressOut?.(event);
  }

  function pressWithHaptic(event: GestureResponderEvent): void {
    playHaptic(haptic);
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      role={role}
      style={[style, scaleStyle]}
      onPressIn={shrinkTarget}
      onPressOut={restoreTarget}
      onPress={onPress && pressWithHaptic}
      {...pressableProps}
    />
  );
}
