import { DateTime } from 'luxon';
import { createStore } from 'zustand/vanilla';
import { combineUnsubscribes } from '../async/subscriptions';
import { MINUTE_MS } from '../domain/durations';
import type { Clock } from '../services/Clock';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { Observable } from '../store/Observable';

export interface TimeState {
  /** The time of the latest tick, in the device's zone. */
  now: DateTime;
  /** Local midnight. Keeps its identity until the date or the zone changes. */
  startOfToday: DateTime;
}

export interface TimeStore extends Observable<TimeState> {
  /** Reads the clock now. For work that runs in the background, where no tick occurs. */
  refreshTime: () => void;
  /** Ticks at each minute boundary in the foreground, and when the clock or the zone changes. */
  startTicking: () => Unsubscribe;
}

function readTimeState(clock: Clock, previous?: TimeState): TimeState {
  const now = DateTime.fromMillis(clock.getNowMs(), { zone: clock.getTimeZone() });
  const startOfToday = now.startOf('day');
  const isSameDay = previous?.startOfToday.equals(startOfToday);
  return { now, startOfToday: previous && isSameDay ? previous.startOfToday : startOfToday };
}

export function createTimeStore({
  clock,
  lifecycle,
}: Pick<Services, 'clock' | 'lifecycle'>): TimeStore {
  const { setState, ...observable } = createStore(() => readTimeState(clock));

  function refreshTime(): void {
    setState((previous) => readTimeState(clock, previous));
  }

  function startTicking(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleTick(): void {
      clearTimeout(timer);
      if (!lifecycle.isForeground()) return;
      timer = setTimeout(runTick, MINUTE_MS - (clock.getNowMs() % MINUTE_MS));
    }

    function runTick(): void {
      refreshTime();
      scheduleTick();
    }

    runTick();
    return combineUnsubscribes([
      clock.subscribeToChanges(runTick),
      lifecycle.subscribeToForeground(runTick),
      () => clearTimeout(timer),
    ]);
  }

  return { ...observable, refreshTime, startTicking };
}
