import { mixColors } from '../color';
import type { Theme } from '../themeTypes';
import { traceRect } from './paths';
import type { SceneDefinition } from './SceneDefinition';
import { SCENE_BOTTOM_Y, SCENE_BOUNDS, SCENE_WIDTH } from './sceneLayout';
import { getScene } from './sceneRegistry';
import { fillPath, type GradientStop, type Shape } from './shapes';

const HORIZON_Y = 415;
const FADE_TOP_Y = 458;
/** The fade extends past the scene, to cover shapes that do. */
const FADE_OVERFLOW = 60;
const FADE_OPACITIES = [0, 0.2, 0.6, 0.9, 1, 1];

function drawSky(
  { colors, mode }: Theme,
  [upper, lower, horizon]: SceneDefinition['skyColors'],
): Shape {
  const middle = mixColors(
    colors.gradientStart,
    colors.gradientMiddle,
    mode === 'dark' ? 0.5 : 0.22,
  );
  // The mixed stops ease the changes of slope, which would otherwise show as bands.
  const stops: GradientStop[] = [
    [0, colors.gradientStart, 1],
    [0.42, middle, 1],
    [0.6, mixColors(middle, upper, 0.36), 1],
    [0.73, upper, 1],
    [0.81, mixColors(upper, lower, 0.42), 1],
    [0.88, lower, 1],
    [1, horizon, 1],
  ];
  return fillPath(traceRect(0, SCENE_BOUNDS.y, SCENE_WIDTH, SCENE_BOUNDS.height), {
    type: 'linear',
    start: [0, 0],
    end: [0, HORIZON_Y],
    stops,
  });
}

function drawBottomFade(color: string): Shape {
  const stops = FADE_OPACITIES.map((opacity, index): GradientStop => [
    index / (FADE_OPACITIES.length - 1),
    color,
    opacity,
  ]);
  return fillPath(
    traceRect(0, FADE_TOP_Y, SCENE_WIDTH, SCENE_BOTTOM_Y - FADE_TOP_Y + FADE_OVERFLOW),
    { type: 'linear', start: [0, FADE_TOP_Y], end: [0, SCENE_BOTTOM_Y], stops },
  );
}

/** Draws the theme's sky, landscape and decoration. Shapes overflow `SCENE_BOUNDS`, so clip them. */
export function drawScene(theme: Theme): Shape[] {
  const { skyColors, drawLandscape } = getScene(theme.decorationId);
  return [drawSky(theme, skyColors), ...drawLandscape(), drawBottomFade(theme.colors.background)];
}
