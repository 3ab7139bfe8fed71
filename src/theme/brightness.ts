import { parseChannels } from './color';

/** Multiplies each channel of a `#RRGGBB` colour by `factor`, which keeps its hue and saturation. */
export function scaleBrightness(hexColor: string, factor: number): string {
  const channels = parseChannels(hexColor).map((channel) =>
    Math.min(0xff, Math.round(channel * factor)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
