import type { Shape } from './shapes';

export interface SceneDefinition {
  /** The sky behind the counter's last line, below the ring, and at the horizon. */
  skyColors: readonly [upper: string, lower: string, horizon: string];
  /** Draws from back to front, in the coordinates of `SCENE_BOUNDS`. */
  drawLandscape: () => Shape[];
}
