import { createEmitter } from './emitter';

export const DEFAULT_NOW = '2027-01-09T12:00:00+01:00';

/** A clock that moves only when the test moves it. It does not advance timers. */
export function createFakeClock({ now = DEFAULT_NOW, timeZone = 'Europe/Berlin' } = {}) {
  const changes = createEmitter();
  let nowMs = Date.parse(now);

  function setNowMs(nextNowMs: number) {
    nowMs = nextNowMs;
    changes.emit();
  }

  return {
    getNowMs: () => nowMs,
    getTimeZone: () => timeZone,
    subscribeToChanges: changes.subscribe,
    setNowMs,
    advanceTime: (durationMs: number) => setNowMs(nowMs + durationMs),
    setTimeZone(nextTimeZone: string) {
      timeZone = nextTimeZone;
      changes.emit();
    },
  };
}
