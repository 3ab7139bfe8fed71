import { z } from 'zod';
import { recordIdSchema } from './envelope';

const eventKindSchema = z.enum(['nudge', 'flower', 'media', 'kept', 'match']);

/** A request to notify. A `match` is delivered to both members, other kinds to the partner. */
export const outgoingEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: eventKindSchema.exclude(['match']), recordId: recordIdSchema }),
  z.object({
    kind: z.literal('match'),
    recordId: recordIdSchema,
    matchFlag: z.string().regex(/^[0-9a-f]{32}$/),
  }),
]);

/** The document `pairs/{pairId}/events/{eventId}`. */
export const eventDocumentSchema = z.object({
  kind: eventKindSchema,
  recordId: recordIdSchema,
  recipientIds: z.array(z.string()),
  createdAt: z.int(),
});

export type EventKind = z.infer<typeof eventKindSchema>;
export type OutgoingEvent = z.infer<typeof outgoingEventSchema>;
export type EventDocument = z.infer<typeof eventDocumentSchema>;

/** Equal for a repeated request, and for the same match reported by both members. */
export function getEventId(event: OutgoingEvent): string {
  return event.kind === 'match' ? event.matchFlag : `${event.kind}_${event.recordId}`;
}
