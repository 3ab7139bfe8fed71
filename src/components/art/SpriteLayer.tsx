import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useShouldAnimate } from '../../hooks/useShouldAnimate';
import { listSteps, roundCoordinate } from '../../theme/art/paths';
import {
  getSpritePose,
  SPRITE_BOUNDS,
  STATIC_PROGRESS,
  type Sprite,
} from '../../theme/art/sprites';
import { Drawing } from './Drawing';

const KEYFRAME_PERCENTAGES = listSteps(0, 100, 21);

function getPoseStyle(sprite: Sprite, progress: number, sceneScale: number) {
  const { offsetX, offsetY, rotation, scale, opacity } = getSpritePose(sprite, progress);
  return {
    opacity: roundCoordinate(opacity),
    transform: [
      { translateX: roundCoordinate(offsetX * sceneScale) },
      { translateY: roundCoordinate(offsetY * sceneScale) },
      { rotate: `${roundCoordinate(rotation)}deg` },
      { scale: roundCoordinate(scale) },
    ],
  };
}

function getAnimationStyle(sprite: Sprite, sceneScale: number) {
  const keyframes = KEYFRAME_PERCENTAGES.map(
    (percentage) => [`${percentage}%`, getPoseStyle(sprite, percentage / 100, sceneScale)] as const,
  );
  return {
    animationName: Object.fromEntries(keyframes),
    animationDuration: sprite.motion.durationMs,
    animationDelay: -Math.round(sprite.phase * sprite.motion.durationMs),
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  } as const;
}

interface SpriteViewProps {
  sprite: Sprite;
  scale: number;
  originY: number;
  isPlaying: boolean;
}

function SpriteView({ sprite, scale, originY, isPlaying }: SpriteViewProps) {
  const isMotionReduced = useReducedMotion();
  const motionStyle = useMemo(
    () =>
      isMotionReduced
        ? getPoseStyle(sprite, STATIC_PROGRESS, scale)
        : getAnimationStyle(sprite, scale),
    [isMotionReduced, sprite, scale],
  );
  return (
    <Animated.View
      style={{
        position: 'absolute',
        left: (sprite.x - sprite.size / 2) * scale,
        top: (sprite.y - sprite.size / 2 - originY) * scale,
        animationPlayState: isPlaying ? 'running' : 'paused',
        ...motionStyle,
      }}
    >
      <Drawing shapes={sprite.shapes} bounds={SPRITE_BOUNDS} width={sprite.size * scale} />
    </Animated.View>
  );
}

interface SpriteLayerProps {
  sprites: readonly Sprite[];
  /** Points per scene unit. */
  scale: number;
  /** The scene's y at the top edge of the parent view. */
  originY?: number;
  testID?: string;
}

/** Animates `sprites` with keyframes, so that no JavaScript runs between frames. */
export const SpriteLayer = memo(function SpriteLayer({
  sprites,
  scale,
  originY = 0,
  testID,
}: SpriteLayerProps) {
  const isPlaying = useShouldAnimate();
  return (
    <View testID={testID} style={[StyleSheet.absoluteFill, styles.layer]}>
      {sprites.map((sprite, index) => (
        <SpriteView
          key={index}
          sprite={sprite}
          scale={scale}
          originY={originY}
          isPlaying={isPlaying}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
