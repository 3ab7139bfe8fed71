import type { WidgetContent, WidgetData } from '../../../services/WidgetData';
import type { Theme } from '../../../theme/themes';
import type { LayoutNode } from './layoutNodes';
import type { LayoutContext } from './layoutParts';
import {
  buildBoardLayout,
  buildCountdownLayout,
  buildListLayout,
  buildMessageLayout,
} from './panelLayouts';
import { buildSmartLayout } from './smartLayout';
import { getWidgetTheme } from './widgetTheme';

/** The side of a small widget. A widget with a shorter side is scaled down. */
export const WIDGET_SIDE = 158;
export const WIDGET_PADDING = 15;
export const WIDGET_RADIUS = 22;
/** Also applies to the size of 0 that a launcher can report for a new widget. */
const MIN_SCALE = 0.5;

export interface WidgetSize {
  width: number;
  height: number;
}

export interface WidgetLayout {
  root: LayoutNode;
  /** Points per layout unit. */
  scale: number;
  theme: Theme;
}

function buildRoot(content: WidgetContent, context: LayoutContext): LayoutNode {
  switch (content.layout) {
    case 'smart':
      return buildSmartLayout(content, context);
    case 'countdown':
      return buildCountdownLayout(content, context);
    case 'list':
      return buildListLayout(content, context);
    case 'board':
      return buildBoardLayout(content, context);
    case 'message':
      return buildMessageLayout(content, context);
  }
}

export function buildWidgetLayout(data: WidgetData, { width, height }: WidgetSize): WidgetLayout {
  const theme = getWidgetTheme(data);
  const scale = Math.max(MIN_SCALE, Math.min(1, width / WIDGET_SIDE, height / WIDGET_SIDE));
  const getInnerLength = (length: number) =>
    Math.max(WIDGET_SIDE, length / scale) - 2 * WIDGET_PADDING;
  const context = { width: getInnerLength(width), height: getInnerLength(height), theme };
  return { root: buildRoot(data.content, context), scale, theme };
}
