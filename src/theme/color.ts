type Channels = readonly [red: number, green: number, blue: number];

export function parseChannels(hexColor: string): Channels {
  const value = Number.parseInt(hexColor.slice(1), 16);
  return [(value >> 16) & 0xff, (value >> 8) & 0xff, value & 0xff];
}

/** `hexColor` is `#RRGGBB`, and `alpha` is from 0 to 1. */
export function applyAlpha(hexColor: string, alpha: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${alpha})`;
}

/** Interpolates two `#RRGGBB` colours: a `ratio` of 0 gives `startColor`, and 1 `endColor`. */
export function mixColors(startColor: string, endColor: string, ratio: number): string {
  const start = parseChannels(startColor);
  const end = parseChannels(endColor);
  const hexChannels = ([0, 1, 2] as const)
    .map((index) => Math.round(start[index] + (end[index] - start[index]) * ratio))
    .map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${hexChannels.join('').toUpperCase()}`;
}
