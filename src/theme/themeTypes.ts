export type SceneId =
  | 'branch'
  | 'bridge'
  | 'clouds'
  | 'dunes'
  | 'hills'
  | 'meadow'
  | 'moon'
  | 'palms'
  | 'peaks'
  | 'pines'
  | 'planet'
  | 'reef'
  | 'rooftops'
  | 'skyline'
  | 'sun'
  | 'waves';

export type DecorationId =
  | 'beehive'
  | 'bench'
  | 'bicycle'
  | 'cabin'
  | 'cableCar'
  | 'cactus'
  | 'camel'
  | 'canoe'
  | 'carousel'
  | 'ferrisWheel'
  | 'filmProjector'
  | 'fruitBasket'
  | 'grapevine'
  | 'hammock'
  | 'kite'
  | 'lighthouse'
  | 'mailbox'
  | 'neonHeart'
  | 'owl'
  | 'paperFan'
  | 'penguins'
  | 'rocket'
  | 'roseArch'
  | 'sailboat'
  | 'seaTurtle'
  | 'snowman'
  | 'sparklers'
  | 'sunflowers'
  | 'swing'
  | 'teahouse'
  | 'teapot'
  | 'telescope'
  | 'tent'
  | 'train'
  | 'umbrella'
  | 'whale'
  | 'windmill';

export type ParticleId =
  | 'balloons'
  | 'birds'
  | 'bubbles'
  | 'butterflies'
  | 'confetti'
  | 'embers'
  | 'envelopes'
  | 'fireflies'
  | 'lanterns'
  | 'leaves'
  | 'petals'
  | 'rain'
  | 'snow'
  | 'sparks'
  | 'stars';

/** Every value is a `#RRGGBB` string. */
export interface ThemeColors {
  gradientStart: string;
  gradientMiddle: string;
  background: string;
  container: string;
  containerRaised: string;
  foreground: string;
  mutedForeground: string;
  accent: string;
  accentSecondary: string;
  accentForeground: string;
}

export interface Theme {
  /** Stored in the settings, so an id never changes. */
  id: number;
  /** The English name. Screens show the translation from the `themes` catalogue. */
  name: string;
  mode: 'dark' | 'light';
  /** The kind of landscape, which several themes share. */
  sceneId: SceneId;
  /** Unique to the theme. */
  decorationId: DecorationId;
  particleId: ParticleId;
  colors: ThemeColors;
}
