import { createFakeClock } from '../../test/fakes/fakeClock';
import { createFakeLifecycle } from '../../test/fakes/fakeLifecycle';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/durations';
import { createTimeStore } from './timeStore';

function startTimeStore(now) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const clock = { ...createFakeClock(), getNowMs: () => Date.now() };
  const lifecycle = createFakeLifecycle();
  const time = createTimeStore({ clock, lifecycle });
  time.startTicking();
  return { time, clock, lifecycle };
}

it('ticks at the minute boundary', () => {
  const { time } = startTimeStore('2027-01-09T12:00:40+01:00');

  jest.advanceTimersByTime(20 * SECOND_MS);

  expect(time.getState().now.toFormat('HH:mm:ss')).toBe('12:01:00');
});

it('keeps startOfToday within a day', () => {
  const { time } = startTimeStore('2027-01-09T12:00:00+01:00');
  const { startOfToday } = time.getState();

  jest.advanceTimersByTime(HOUR_MS);

  expect(time.getState().startOfToday).toBe(startOfToday);
});

it('advances startOfToday at local midnight', () => {
  const { time } = startTimeStore('2027-01-09T23:59:00+01:00');

  jest.advanceTimersByTime(MINUTE_MS);

  expect(time.getState().startOfToday.toISODate()).toBe('2027-01-10');
});

it('follows a change of time zone', () => {
  const { time, clock } = startTimeStore('2027-01-09T20:00:00+01:00');

  clock.setTimeZone('Asia/Tokyo');

  expect(time.getState().startOfToday.toISODate()).toBe('2027-01-10');
});

it('runs no timer in the background', () => {
  const { lifecycle } = startTimeStore('2027-01-09T12:00:00+01:00');

  lifecycle.setForeground(false);

  expect(jest.getTimerCount()).toBe(0);
});

it('reads the clock on a return to the foreground', () => {
  const { time, lifecycle } = startTimeStore('2027-01-09T12:00:00+01:00');
  lifecycle.setForeground(false);
  jest.advanceTimersByTime(HOUR_MS);

  lifecycle.setForeground(true);

  expect(time.getState().now.hour).toBe(13);
});
