import type { DecorationId } from '../themeTypes';
import type { SceneDefinition } from './SceneDefinition';
import { afterglow } from './scenes/afterglow';
import { aurora } from './scenes/aurora';
import { cityLights } from './scenes/cityLights';
import { deepSea } from './scenes/deepSea';
import { desertNight } from './scenes/desertNight';
import { fireflyWoods } from './scenes/fireflyWoods';
import { firstSnow } from './scenes/firstSnow';
import { goldenHour } from './scenes/goldenHour';
import { lavenderField } from './scenes/lavenderField';
import { mapleWalk } from './scenes/mapleWalk';
import { midnight } from './scenes/midnight';
import { sakura } from './scenes/sakura';
import { seaside } from './scenes/seaside';

/** A decoration is unique to a theme, so it identifies that theme's scene. */
export const SCENE_BY_DECORATION_ID: Record<DecorationId, SceneDefinition> = {
  bench: afterglow,
  telescope: midnight,
  cabin: aurora,
  teahouse: sakura,
  lighthouse: seaside,
  kite: goldenHour,
  owl: fireflyWoods,
  beehive: lavenderField,
  ferrisWheel: cityLights,
  snowman: firstSnow,
  cactus: desertNight,
  whale: deepSea,
  bicycle: mapleWalk,
  paperFan: afterglow,
  umbrella: afterglow,
  swing: afterglow,
  rocket: afterglow,
  teapot: afterglow,
  tent: afterglow,
  canoe: afterglow,
  mailbox: afterglow,
  sailboat: afterglow,
  sunflowers: afterglow,
  grapevine: afterglow,
  cableCar: afterglow,
  neonHeart: afterglow,
  fruitBasket: afterglow,
  penguins: afterglow,
  windmill: afterglow,
  roseArch: afterglow,
  seaTurtle: afterglow,
  hammock: afterglow,
  carousel: afterglow,
  train: afterglow,
  camel: afterglow,
  sparklers: afterglow,
  filmProjector: afterglow,
};
