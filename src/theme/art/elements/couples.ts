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
    fillPath('M-5-20H5L4 0H.8L.2-15L-1.8 0H-5.2ZM-1.2-40H2V-35H-1.2Z', hair),
    fillPath(
      'M-5.6-31.5Q-5.6-35-2-35.8H2.4Q5.8-35 5.8-31.5Q4.2-25 5.6-18.5Q0-17-5.6-18.5Q-4-25-5.6-31.5Z',
      clothes,
    ),
    strokePath(`M4.8-33Q6.4-25 10-20.5${outerArmPath}`, clothes, 2.5),
    fillPath(traceEllipse(1.2, -40.6, 3.6, 4), hair),
  ]);
}

const OUTER_ARM_PATHS = { lowered: 'M-4.6-33Q-7.4-27-7-20', raised: 'M-4.6-33.4Q-11-36-15-44' };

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
