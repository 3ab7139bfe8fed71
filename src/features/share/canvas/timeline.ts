export const VIDEO_DURATION_MS = 10_000;
export const FRAME_RATE = 30;
export const FRAME_COUNT = (VIDEO_DURATION_MS / 1000) * FRAME_RATE;

const COUNT_END_MS = 5600;
const PULSE_SCALE = 0.1;

export interface FrameState {
  /** The completed fraction of the count and of the ring's stroke. */
  countProgress: number;
  numeralScale: number;
  headerOpacity: number;
  footerOpacity: number;
  heartOpacity: number;
}

/** Eases from 0 at `startMs` to 1 at `endMs`. */
function easeBetween(startMs: number, endMs: number, elapsedMs: number): number {
  const fraction = Math.min(1, Math.max(0, (elapsedMs - startMs) / (endMs - startMs)));
  return (1 - Math.cos(fraction * Math.PI)) / 2;
}

export function getFrameState(elapsedMs: number): FrameState {
  const pulse =
    easeBetween(COUNT_END_MS, COUNT_END_MS + 250, elapsedMs) -
    easeBetween(COUNT_END_MS + 250, COUNT_END_MS + 800, elapsedMs);
  return {
    countProgress: easeBetween(300, COUNT_END_MS, elapsedMs),
    numeralScale: 1 + PULSE_SCALE * pulse,
    headerOpacity: easeBetween(0, 900, elapsedMs),
    footerOpacity: easeBetween(COUNT_END_MS, COUNT_END_MS + 1000, elapsedMs),
    heartOpacity: easeBetween(2500, COUNT_END_MS, elapsedMs),
  };
}
