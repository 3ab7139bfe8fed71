import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../../components/art/Drawing';
import { MAX_HEART_LEVEL } from '../../../domain/dailyHeart';
import { useShouldAnimate } from '../../../hooks/useShouldAnimate';
import { useTheme } from '../../../hooks/useTheme';
import { drawHeartMask, HEART_BOUNDS, LIQUID_SIZE } from '../../../theme/liquidHeart';
import { Ripple } from './Ripple';
import { Wave } from './Wave';

interface LiquidHeartProps {
  level: number;
  size: number;
  /** Each change plays a ripple. */
  rippleKey: number;
}

/** Must be placed on a `Card`, whose colour masks the liquid. Only transforms are animated. */
export function LiquidHeart({ level, size, rippleKey }: LiquidHeartProps) {
  const { colors } = useTheme();
  const shouldAnimate = useShouldAnimate();
  const isFull = level === MAX_HEART_LEVEL;
  const mask = useMemo(() => drawHeartMask(colors, isFull), [colors, isFull]);
  const scale = size / HEART_BOUNDS.width;
  const liquidSize = LIQUID_SIZE * scale;
  return (
    <View style={[styles.heart, { width: size, height: size }]}>
      <View style={[styles.liquid, { width: liquidSize, height: liquidSize }]}>
        <Wave
          level={level}
          color={colors.accentSecondary}
          scale={scale}
          periodMs={5200}
          phase={0.4}
          elevation={0.7}
        />
        <Wave level={level} color={colors.accent} scale={scale} periodMs={3100} phase={0} />
      </View>
      <Drawing shapes={mask} bounds={HEART_BOUNDS} width={size} style={StyleSheet.absoluteFill} />
      {shouldAnimate && <Ripple key={rippleKey} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heart: { alignItems: 'center', justifyContent: 'center' },
  liquid: { overflow: 'hidden' },
});
