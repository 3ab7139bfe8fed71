import type { Ephemeral, Nudge } from './records';
import { sortNewestFirst } from './sentOrder';

export type KeptItem = Nudge | Ephemeral;

/** Lists what either partner has kept, newest first. */
export function listKeptItems(nudges: readonly Nudge[], media: readonly Ephemeral[]): KeptItem[] {
  return sortNewestFirst([...nudges, ...media].filter(({ data }) => data.kept));
}
