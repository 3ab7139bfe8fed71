import { traceEllipse } from '../paths';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

/** One colour gives a silhouette. */
type CoupleColors = readonly [hair: string, leftClothes?: string, rightClothes?: string];

/** Draws two people from behind. The origin is the seat, and the unscaled height is 32. */
export function drawSeatedCouple(
  transform: Transform,
  [hair, left = hair, right = hair]: CoupleColors,
): Shape {
  return transformShapes(transform, [
    strokePath('M-7.5-25V-20M5-23L7-18', hair, 3.6),
    fillPath('M0 0V-14Q1-18 5-19L10-19.5C15-18 15-10 15-4Q16 0 12 0Z', right),
    fillPath('M-13 0Q-17 0-16-5C-17-14-17-20-11-21.2H-4Q1-20 1-15V0Z', left),
    strokePath('M-2-17.5Q5-12 13.5-11', left, 3.6),
    fillPath(traceEllipse(-7, -27.2, 4.4, 4.9) + traceEllipse(3.4, -24.4, 4.5, 4.6), hair),
  ]);
}

function drawStandingPerson(
  transform: Transform,
  hair: string,
  clothes: string,
  outerArmPath: string,
): Shape {
  return transformShapes(transform, [
    strokePath('M-2.6-19L-2.8-2M2.6-19L2.2-2M0-39V-35', hair, 3.8),
    fillPath('M-6-31Q-6-35.5-2-36H2Q6-35.5 6-31L5.4-17H-5.4Z', clothes),
    strokePath(`M5-33L7.5-25L10-20${outerArmPath}`, clothes, 2.9),
    fillPath(traceEllipse(0.6, -41.5, 3.9, 4.3), hair),
  ]);
}

const OUTER_ARM_PATHS = { lowered: 'M-5-33L-7.5-26L-7.5-19', raised: 'M-5-33L-11-37L-15-44' };

/** Draws two people hand in hand. The origin is the ground, and the unscaled height is 46. */
export function drawStandingCouple(
  transform: Transform,
  [hair, left = hair, right = hair]: CoupleColors,
  armPose: keyof typeof OUTER_ARM_PATHS = 'lowered',
): Shape {
  return transformShapes(transform, [
    drawStandingPerson({ x: -9.5 }, hair, left, OUTER_ARM_PATHS[armPose]),
    drawStandingPerson({ x: 9.5, scale: 0.94, scaleX: -1 }, hair, right, OUTER_ARM_PATHS[armPose]),
  ]);
}
