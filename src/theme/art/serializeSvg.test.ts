import { createVerticalGradient } from './gradients';
import { serializeSvg } from './serializeSvg';
import { fillPath, strokePath, transformShapes } from './shapes';

const BOUNDS = { x: 0, y: -5, width: 20, height: 10 };
const PATH = 'M0 0H5V5Z';

it('uses bounds as the viewBox', () => {
  expect(serializeSvg([], BOUNDS)).toContain('viewBox="0 -5 20 10"');
});

it('hyphenates presentation attributes', () => {
  const svg = serializeSvg([strokePath(PATH, '#FF0000', 2, 0.5)], BOUNDS);

  expect(svg).toContain('stroke="#FF0000" stroke-opacity="0.5" stroke-width="2"');
});

it('does not fill a stroked path', () => {
  expect(serializeSvg([strokePath(PATH, '#FF0000', 2)], BOUNDS)).toContain('fill="none"');
});

it('defines a shared gradient once', () => {
  const shape = fillPath(PATH, createVerticalGradient(0, 5, '#000000', '#FFFFFF'));

  const svg = serializeSvg([shape, shape], BOUNDS);

  expect(svg.match(/id="[^"]+"|url\([^)]+\)/g)).toEqual([
    'id="gradient-0"',
    'url(#gradient-0)',
    'url(#gradient-0)',
  ]);
});

it('scales, then rotates, then translates a group', () => {
  const group = transformShapes({ x: 3, y: 4, scaleX: 2, rotation: 90 }, []);

  expect(serializeSvg([group], BOUNDS)).toContain('transform="matrix(0 2 -1 0 3 4)"');
});
