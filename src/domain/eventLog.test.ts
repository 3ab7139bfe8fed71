import type { Activity } from './activity';
import { DAY_MS } from './durations';
import { countUnreadEvents, EMPTY_EVENT_LOG, isEventHandled, logEvent } from './eventLog';

const TAP: Activity = { kind: 'tap', recordId: 'record' };
const FIRST_EVENT = { id: 'first', createdAt: 10 * DAY_MS };

function logTwoEvents(intervalMs: number, activity = TAP) {
  const secondEvent = { id: 'second', createdAt: FIRST_EVENT.createdAt + intervalMs };
  return [FIRST_EVENT, secondEvent]
    .map((event) => ({ event, activity }))
    .reduce(logEvent, EMPTY_EVENT_LOG);
}

describe('logEvent', () => {
  it('counts each event as unread', () => {
    expect(countUnreadEvents(logTwoEvents(1))).toBe(2);
  });

  it('prunes an id that is more than three days older than the latest event', () => {
    const log = logTwoEvents(3 * DAY_MS + 1);

    expect(Object.keys(log.handledEvents)).toEqual(['second']);
  });

  it('still reports a pruned event as handled', () => {
    const log = logTwoEvents(3 * DAY_MS + 1);

    expect(isEventHandled(log, FIRST_EVENT)).toBe(true);
  });

  it('does not report an earlier event with another id as handled', () => {
    const log = logTwoEvents(DAY_MS);

    expect(isEventHandled(log, { ...FIRST_EVENT, id: 'delayed' })).toBe(false);
  });

  it('queues equal celebrations once', () => {
    const log = logTwoEvents(1, { ...TAP, celebration: { kind: 'heartRain' } });

    expect(log.celebrations).toEqual([{ kind: 'heartRain' }]);
  });
});
