import { isGroup, type Bounds, type Gradient, type Paint, type Shape } from './shapes';

export type SvgTag = 'defs' | 'g' | 'linearGradient' | 'path' | 'radialGradient' | 'stop';

export interface SvgElement {
  tag: SvgTag;
  /** Names are in camel case, as React takes them. */
  attributes: Record<string, string | number>;
  children: SvgElement[];
}

export function formatViewBox({ x, y, width, height }: Bounds): string {
  return `${x} ${y} ${width} ${height}`;
}

function convertGradient(gradient: Gradient, id: string): SvgElement {
  const attributes = { id, gradientUnits: 'userSpaceOnUse' };
  const children = gradient.stops.map(([offset, stopColor, stopOpacity]): SvgElement => ({
    tag: 'stop',
    attributes: { offset, stopColor, stopOpacity },
    children: [],
  }));
  if (gradient.type === 'radial') {
    const [cx, cy] = gradient.center;
    return {
      tag: 'radialGradient',
      attributes: { ...attributes, cx, cy, r: gradient.radius },
      children,
    };
  }
  const [x1, y1] = gradient.start;
  const [x2, y2] = gradient.end;
  return { tag: 'linearGradient', attributes: { ...attributes, x1, y1, x2, y2 }, children };
}

/** Returns the children of an `<svg>` that draws `shapes`. Gradient ids start with `idPrefix`. */
export function convertToSvgElements(shapes: readonly Shape[], idPrefix: string): SvgElement[] {
  const idByGradient = new Map<Gradient, string>();

  function registerPaint(paint: Paint = 'none'): string {
    if (typeof paint === 'string') return paint;
    const id = idByGradient.get(paint) ?? `${idPrefix}-${idByGradient.size}`;
    idByGradient.set(paint, id);
    return `url(#${id})`;
  }

  function convertShape(shape: Shape): SvgElement {
    if (isGroup(shape)) {
      const transform = `matrix(${shape.matrix.map((value) => Number(value.toFixed(4))).join(' ')})`;
      return { tag: 'g', attributes: { transform }, children: shape.children.map(convertShape) };
    }
    const { path, fill, stroke, strokeWidth = 1, opacity = 1 } = shape;
    const attributes = {
      d: path,
      fill: registerPaint(fill),
      // Unlike `opacity`, `fillOpacity` and `strokeOpacity` need no offscreen layer.
      fillOpacity: opacity,
      ...(stroke && {
        stroke: registerPaint(stroke),
        strokeOpacity: opacity,
        strokeWidth,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      }),
    };
    return { tag: 'path', attributes, children: [] };
  }

  const elements = shapes.map(convertShape);
  const gradients = Array.from(idByGradient, ([gradient, id]) => convertGradient(gradient, id));
  return [{ tag: 'defs', attributes: {}, children: gradients }, ...elements];
}
