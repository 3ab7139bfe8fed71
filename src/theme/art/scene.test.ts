import { THEMES, type Theme } from '../themes';
import { listCelebrationConfetti, listFloatingHearts, listParticles } from './particles';
import { drawRing } from './ring';
import { drawScene } from './scene';
import { SCENE_BOUNDS } from './sceneLayout';
import { getScene } from './sceneRegistry';
import { serializeSvg } from './serializeSvg';
import { isGroup, type Shape } from './shapes';
import { drawSprites } from './sprites';

/** Each path is a native view, and the theme grid shows eight scenes at once. */
const MAX_PATH_COUNT = 200;
const ARGUMENT_COUNTS: Record<string, number> = {
  m: 2,
  l: 2,
  h: 1,
  v: 1,
  c: 6,
  s: 4,
  q: 4,
  t: 2,
  a: 7,
  z: 0,
};

function listPaths(shapes: readonly Shape[]): string[] {
  return shapes.flatMap((shape) => (isGroup(shape) ? listPaths(shape.children) : [shape.path]));
}

function isValidCommand(command: string): boolean {
  const numbers = command.match(/-?\d*\.?\d+/g) ?? [];
  return numbers.length === ARGUMENT_COUNTS[command.charAt(0).toLowerCase()];
}

function drawAllArt(theme: Theme): Shape[] {
  const sprites = [listParticles, listFloatingHearts, listCelebrationConfetti].flatMap(
    (listSprites) => listSprites(theme),
  );
  return [...drawScene(theme), ...drawSprites(sprites), ...drawRing(theme, 0.5)];
}

it('has a separate scene for each theme', () => {
  const scenes = THEMES.map(({ decorationId }) => getScene(decorationId));

  expect(new Set(scenes).size).toBe(THEMES.length);
});

describe.each(THEMES)('$name', (theme) => {
  // A browser draws a malformed path up to the error, but react-native-svg throws on Android.
  it('has only well-formed path commands', () => {
    const commands = listPaths(drawAllArt(theme)).flatMap((path) => path.split(/(?=[a-z])/i));

    expect(commands.filter((command) => !isValidCommand(command))).toEqual([]);
  });

  it('has only finite numbers', () => {
    expect(serializeSvg(drawAllArt(theme), SCENE_BOUNDS)).not.toMatch(/NaN|Infinity|undefined/);
  });

  it('is deterministic', () => {
    expect(JSON.stringify(drawAllArt(theme))).toBe(JSON.stringify(drawAllArt(theme)));
  });

  it('stays within the path limit', () => {
    expect(listPaths(drawScene(theme)).length).toBeLessThanOrEqual(MAX_PATH_COUNT);
  });
});
