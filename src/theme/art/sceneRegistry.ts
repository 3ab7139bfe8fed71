import type { DecorationId } from '../themeTypes';
import type { SceneDefinition } from './SceneDefinition';
import { afterglow } from './scenes/afterglow';
import { alpineDawn } from './scenes/alpineDawn';
import { aurora } from './scenes/aurora';
import { balloonRide } from './scenes/balloonRide';
import { campfire } from './scenes/campfire';
import { cityLights } from './scenes/cityLights';
import { cloudNine } from './scenes/cloudNine';
import { coralReef } from './scenes/coralReef';
import { cottonCandy } from './scenes/cottonCandy';
import { deepSea } from './scenes/deepSea';
import { desertNight } from './scenes/desertNight';
import { fireflyWoods } from './scenes/fireflyWoods';
import { fireworks } from './scenes/fireworks';
import { firstSnow } from './scenes/firstSnow';
import { goldenHour } from './scenes/goldenHour';
import { lagoon } from './scenes/lagoon';
import { lanternFestival } from './scenes/lanternFestival';
import { lavenderField } from './scenes/lavenderField';
import { loveLetter } from './scenes/loveLetter';
import { mapleWalk } from './scenes/mapleWalk';
import { matchaGarden } from './scenes/matchaGarden';
import { midnight } from './scenes/midnight';
import { moonlitBay } from './scenes/moonlitBay';
import { nebula } from './scenes/nebula';
import { neonDate } from './scenes/neonDate';
import { nightTrain } from './scenes/nightTrain';
import { peachOrchard } from './scenes/peachOrchard';
import { polarNight } from './scenes/polarNight';
import { rainyWindow } from './scenes/rainyWindow';
import { roseGarden } from './scenes/roseGarden';
import { sakura } from './scenes/sakura';
import { sandDunes } from './scenes/sandDunes';
import { seaside } from './scenes/seaside';
import { silverScreen } from './scenes/silverScreen';
import { sunflower } from './scenes/sunflower';
import { tropicalDusk } from './scenes/tropicalDusk';
import { vineyard } from './scenes/vineyard';

/** With Metro's inline requires, a scene's module is evaluated only when its loader is called. */
const SCENE_LOADERS: Record<DecorationId, () => SceneDefinition> = {
  bench: () => afterglow,
  telescope: () => midnight,
  cabin: () => aurora,
  teahouse: () => sakura,
  lighthouse: () => seaside,
  kite: () => goldenHour,
  owl: () => fireflyWoods,
  beehive: () => lavenderField,
  ferrisWheel: () => cityLights,
  snowman: () => firstSnow,
  cactus: () => desertNight,
  whale: () => deepSea,
  bicycle: () => mapleWalk,
  paperFan: () => lanternFestival,
  umbrella: () => rainyWindow,
  swing: () => cloudNine,
  rocket: () => nebula,
  teapot: () => matchaGarden,
  tent: () => campfire,
  canoe: () => lagoon,
  mailbox: () => loveLetter,
  sailboat: () => moonlitBay,
  sunflowers: () => sunflower,
  grapevine: () => vineyard,
  cableCar: () => alpineDawn,
  neonHeart: () => neonDate,
  fruitBasket: () => peachOrchard,
  penguins: () => polarNight,
  windmill: () => balloonRide,
  roseArch: () => roseGarden,
  seaTurtle: () => coralReef,
  hammock: () => tropicalDusk,
  carousel: () => cottonCandy,
  train: () => nightTrain,
  camel: () => sandDunes,
  sparklers: () => fireworks,
  filmProjector: () => silverScreen,
};

/** A decoration is unique to a theme, so it identifies that theme's scene. */
export function getScene(decorationId: DecorationId): SceneDefinition {
  return SCENE_LOADERS[decorationId]();
}
