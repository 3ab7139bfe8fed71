import { drawGlow } from '../glow';
import { createFadeGradient, createVerticalGradient } from '../gradients';
import { formatPath, listSteps, traceEllipse, traceRect } from '../paths';
import { createSeededRandom, scatterPoints } from '../random';
import { SCENE_BOTTOM_Y, SCENE_WIDTH } from '../sceneLayout';
import { applyOpacity, fillPath, strokePath, transformShapes, type Shape } from '../shapes';

/** Fills the scene below `horizonY` with rippled water. */
export function drawWater(
  horizonY: number,
  farColor: string,
  nearColor: string,
  rippleColor: string,
): Shape[] {
  const ripples = scatterPoints(
    { x: -10, y: horizonY + 4, width: SCENE_WIDTH, height: 76 },
    34,
  ).map(([x, y]) => formatPath`M${x} ${y}h${6 + (y - horizonY) * 0.24}`);
  return [
    fillPath(
      traceRect(0, horizonY, SCENE_WIDTH, SCENE_BOTTOM_Y - horizonY),
      createVerticalGradient(horizonY, horizonY + 70, farColor, nearColor),
    ),
    strokePath(ripples.join(''), rippleColor, 0.9, 0.45),
  ];
}

/** Draws the broken column of light that a lamp, the sun or the moon leaves on water. */
export function drawLightReflection(
  x: number,
  topY: number,
  width: number,
  color: string,
): Shape[] {
  const getRandom = createSeededRandom(x);
  const glints = listSteps(0, 1, 12).map((depth) => {
    const centerX = x + getRandom(-0.22, 0.22) * width;
    const radiusX = getRandom(0.25, 0.6) * width * (1 - depth * 0.4);
    return traceEllipse(centerX, topY + 2 + depth * 52, radiusX, 0.9);
  });
  return [
    transformShapes({ x, y: topY + 22, scaleX: width / 34 }, [drawGlow(0, 0, 36, color, 0.25)]),
    fillPath(glints.join(''), createFadeGradient([0, topY], [0, topY + 80], color), 0.9),
  ];
}

/** Draws `shapes` over their faint mirror image. The waterline is y = 0. */
export function addMirrorImage(shapes: readonly Shape[]): Shape[] {
  return [transformShapes({ scaleY: -0.55 }, applyOpacity(0.16, shapes)), ...shapes];
}
