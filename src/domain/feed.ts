import { DAY_MS } from './durations';
import { isMediaListed } from './expiry';
import { getNudgeVariant } from './nudges';
import type { Ephemeral, Flower, Nudge } from './records';
import { sortNewestFirst } from './sentOrder';

/** How long the feed lists a flower or kept media. Afterwards only their own screens do. */
const LISTING_PERIOD_MS = DAY_MS;

export type FeedRecord = Nudge | Flower | Ephemeral;

export interface FeedItem {
  /** The id of the oldest record, which stays the same while a run of taps grows. */
  key: string;
  /** The newest record. */
  record: FeedRecord;
  /** Oldest first. Only a run of taps has more than one. */
  recordIds: string[];
  /** Whether the nudge expired before it was uploaded. */
  isUnsent: boolean;
}

export interface FeedSources {
  nudges: readonly Nudge[];
  flowers: readonly Flower[];
  media: readonly Ephemeral[];
  isUnsent: (nudge: Nudge) => boolean;
}

function isMediaInFeed({ data }: Ephemeral, nowMs: number): boolean {
  if (!data.kept) return isMediaListed(data, nowMs);
  return nowMs < (data.openedAt ?? data.sentAt) + LISTING_PERIOD_MS;
}

function isTap(record: FeedRecord): boolean {
  return record.type === 'nudge' && getNudgeVariant(record.data) === 'tap';
}

function areInSameRun(left: FeedItem, right: FeedItem): boolean {
  return (
    isTap(left.record) &&
    isTap(right.record) &&
    left.record.data.from === right.record.data.from &&
    left.isUnsent === right.isUnsent
  );
}

/** Lists the recent exchanges, newest first. Consecutive taps of one sender form one item. */
export function buildFeed(
  { nudges, flowers, media, isUnsent }: FeedSources,
  nowMs: number,
): FeedItem[] {
  const records = sortNewestFirst([
    ...nudges.filter((nudge) => nowMs < nudge.data.expiresAt || isUnsent(nudge)),
    ...flowers.filter((flower) => nowMs < flower.data.sentAt + LISTING_PERIOD_MS),
    ...media.filter((record) => isMediaInFeed(record, nowMs)),
  ]);
  const items: FeedItem[] = [];
  for (const record of records) {
    const item = {
      key: record.id,
      record,
      recordIds: [record.id],
      isUnsent: record.type === 'nudge' && isUnsent(record),
    };
    const newerItem = items.at(-1);
    if (newerItem && areInSameRun(newerItem, item)) {
      newerItem.key = record.id;
      newerItem.recordIds.unshift(record.id);
    } else {
      items.push(item);
    }
  }
  return items;
}
