import { drawSeatedCouple } from '../elements/couples';
import { drawStreetLamp } from '../elements/lights';
import { drawGrass } from '../elements/plants';
import { drawCirrus, drawStars, drawSun } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { drawTree, traceCypress } from '../elements/trees';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const SILHOUETTE = '#1F1220';
const FOREGROUND = [462, 466, 458, 442, 434, 440];

function drawBench(): Shape[] {
  return [
    drawSeatedCouple({ y: -11 }, [SILHOUETTE]),
    strokePath('M-25-24H25M-25-19.5H25M-25-15H25', '#3A1D2C', 2.8),
    strokePath('M-25-25.2H25', '#F59A78', 0.5, 0.7),
    strokePath('M-27-10.5H27M-21-26V-8Q-21-3-23 2M21-26V-8Q21-3 23 2', SILHOUETTE, 2.2),
  ];
}

export const afterglow: SceneDefinition = {
  skyColors: ['#52283F', '#B04E5F', '#FFAA78'],
  drawLandscape: () => [
    ...drawStars(),
    ...drawSun(286, 392, 33, '#FFDDA6', '#FF9A70'),
    drawCirrus(52, 330, 110, '#F58A8A', 0.3),
    drawCirrus(168, 372, 100, '#FFC4A0', 0.4),
    drawCirrus(356, 318, 80, '#F58A8A', 0.25),
    drawGround([386, 378, 398, 396, 412, 410, 394], '#B4566A', '#D9766F'),
    drawGround([402, 410, 404, 418, 426, 420, 412], '#7C3A57', '#A04D5F'),
    fillPath(traceCypress(128, 428, 26) + traceCypress(138, 431, 19), '#4C243F'),
    drawGround([420, 417, 428, 440, 444, 440, 436], '#4C243F', '#5E2C46'),
    drawTree({ x: 50, y: 420, scale: 0.92 }, '#3B1C33', ['#3B1C33', '#4C243F', '#5F2D49']),
    drawGround(FOREGROUND, '#281626', SILHOUETTE),
    drawGrass(FOREGROUND, '#281626'),
    transformShapes({ x: 286, y: 435, scale: 1.4 }, drawBench()),
    drawStreetLamp({ x: 346, y: 436, scale: 1.12 }, SILHOUETTE),
  ],
};
