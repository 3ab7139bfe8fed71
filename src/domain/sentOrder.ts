import { compareStrings } from './compareStrings';

interface SentRecord {
  id: string;
  data: { sentAt: number };
}

/** Returns a new array. A tie is decided by `id`, so both devices show the same order. */
export function sortNewestFirst<Item extends SentRecord>(records: readonly Item[]): Item[] {
  return [...records].sort(
    (left, right) => right.data.sentAt - left.data.sentAt || compareStrings(left.id, right.id),
  );
}
