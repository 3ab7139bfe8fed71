import { applyOpacity, transformShapes, type Bounds, type Shape } from './shapes';

/** Contains the shapes of any sprite. */
export const SPRITE_BOUNDS: Bounds = { x: -12, y: -12, width: 24, height: 24 };

/** One cycle of a looping animation. The sprite is transparent at both ends. */
export interface SpriteMotion {
  durationMs: number;
  travelX?: number;
  travelY?: number;
  /** The amplitude of the horizontal oscillation. */
  swayX?: number;
  /** The amplitude of the angular oscillation. */
  swayDegrees?: number;
  spinDegrees?: number;
  /** The scale at both ends of the cycle. It is 1 in the middle. */
  endScale?: number;
}

/** A small animated drawing: a particle, a floating heart or a piece of confetti. */
export interface Sprite {
  shapes: readonly Shape[];
  /** The position in the scene at the middle of the cycle. */
  x: number;
  y: number;
  /** The width of `SPRITE_BOUNDS` in scene units. */
  size: number;
  motion: SpriteMotion;
  /** The cycle's progress at time 0, from 0 to 1. */
  phase: number;
}

export interface SpritePose {
  offsetX: number;
  offsetY: number;
  rotation: number;
  scale: number;
  opacity: number;
}

/** The progress at which a sprite is drawn when nothing animates. */
export const STATIC_PROGRESS = 0.5;

export function getSpritePose({ motion, phase }: Sprite, progress: number): SpritePose {
  const {
    travelX = 0,
    travelY = 0,
    swayX = 0,
    swayDegrees = 0,
    spinDegrees = 0,
    endScale = 1,
  } = motion;
  const envelope = Math.sin(progress * Math.PI);
  const oscillation = Math.sin((progress * 1.5 + phase) * 2 * Math.PI);
  return {
    offsetX: travelX * (progress - STATIC_PROGRESS) + swayX * oscillation,
    offsetY: travelY * (progress - STATIC_PROGRESS),
    rotation: spinDegrees * (progress + phase) + swayDegrees * oscillation,
    scale: endScale + (1 - endScale) * envelope,
    opacity: Math.min(1, envelope * 1.6),
  };
}

/** Draws one frame of the animation, or the static poses when `elapsedMs` is omitted. */
export function drawSprites(sprites: readonly Sprite[], elapsedMs?: number): Shape[] {
  return sprites.map((sprite) => {
    const progress =
      elapsedMs === undefined
        ? STATIC_PROGRESS
        : (sprite.phase + elapsedMs / sprite.motion.durationMs) % 1;
    const { offsetX, offsetY, rotation, scale, opacity } = getSpritePose(sprite, progress);
    return transformShapes(
      {
        x: sprite.x + offsetX,
        y: sprite.y + offsetY,
        rotation,
        scale: (scale * sprite.size) / SPRITE_BOUNDS.width,
      },
      applyOpacity(opacity, sprite.shapes),
    );
  });
}
