import { formatPath } from '../art/paths';
import { fillPath, strokePath, type Shape } from '../art/shapes';
import type { ThemeColors } from '../themes';
import {
  listHeadPositions,
  MAX_BOUQUET_FLOWER_COUNT,
  VASE_NECK,
  type HeadPosition,
} from './bouquetLayout';
import { traceFan } from './petalPaths';

const [NECK_X, NECK_Y] = VASE_NECK;
const STEM_END_Y = 188;

const GLASS =
  'M83 134C88 139 89 146 85 152C79 160 71 166 71 178C71 190 81 196 90 196L110 196C119 196 129 190 129 178C129 166 121 160 115 152C111 146 112 139 117 134Z';
const WATER =
  'M78 166C86 162 93 168 101 166C109 164 115 163 122 166C124 170 126 173 126 178C126 188 118 193 110 193L90 193C82 193 74 188 74 178C74 173 76 170 78 166Z';
const FLOWER_OUTLINE =
  'M100 132L100 92M100 120C90 119 83 113 81 104C91 104 98 110 100 120M100 92C82 92 76 76 79 50C85 52 90 56 92 60C93 53 96 47 100 42C104 47 107 53 108 60C110 56 115 52 121 50C124 76 118 92 100 92';
const LEAF = 'M0 0C-11 -12 -10 -32 0 -46C9 -32 10 -12 0 0Z';
const SPRIG_STEMS = 'M0 0L0 -112M0 -92L-8 -106M0 -88L9 -103M0 -76L-9 -90';
const SPRIG_BUDS = 'M0 -114L0 -115M-9 -108L-9 -109M10 -105L10 -106M-10 -92L-10 -93';

function traceFromNeck(path: string, angles: readonly number[], scale: number): string {
  return traceFan(path, angles, { x: NECK_X, y: NECK_Y - 2, scale });
}

/** Stems cross in the neck, so each one ends on the side opposite its head. */
function traceStem({ x, y }: HeadPosition): string {
  const offsetX = x - NECK_X;
  return (
    formatPath`M${x} ${y}Q${NECK_X + offsetX * 0.2} ${(y + NECK_Y) / 2 + 8} ` +
    formatPath`${NECK_X + offsetX * 0.08} ${NECK_Y + 4}L${NECK_X - offsetX * 0.2} ${STEM_END_Y}`
  );
}

/** Filler that represents the flowers beyond `MAX_BOUQUET_FLOWER_COUNT`. */
function drawSprigs(): Shape[] {
  const angles = [-50, -31, -11, 11, 31, 50];
  return [
    strokePath(traceFromNeck(SPRIG_STEMS, angles, 1.06), '#8DBB93', 1),
    strokePath(traceFromNeck(SPRIG_BUDS, angles, 1.06), '#EFC9DA', 4.5),
  ];
}

function drawFoliage(flowerCount: number): Shape[] {
  const backLeaves = fillPath(traceFromNeck(LEAF, [-54, -18, 18, 54], 1.65), '#356F4E');
  const frontLeafAngles = flowerCount > 2 ? [-76, 72] : [-50, 42];
  return [
    ...(flowerCount > MAX_BOUQUET_FLOWER_COUNT ? drawSprigs() : []),
    ...(flowerCount > 3 ? [backLeaves] : []),
    strokePath(listHeadPositions(flowerCount).map(traceStem).join(''), '#63A873', 2.4),
    fillPath(traceFromNeck(LEAF, frontLeafAngles, 1.05), '#58A06C'),
  ];
}

/** Draws everything of a bouquet but the flower heads. */
export function drawVase(flowerCount: number, colors: ThemeColors): Shape[] {
  const emptyContents = [strokePath(FLOWER_OUTLINE, colors.mutedForeground, 1.8, 0.45)];
  return [
    ...(flowerCount === 0 ? emptyContents : drawFoliage(flowerCount)),
    fillPath(GLASS, colors.accentSecondary, 0.1),
    fillPath(WATER, '#7FD0F5', 0.5),
    strokePath(GLASS, colors.accentSecondary, 1.8),
    strokePath('M83 164C78 171 77 178 80 184', '#FFFFFF', 2.4, 0.6),
    strokePath('M87 149Q100 143 113 149', colors.accentSecondary, 2.4),
    strokePath('M87 145Q100 152 113 145', colors.accent, 2.4),
  ];
}
