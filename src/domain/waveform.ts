export const WAVEFORM_BAR_COUNT = 30;
export const MAX_LEVEL = 100;

/** About the level of a quiet room. */
const SILENCE_DB = -50;

/** Converts dBFS to an integer from 0 to `MAX_LEVEL`. */
export function normalizeLevel(levelDb: number): number {
  return Math.round(MAX_LEVEL * Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB)));
}

/** Resamples `levels` to `WAVEFORM_BAR_COUNT` bars, each the peak of its interval. */
export function buildWaveform(levels: readonly number[]): number[] {
  const getLevelIndex = (barIndex: number) =>
    Math.floor((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const start = getLevelIndex(barIndex);
    const end = Math.max(start + 1, getLevelIndex(barIndex + 1));
    return Math.max(0, ...levels.slice(start, end));
  });
}

/** Returns the last `WAVEFORM_BAR_COUNT` levels, padded with silence at the start. */
export function listRecentLevels(levels: readonly number[]): number[] {
  return [...new Array<number>(WAVEFORM_BAR_COUNT).fill(0), ...levels].slice(-WAVEFORM_BAR_COUNT);
}
