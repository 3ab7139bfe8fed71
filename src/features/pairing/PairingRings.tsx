import Heart from 'lucide-react-native/icons/heart';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Entrance } from '../../components/Entrance';
import { useShouldAnimate } from '../../hooks/useShouldAnimate';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/tokens';

const RING_SIZE = 76;
const STROKE_WIDTH = 4;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const DOT_SPACING = (2 * Math.PI * RING_RADIUS) / 24;
const ROTATION_DURATION_MS = 24_000;
const APPROACH_SPRING = { duration: 900, dampingRatio: 0.7 };

/** The distance of each ring from the centre. */
const OFFSETS = { apart: 44, waiting: 21, joined: 19 };

export type RingsState = keyof typeof OFFSETS;

interface RingProps {
  color: string;
  /** -1 for the left ring, 1 for the right. */
  direction: number;
  offset: number;
  isDotted?: boolean;
  isRotating?: boolean;
}

function Ring({ color, direction, offset, isDotted = false, isRotating = false }: RingProps) {
  const currentOffset = useSharedValue(OFFSETS.apart);
  const degrees = useSharedValue(0);
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: direction * currentOffset.get() }, { rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => currentOffset.set(withSpring(offset, APPROACH_SPRING)), [currentOffset, offset]);

  useEffect(() => {
    if (!isRotating) return;
    const timing = { duration: ROTATION_DURATION_MS, easing: Easing.linear };
    degrees.set(withRepeat(withTiming(degrees.get() + 360, timing), -1));
    return () => cancelAnimation(degrees);
  }, [degrees, isRotating]);

  return (
    <Animated.View style={[styles.ring, ringStyle]}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle
          cx={RING_SIZE / 2}
          cy={RING_SIZE / 2}
          r={RING_RADIUS}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={isDotted ? [0.1, DOT_SPACING - 0.1] : undefined}
        />
      </Svg>
    </Animated.View>
  );
}

/** The two rings of the logo. The partner's ring is dotted until the devices are paired. */
export function PairingRings({ state }: { state: RingsState }) {
  const { colors } = useTheme();
  const shouldAnimate = useShouldAnimate();
  return (
    <View aria-hidden style={styles.rings}>
      {state !== 'apart' && (
        <View style={[styles.glow, { boxShadow: `0 0 36px 26px ${colors.glow}` }]} />
      )}
      <Ring color={colors.accent} direction={-1} offset={OFFSETS[state]} />
      <Ring
        color={colors.accentSecondary}
        direction={1}
        offset={OFFSETS[state]}
        isDotted={state !== 'joined'}
        isRotating={state === 'waiting' && shouldAnimate}
      />
      {state === 'joined' && (
        <Entrance index={6}>
          <Heart size={20} color={colors.accent} fill={colors.accent} />
        </Entrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { height: RING_SIZE + 40, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  glow: { position: 'absolute', width: 1, height: 1, borderRadius: radius.pill },
});
