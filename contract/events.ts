import { z } from 'zod';

export const eventKindSchema = z.enum(['nudge', 'flower', 'media', 'kept', 'match']);

export type EventKind = z.infer<typeof eventKindSchema>;

/** A request to notify. A `match` is delivered to both members, other kinds to the partner. */
export type OutgoingEvent =
  | { kind: Exclude<EventKind, 'match'>; recordId: string }
  | { kind: 'match'; recordId: string; matchFlag: string };
