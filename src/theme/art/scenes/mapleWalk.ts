import { traceLobedLeaf } from '../elements/plants';
import { drawGround, listContourPoints } from '../elements/terrain';
import { BRANCH_NODES, BRANCH_PATH, drawFoliage, drawTree } from '../elements/trees';
import { drawFlatGlow } from '../glow';
import { getPolarPoint, traceCircle, traceDots, traceSpokes } from '../paths';
import { scatterPoints } from '../random';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Point, type Shape } from '../shapes';

const BARK = '#6A3E2A';
const RED_FOLIAGE = ['#BE3F22', '#DC5F2C', '#F08A3E'] as const;
const GOLD_FOLIAGE = ['#DE8E2C', '#EEAE3E', '#F9CF68'] as const;
const DISTANT_FOLIAGE = ['#F2BC88', '#F5C896', '#F9D6A8'] as const;

function drawBicycle(): Shape[] {
  const hubs: Point[] = [
    [-28, -18],
    [28, -18],
  ];
  return [
    drawFlatGlow(0, 1, 62, '#8A4A22', 0.45),
    strokePath(hubs.map((hub) => traceSpokes(hub, 0, 17, 14)).join(''), '#8A7466', 0.5),
    strokePath(traceDots(hubs, 17.5), '#42302A', 2.6),
    strokePath('M-49-20A21 21 0 0 1-12-32M13-33A21 21 0 0 1 44-32', '#FFF8EA', 2),
    strokePath(
      'M-28-18L-13-44L-4-17ZM-4-17Q6-24 19-45M-11-37Q4-34 18-49M28-18Q22-28 17-55',
      '#1F7A7C',
      2.6,
    ),
    strokePath('M-13-44L-15-51M17-55Q17-61 11-60L6-58M-4-17L1-10h4', '#5A4A44', 1.7),
    fillPath(`M-23-54Q-16-55-7-52Q-12-49-21-49Z${traceCircle(-4, -17, 3.6)}`, '#5A3220'),
    fillPath(traceLobedLeaf([27, -55], 12, -20), '#C8401F'),
    fillPath(traceLobedLeaf([35, -55], 11, 30), '#E9A02E'),
    fillPath('M21-56H41L38-42H24Z', '#BC8546'),
    strokePath('M22-51.5H40M23-47H39M27-56L28-42M35-56L34-42', '#8A5A2C', 0.7),
  ];
}

function drawMapleBranch(): Shape[] {
  const traceLeaves = (length: number, angleStep: number) =>
    BRANCH_NODES.map((node, index) =>
      traceLobedLeaf(
        getPolarPoint(4, index * angleStep, node),
        length,
        140 + ((index * angleStep) % 150),
      ),
    ).join('');
  return [
    fillPath(traceLeaves(15, 97), '#EE9A36'),
    fillPath(BRANCH_PATH, BARK),
    fillPath(traceLeaves(12, 53), '#CE4722'),
  ];
}

function drawFallenLeaves(count: number, color: string): Shape {
  const points = scatterPoints({ x: 0, y: 432, width: 390, height: 40 }, count);
  return fillPath(
    points.map((point, index) => traceLobedLeaf(point, 5, index * 83)).join(''),
    color,
  );
}

export const mapleWalk: SceneDefinition = {
  skyColors: ['#FDE7D2', '#FFEBCB', '#FFF4D8'],
  drawLandscape: () => [
    ...listContourPoints([384, 398, 408, 398, 380], 9).map(([x, y]) =>
      drawFoliage({ x, y, scale: 0.9 }, DISTANT_FOLIAGE),
    ),
    drawGround([410, 412, 414, 412, 408], '#E3AE5C', '#EBBE7C'),
    fillPath(
      'M176 413C150 426 196 432 150 452Q110 470 60 550H400Q370 460 270 440C200 428 176 424 186 413Z',
      '#FBE8C8',
    ),
    drawTree({ x: 206, y: 417, scale: 0.5 }, BARK, RED_FOLIAGE),
    drawTree({ x: 122, y: 424, scale: 0.72 }, BARK, GOLD_FOLIAGE),
    drawTree({ x: 366, y: 436, scale: 1.35 }, BARK, GOLD_FOLIAGE),
    drawTree({ x: 38, y: 450, scale: 1.6 }, BARK, RED_FOLIAGE),
    drawFallenLeaves(15, '#D2542A'),
    drawFallenLeaves(12, '#E2962E'),
    transformShapes({ x: 274, y: 461, scale: 1.12, scaleX: -1 }, drawBicycle()),
    transformShapes({ x: 0, y: 126, scaleX: -1 }, drawMapleBranch()),
    transformShapes({ x: 394, y: 134, scale: 0.7 }, drawMapleBranch()),
  ],
};
