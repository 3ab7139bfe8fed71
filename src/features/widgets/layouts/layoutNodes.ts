import type { WidgetLink } from '../../../services/WidgetData';
import type { Bounds, Shape } from '../../../theme/art/shapes';

export interface StackNode {
  type: 'stack';
  direction: 'row' | 'column';
  children: LayoutNode[];
  /** Takes an equal share of the parent's remaining space. */
  isFlexible?: boolean;
  gap?: number;
  /** The alignment on the cross axis. */
  align?: 'center' | 'baseline';
  link?: WidgetLink;
}

export interface TextNode {
  type: 'text';
  text: string;
  /** A variant of the design system's `Text`. */
  variant: 'heading' | 'caption' | 'captionStrong' | 'label';
  color: 'foreground' | 'mutedForeground' | 'accent';
  size: number;
  lineCount: number;
}

export interface ArtNode {
  type: 'art';
  shapes: Shape[];
  bounds: Bounds;
  width: number;
  /** A column that is centred over the art. */
  children: LayoutNode[];
}

/** A layout as plain data, which both the Android adapter and the gallery render. */
export type LayoutNode = StackNode | TextNode | ArtNode;

type StackOptions = Omit<StackNode, 'type' | 'direction' | 'children'>;
type TextOptions = Omit<TextNode, 'type' | 'text'>;

const TEXT_STYLES = {
  label: { variant: 'label', color: 'mutedForeground', size: 11 },
  caption: { variant: 'caption', color: 'mutedForeground', size: 12 },
  title: { variant: 'captionStrong', color: 'foreground', size: 14 },
  accent: { variant: 'captionStrong', color: 'accent', size: 14 },
  serif: { variant: 'heading', color: 'foreground', size: 20 },
} as const;

export function createText(
  text: string,
  styleName: keyof typeof TEXT_STYLES,
  options?: Partial<TextOptions>,
): TextNode {
  return { type: 'text', text, lineCount: 1, ...TEXT_STYLES[styleName], ...options };
}

export function createRow(children: LayoutNode[], options?: StackOptions): StackNode {
  return { type: 'stack', direction: 'row', children, ...options };
}

/** Without children, it is a spacer. */
export function createFlexibleColumn(children: LayoutNode[], options?: StackOptions): StackNode {
  return { type: 'stack', direction: 'column', children, isFlexible: true, ...options };
}

export function createArt(
  shapes: Shape[],
  bounds: Bounds,
  width: number,
  children: LayoutNode[] = [],
): ArtNode {
  return { type: 'art', shapes, bounds, width, children };
}
