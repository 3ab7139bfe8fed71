import type { ThemeColors } from '../themeTypes';
import { drawGlow } from './glow';
import { drawHeart } from './heart';
import { traceSparkle } from './paths';
import { fillPath, strokePath, transformShapes, type Bounds, type Shape } from './shapes';

export const OPEN_BOOK_BOUNDS: Bounds = { x: -120, y: -110, width: 240, height: 190 };

const COVER_PATH = 'M0 68C-30 56-62 56-98 64L-91-20H91L98 64C62 56 30 56 0 68Z';
const LEFT_PAGE_PATH = 'M0-18C-22-34-56-35-82-27L-88 53C-58 44-24 45 0 61Z';
const TEXT_LINES_PATH = 'M-65-6Q-40-11-18-1M-66 11Q-40 6-18 16M-67 28Q-52 25-38 27';

/** Draws a book with an empty page, from which two strands rise to a heart. */
export function drawOpenBook(colors: ThemeColors): Shape[] {
  const leftPage = [
    fillPath(LEFT_PAGE_PATH, colors.container),
    strokePath(LEFT_PAGE_PATH, colors.accent, 2.25),
  ];
  return [
    drawGlow(0, -15, 95, colors.accent, 0.25),
    fillPath(COVER_PATH, colors.accent, 0.3),
    ...leftPage,
    transformShapes({ scaleX: -1 }, leftPage),
    strokePath(TEXT_LINES_PATH, colors.mutedForeground, 2.25, 0.5),
    strokePath('M40 26C66 4 18-18 30-44Q34-53 30-64', colors.accentSecondary, 2),
    strokePath('M48 26C22 2 60-16 36-42Q27-52 30-64', colors.accent, 2),
    transformShapes({ x: 33, y: -79, rotation: 12 }, [drawHeart(0, 0, 34, colors.accent)]),
    fillPath(traceSparkle(-32, -66, 9), colors.accentSecondary),
    fillPath(traceSparkle(82, -58, 6), colors.accentSecondary),
    fillPath(traceSparkle(-72, -52, 4), colors.accent),
  ];
}
