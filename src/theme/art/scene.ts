import type { Theme } from '../themeTypes';
import { createVerticalGradient } from './gradients';
import { traceRect } from './paths';
import { SCENE_BOTTOM_Y, SCENE_BOUNDS, SCENE_WIDTH } from './sceneLayout';
import { fillPath, type Shape } from './shapes';

export function drawScene({ colors }: Theme): Shape[] {
  const sky = createVerticalGradient(0, SCENE_BOTTOM_Y, colors.gradientStart, colors.background);
  return [fillPath(traceRect(0, SCENE_BOUNDS.y, SCENE_WIDTH, SCENE_BOUNDS.height), sky)];
}
