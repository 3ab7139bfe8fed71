import { z } from 'zod';
import {
  activityKindSchema,
  celebrationSchema,
  getCelebrationKey,
  type Activity,
  type ActivitySummary,
  type Celebration,
} from './activity';
import { DAY_MS } from './durations';

/** Longer than a date lasts in all time zones together, during which its match can be requested. */
const RETENTION_PERIOD_MS = 3 * DAY_MS;

export const eventLogSchema = z.object({
  /** The server time of each event that the user has been notified of, by event id. */
  handledEvents: z.record(z.string(), z.number()),
  /** Events before this server time are pruned from `handledEvents`, and count as handled. */
  prunedBefore: z.number(),
  unreadCounts: z.partialRecord(activityKindSchema, z.int()),
  /** The queue of celebrations to play, oldest first. */
  celebrations: z.array(celebrationSchema),
});

export type EventLog = z.infer<typeof eventLogSchema>;

export const EMPTY_EVENT_LOG: EventLog = {
  handledEvents: {},
  prunedBefore: 0,
  unreadCounts: {},
  celebrations: [],
};

interface LoggedEvent {
  id: string;
  createdAt: number;
}

export interface ResolvedEvent {
  event: LoggedEvent;
  activity: Activity;
}

export function isEventHandled(log: EventLog, { id, createdAt }: LoggedEvent): boolean {
  return createdAt < log.prunedBefore || id in log.handledEvents;
}

export function countUnreadEvents({ unreadCounts }: EventLog): number {
  return Object.values(unreadCounts).reduce((total, count) => total + count, 0);
}

function enqueueCelebration(queue: Celebration[], celebration?: Celebration): Celebration[] {
  if (!celebration) return queue;
  const isQueued = queue.map(getCelebrationKey).includes(getCelebrationKey(celebration));
  return isQueued ? queue : [...queue, celebration];
}

/** Pruning compares server times only, so a change of the device clock cannot repeat an event. */
export function logEvent(log: EventLog, { event, activity }: ResolvedEvent): EventLog {
  const prunedBefore = Math.max(log.prunedBefore, event.createdAt - RETENTION_PERIOD_MS);
  const retainedEntries = Object.entries(log.handledEvents).filter(
    ([, createdAt]) => createdAt >= prunedBefore,
  );
  const unreadCount = (log.unreadCounts[activity.kind] ?? 0) + 1;
  return {
    handledEvents: { ...Object.fromEntries(retainedEntries), [event.id]: event.createdAt },
    prunedBefore,
    unreadCounts: { ...log.unreadCounts, [activity.kind]: unreadCount },
    celebrations: enqueueCelebration(log.celebrations, activity.celebration),
  };
}

/** Returns one summary for each kind among `activities`, which `log` must already count. */
export function summarizeActivities(
  log: EventLog,
  activities: readonly Activity[],
): ActivitySummary[] {
  const latestIdByKind = new Map(activities.map(({ kind, recordId }) => [kind, recordId]));
  return Array.from(latestIdByKind, ([kind, latestRecordId]) => ({
    kind,
    latestRecordId,
    count: log.unreadCounts[kind] ?? 1,
  }));
}
