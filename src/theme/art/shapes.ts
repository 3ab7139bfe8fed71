/**
 * The vector format of all art. It holds only what react-native-svg, an SVG string and Canvas 2D
 * draw identically, and it serializes to JSON. Fills use the nonzero rule. Caps and joins are round.
 */
export type Shape = PathShape | GroupShape;

export interface PathShape {
  /** SVG path data. */
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  opacity?: number;
}

export interface GroupShape {
  matrix: Matrix;
  children: readonly Shape[];
}

/** The arguments of SVG's `matrix()` and of Canvas 2D's `transform()`. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export type Point = readonly [x: number, y: number];

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A `#RRGGBB` colour, or a gradient in the coordinates of its path. */
export type Paint = string | Gradient;

export type GradientStop = readonly [offset: number, color: string, opacity: number];

export type Gradient =
  | { type: 'linear'; start: Point; end: Point; stops: readonly GradientStop[] }
  | { type: 'radial'; center: Point; radius: number; stops: readonly GradientStop[] };

/** Applied in this order: scale, rotation, translation. */
export interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  /** Multiplies `scale`. -1 mirrors horizontally. */
  scaleX?: number;
  scaleY?: number;
  /** Degrees, clockwise. */
  rotation?: number;
}

export function isGroup(shape: Shape): shape is GroupShape {
  return 'children' in shape;
}

export function fillPath(path: string, fill: Paint, opacity = 1): PathShape {
  return { path, fill, opacity };
}

export function strokePath(
  path: string,
  stroke: Paint,
  strokeWidth: number,
  opacity = 1,
): PathShape {
  return { path, stroke, strokeWidth, opacity };
}

export function transformShapes(
  { x = 0, y = 0, scale = 1, scaleX = 1, scaleY = 1, rotation = 0 }: Transform,
  children: readonly Shape[],
): GroupShape {
  const cosine = Math.cos((rotation * Math.PI) / 180) * scale;
  const sine = Math.sin((rotation * Math.PI) / 180) * scale;
  return {
    matrix: [cosine * scaleX, sine * scaleX, -sine * scaleY, cosine * scaleY, x, y],
    children,
  };
}

/** Multiplies the opacity of each path. A group has none, since that needs an offscreen layer. */
export function applyOpacity(opacity: number, shapes: readonly Shape[]): Shape[] {
  return shapes.map((shape) =>
    isGroup(shape)
      ? { ...shape, children: applyOpacity(opacity, shape.children) }
      : { ...shape, opacity: (shape.opacity ?? 1) * opacity },
  );
}
