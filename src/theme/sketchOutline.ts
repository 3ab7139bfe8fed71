import { radius } from './tokens';

/**
 * Returns SVG path data for one pen stroke around a card. Each side bends by `bend` points, and the
 * end of the stroke passes its start.
 */
export function buildSketchPath(width: number, height: number, bend: number): string {
  const corner = radius.lg + 2;
  return [
    `M ${corner} 0`,
    `C ${width * 0.35} ${-bend} ${width * 0.65} ${bend} ${width - corner} 0`,
    `A ${corner} ${corner} 0 0 1 ${width} ${corner}`,
    `Q ${width + bend * 0.6} ${height / 2} ${width} ${height - corner}`,
    `A ${corner} ${corner} 0 0 1 ${width - corner} ${height}`,
    `C ${width * 0.6} ${height + bend} ${width * 0.3} ${height - bend} ${corner} ${height}`,
    `A ${corner} ${corner} 0 0 1 0 ${height - corner}`,
    `Q ${-bend * 0.6} ${height / 2} 0 ${corner}`,
    `C 0 ${corner * 0.2} ${corner * 0.6} ${-bend} ${corner * 2} ${-bend}`,
  ].join(' ');
}
