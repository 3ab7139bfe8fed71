import { z } from 'zod';
import { MOOD_FIELDS } from './moods';
import { CRAVINGS, MOODS } from './recordData';

/** The partner's action, derived from an event and its decrypted record. */
export const activityKindSchema = z.enum([
  'tap',
  'note',
  'heartRain',
  'flower',
  'photo',
  'voice',
  'noteKept',
  'photoKept',
  'voiceKept',
  'moodMatch',
  'cravingMatch',
]);

/** An animation that plays once over whichever screen is open. */
export const celebrationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('heartRain') }),
  z.object({
    kind: z.literal('match'),
    field: z.enum(MOOD_FIELDS),
    value: z.enum([...MOODS, ...CRAVINGS]),
  }),
]);

export type ActivityKind = z.infer<typeof activityKindSchema>;
export type Celebration = z.infer<typeof celebrationSchema>;

export interface Activity {
  kind: ActivityKind;
  recordId: string;
  celebration?: Celebration;
}

/** The unread activities of one kind. */
export interface ActivitySummary {
  kind: ActivityKind;
  count: number;
  latestRecordId: string;
}

export const PARTNER_PATH = '/partner';

/** Returns the route that shows the latest item of `summary`. */
export function getActivityPath({ kind, count, latestRecordId }: ActivitySummary): string {
  switch (kind) {
    case 'flower':
      return `/vase?flowerId=${latestRecordId}`;
    case 'photo':
      // Opening a snap starts its expiry, so with several the user chooses from the feed.
      return count === 1 ? `/snap/${latestRecordId}` : PARTNER_PATH;
    case 'noteKept':
      return '/kept';
    default:
      return PARTNER_PATH;
  }
}

/** Equal celebrations have the same key. */
export function getCelebrationKey(celebration: Celebration): string {
  return celebration.kind === 'match' ? celebration.value : celebration.kind;
}

export function isKeepActivity(kind: ActivityKind): boolean {
  return kind === 'noteKept' || kind === 'photoKept' || kind === 'voiceKept';
}
