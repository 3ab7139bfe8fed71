import type { Bounds, Shape } from './shapes';
import { convertToSvgElements, formatViewBox, type SvgElement } from './svgElements';

/** XML hyphenates presentation attributes: `strokeWidth` is `stroke-width`. */
function getXmlAttributeName(name: string): string {
  return name.replace(/^(fill|stop|stroke)(.+)/, (_, prefix, suffix) =>
    `${prefix}-${suffix}`.toLowerCase(),
  );
}

function serializeElement({ tag, attributes, children }: SvgElement): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${getXmlAttributeName(name)}="${value}"`)
    .join('');
  return `<${tag}${attributeText}>${children.map(serializeElement).join('')}</${tag}>`;
}

/** Returns an SVG document that shows the part of `shapes` inside `bounds`. */
export function serializeSvg(shapes: readonly Shape[], bounds: Bounds): string {
  const content = convertToSvgElements(shapes, 'gradient').map(serializeElement).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${formatViewBox(bounds)}">${content}</svg>`;
}
