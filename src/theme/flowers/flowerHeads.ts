import type { FlowerType } from '../../domain/recordData';
import { listAngles, traceCircle } from '../art/paths';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Bounds,
  type Gradient,
  type Shape,
} from '../art/shapes';
import { traceFan, traceSeeds, traceWhorl, transformPath } from './petalPaths';

export const FLOWER_BOUNDS: Bounds = { x: -50, y: -50, width: 100, height: 100 };

const ROSE_PETAL =
  'M0 2C-16 0 -30 -14 -25 -29C-22 -40 -11 -47 -1 -48C3 -49 5 -46 9 -46C20 -44 27 -34 26 -24C25 -12 14 0 0 2Z';
const ROSE_SPIRAL = 'M-8 5C-13 -4 -4 -12 4 -9C12 -6 10 6 2 7C-5 8 -7 -1 -2 -3C2 -5 5 0 1 2';
const TULIP_BACK_PETAL = 'M0 34C-30 22 -24 -24 0 -43C24 -24 30 22 0 34Z';
const TULIP_LEFT_PETAL = 'M4 38C-24 41 -37 16 -32 -11C-30 -20 -30 -28 -32 -36C-6 -30 18 -2 4 38Z';
const TULIP_RIGHT_PETAL = 'M-6 38C24 42 37 16 32 -11C30 -20 30 -28 32 -36C2 -28 -22 6 -6 38Z';
const TULIP_HIGHLIGHTS = 'M22 -14C25 0 24 14 16 25M-24 -17C-26 -6 -26 4 -23 13';
const DAISY_PETAL = 'M0 -6C-6 -16 -9 -32 -6 -42C-4 -48 4 -48 6 -42C9 -32 6 -16 0 -6Z';
const LILY_PETAL =
  'M0 0C-15 -10 -17 -30 -5 -42C-2 -45 1 -47 4 -49C5 -42 14 -34 13 -22C12 -12 7 -5 0 0Z';
const LILY_MARKINGS = 'M0 -8Q-3 -22 0 -35M-7 -21L-7 -22M5 -19L5 -20M5 -26L5 -27';
const SUNFLOWER_PETAL = 'M0 -14C-9 -22 -8 -38 0 -49C8 -38 9 -22 0 -14Z';
const ORCHID_SEPAL = 'M0 0C-17 -12 -18 -36 0 -47C18 -36 17 -12 0 0Z';
const ORCHID_PETAL =
  'M0 0C-16 -2 -29 -18 -23 -34C-18 -46 -5 -45 0 -47C5 -45 18 -46 23 -34C29 -18 16 -2 0 0Z';
const ORCHID_VEINS = 'M0 -12L0 -36M-3 -12Q-11 -20 -12 -31M3 -12Q11 -20 12 -31';
const ORCHID_LIP =
  'M0 -4C-8 -10 -18 -2 -14 7C-12 11 -8 11 -6 11C-12 18 -6 25 0 29C6 25 12 18 6 11C8 11 12 11 14 7C18 -2 8 -10 0 -4Z';
const ORCHID_COLUMN = 'M0 -9C-7 -8 -6 0 -3 3C-5 9 5 9 3 3C6 0 7 -8 0 -9Z';

type ColorAtRadius = [color: string, radius: number];

function createShading(
  [innerColor, innerRadius]: ColorAtRadius,
  [outerColor, radius]: ColorAtRadius,
  centerY = 0,
): Gradient {
  const innerStop = [innerRadius / radius, innerColor, 1] as const;
  return { type: 'radial', center: [0, centerY], radius, stops: [innerStop, [1, outerColor, 1]] };
}

function drawOutlinedPetals(path: string, fill: Gradient, stroke: string): Shape {
  return { path, fill, stroke, strokeWidth: 0.7 };
}

/** Each petal is a path of its own, so that it covers its neighbour's outline. */
function drawRoseWhorl(petalCount: number, scale: number, firstAngle: number): Shape {
  const shading = createShading(['#8E0E30', 25], ['#FA5574', 47]);
  const children = listAngles(petalCount).map((angle) =>
    drawOutlinedPetals(transformPath(ROSE_PETAL, { rotation: angle }), shading, '#FF9DAE'),
  );
  return transformShapes({ scale, rotation: firstAngle }, children);
}

