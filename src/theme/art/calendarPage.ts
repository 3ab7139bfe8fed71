import type { ThemeColors } from '../themeTypes';
import { drawGlow } from './glow';
import { drawHeart } from './heart';
import { traceCircle, traceDots, traceSparkle } from './paths';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Bounds,
  type Point,
  type Shape,
} from './shapes';

export const CALENDAR_PAGE_BOUNDS: Bounds = { x: -130, y: -92, width: 260, height: 184 };

const PAGE_PATH = 'M-36-48H36Q52-48 52-32V34Q52 50 36 50H-36Q-52 50-52 34V-32Q-52-48-36-48Z';
const DAY_POINTS = [-6, 13, 32].flatMap((y) => [-32, -11, 10, 31].map((x): Point => [x, y]));

/** Draws the two strands meeting at a calendar page whose last day is a heart. */
export function drawCalendarPage({
  accent,
  accentSecondary,
  containerRaised,
  mutedForeground,
}: ThemeColors): Shape[] {
  return [
    drawGlow(0, 0, 92, accent, 0.4),
    strokePath('M-122 30C-104-14-70-4-82 16C-92 32-108 4-50 8', accent, 2.5),
    strokePath('M122-22C108 24 72 18 84-4C94-20 108 10 50 4', accentSecondary, 2.5),
    fillPath(traceCircle(-122, 30, 5), accent),
    fillPath(traceCircle(122, -22, 5), accentSecondary),
    transformShapes({ rotation: -6 }, [
      { path: PAGE_PATH, fill: containerRaised, stroke: accent, strokeWidth: 2.5 },
      strokePath('M-52-23H52', accent, 2),
      strokePath('M-24-57V-40M24-57V-40', accentSecondary, 4.5),
      fillPath(traceDots(DAY_POINTS.slice(0, -1), 2.4), mutedForeground, 0.6),
      drawHeart(30, 32, 21, accent),
    ]),
    fillPath(traceSparkle(78, -60, 8), accentSecondary),
    fillPath(traceSparkle(-82, -48, 5), accentSecondary, 0.8),
    fillPath(traceSparkle(80, 56, 5), accent, 0.8),
  ];
}
