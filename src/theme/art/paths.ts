import type { Point } from './shapes';

// Each `trace` function returns SVG path data. Closed outlines run clockwise, so concatenated
// outlines fill as their union.

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A template tag that rounds each interpolated number, so none has an exponent or 17 digits. */
export function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  return String.raw(commands, ...values.map(roundCoordinate));
}

/** `degrees` runs clockwise from 12 o'clock. */
export function getPolarPoint(radius: number, degrees: number, [x, y]: Point = [0, 0]): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

/** Lists `count` evenly spaced numbers from `first` to `last` inclusive. */
export function listSteps(first: number, last: number, count: number): number[] {
  const step = (last - first) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, index) => first + index * step);
}

/** Lists `count` evenly spaced angles around a circle, in degrees. */
export function listAngles(count: number): number[] {
  return listSteps(0, 360 - 360 / count, count);
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = formatPath`A${radiusX} ${radiusY} 0 0 1`;
  const left = formatPath`${x - radiusX} ${y}`;
  const right = formatPath`${x + radiusX} ${y}`;
  return `M${left}${arc} ${right}${arc} ${left}Z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  return traceEllipse(x, y, radius, radius);
}

export function traceDots(points: readonly Point[], radius: number): string {
  return points.map(([x, y]) => traceCircle(x, y, radius)).join('');
}

export function traceRect(x: number, y: number, width: number, height: number): string {
  return formatPath`M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function tracePolyline(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => formatPath`${x} ${y}`).join('L')}`;
}

/** Traces `count` lines that point away from `center`. */
export function traceSpokes(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  count: number,
): string {
  return listAngles(count)
    .map((angle) =>
      tracePolyline([
        getPolarPoint(innerRadius, angle, center),
        getPolarPoint(outerRadius, angle, center),
      ]),
    )
    .join('');
}

/** Traces a four-pointed star. */
export function traceSparkle(x: number, y: number, radius: number): string {
  const inset = radius * 0.14;
  return (
    formatPath`M${x} ${y - radius}Q${x + inset} ${y - inset} ${x + radius} ${y}` +
    formatPath`Q${x + inset} ${y + inset} ${x} ${y + radius}` +
    formatPath`Q${x - inset} ${y + inset} ${x - radius} ${y}` +
    formatPath`Q${x - inset} ${y - inset} ${x} ${y - radius}Z`
  );
}