function drawRose(): Shape[] {
  return [
    drawRoseWhorl(5, 1, 0),
    drawRoseWhorl(5, 0.79, 38),
    drawRoseWhorl(4, 0.58, 10),
    drawRoseWhorl(3, 0.39, 60),
    { path: ROSE_SPIRAL, fill: '#A5153B', stroke: '#FF8FA3', strokeWidth: 1.4 },
  ];
}

function drawTulip(): Shape[] {
  return [
    fillPath(TULIP_BACK_PETAL, createShading(['#B82C70', 40], ['#F56FAA', 78], 36)),
    fillPath(TULIP_LEFT_PETAL, createShading(['#DE4A8E', 15], ['#FF9CC6', 78], 36)),
    fillPath(TULIP_RIGHT_PETAL, createShading(['#F566A5', 5], ['#FFC4DE', 78], 36)),
    strokePath(TULIP_HIGHLIGHTS, '#FFE3F0', 1.8, 0.65),
  ];
}

function drawDaisy(): Shape[] {
  const backPetals = traceWhorl(DAISY_PETAL, 10, { rotation: 18, scale: 0.96 });
  const frontPetals = traceWhorl(DAISY_PETAL, 10);
  return [
    drawOutlinedPetals(backPetals, createShading(['#B3A8D2', 12], ['#EDE8F8', 42]), '#ADA1CC'),
    drawOutlinedPetals(frontPetals, createShading(['#E2DBF0', 12], ['#FFFFFF', 28]), '#BDB2D6'),
    fillPath(traceCircle(0, 0, 14), createShading(['#FFE270', 3], ['#F0A01E', 18], -4)),
    fillPath(traceSeeds(22, 12), '#CE7D12', 0.6),
  ];
}

function drawLily(): Shape[] {
  const backPetals = traceWhorl(LILY_PETAL, 3, { rotation: 60 });
  const frontPetals = traceWhorl(LILY_PETAL, 3);
  return [
    drawOutlinedPetals(backPetals, createShading(['#EA6A48', 8], ['#FFD6BC', 40]), '#EFA183'),
    drawOutlinedPetals(frontPetals, createShading(['#FF9166', 5], ['#FFF3E8', 36]), '#EFA183'),
    strokePath(traceWhorl(LILY_MARKINGS, 6), '#D9533B', 1.2, 0.7),
    strokePath(traceWhorl('M0 0Q3 -9 0 -17', 6, { rotation: 30 }), '#F6F7C4', 1.5),
    strokePath(traceWhorl('M-2 -18L2 -19', 6, { rotation: 30 }), '#8F3418', 3.2),
  ];
}

function drawSunflower(): Shape[] {
  const backPetals = traceWhorl(SUNFLOWER_PETAL, 14, { rotation: 13 });
  const frontPetals = traceWhorl(SUNFLOWER_PETAL, 14, { scale: 0.95 });
  return [
    fillPath(backPetals, createShading(['#C96A08', 22], ['#F9AE24', 46])),
    fillPath(frontPetals, createShading(['#F59B14', 19], ['#FFDE59', 38])),
    fillPath(traceCircle(0, 0, 21), createShading(['#2E170C', 6], ['#6B3A19', 21])),
    fillPath(traceSeeds(60, 19), '#D99645', 0.6),
  ];
}

function drawOrchid(): Shape[] {
  const sepals = traceFan(ORCHID_SEPAL, [-142, 0, 142]);
  const petalAngles = [-74, 74];
  const petals = traceFan(ORCHID_PETAL, petalAngles);
  return [
    fillPath(sepals, createShading(['#6F3FC9', 10], ['#BB97F7', 45])),
    drawOutlinedPetals(petals, createShading(['#A56FF0', 6], ['#EBDDFF', 42]), '#B795EE'),
    strokePath(traceFan(ORCHID_VEINS, petalAngles), '#8B52DE', 0.9, 0.5),
    fillPath(ORCHID_LIP, createShading(['#84125F', 4], ['#E549A8', 24], 2)),
    fillPath(ORCHID_COLUMN, createShading(['#FFFFFF', 3], ['#FFCB45', 12], -6)),
  ];
}

const DRAW_BY_TYPE: Record<FlowerType, () => Shape[]> = {
  rose: drawRose,
  tulip: drawTulip,
  daisy: drawDaisy,
  lily: drawLily,
  sunflower: drawSunflower,
  orchid: drawOrchid,
};

/** Returns the flower's layers from the back to the front, which is the order in which they open. */
export function drawFlowerHead(type: FlowerType): Shape[] {
  return DRAW_BY_TYPE[type]();
}
