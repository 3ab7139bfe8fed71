import { createElement, memo, useId, type ElementType, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Bounds, Shape } from '../../theme/art/shapes';
import {
  convertToSvgElements,
  formatViewBox,
  type SvgElement,
  type SvgTag,
} from '../../theme/art/svgElements';

const COMPONENT_BY_TAG: Record<SvgTag, ElementType> = {
  defs: Defs,
  g: G,
  linearGradient: LinearGradient,
  path: Path,
  radialGradient: RadialGradient,
  stop: Stop,
};

interface DrawingProps {
  /** Memoize it: a new array renders every path again. */
  shapes: readonly Shape[];
  /** The part of the shapes' coordinate system to show. */
  bounds: Bounds;
  /** In points. The height follows from the aspect ratio of `bounds`. */
  width: number;
  style?: StyleProp<ViewStyle>;
}

function renderElement({ tag, attributes, children }: SvgElement, key: number): ReactElement {
  return createElement(
    COMPONENT_BY_TAG[tag],
    { key, ...attributes },
    ...children.map(renderElement),
  );
}

/** Decorative vector art. It takes no touches and is hidden from screen readers. */
export const Drawing = memo(function Drawing({ shapes, bounds, width, style }: DrawingProps) {
  const idPrefix = useId();
  // A fractional height would leave a translucent row of pixels at the bottom edge.
  const height = Math.round((width * bounds.height) / bounds.width);
  return (
    <View aria-hidden style={[{ width, height, pointerEvents: 'none' }, style]}>
      <Svg width={width} height={height} viewBox={formatViewBox(bounds)} preserveAspectRatio="none">
        {convertToSvgElements(shapes, idPrefix).map(renderElement)}
      </Svg>
    </View>
  );
});
