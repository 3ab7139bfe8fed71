import type { Bounds } from './shapes';

/**
 * The coordinate system of every scene and sprite: one unit is one point on a 390-point screen.
 * A scene is `gradientStart` at its top edge and `background` at its bottom edge.
 */
export const SCENE_BOUNDS: Bounds = { x: 0, y: -80, width: 390, height: 630 };

export const SCENE_WIDTH = SCENE_BOUNDS.width;
export const SCENE_BOTTOM_Y = SCENE_BOUNDS.y + SCENE_BOUNDS.height;

/** Scenes draw only sky inside the ring, so text there keeps its contrast. */
export const RING_CENTER = { x: 195, y: 228 };

/** Home's header ends here. */
export const HEADER_BOTTOM_Y = 102;

/** Decorations end here. Below it, the ground fades to `background` and content may cover it. */
export const LANDSCAPE_BOTTOM_Y = 476;
