import type { Page } from '@playwright/test';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import type { Device } from './device';

/** Exceeds the debounce delays and the entrance animations. */
const SETTLING_MS = 5 * SECOND_MS;
/** Firestore closes an unused stream after 60 seconds, and that request has a 45-second timer. */
const DISCONNECTION_MS = 2 * MINUTE_MS;
const IDLE_MS = 40 * SECOND_MS;
/** Includes at least one minute boundary. */
const BACKGROUND_MS = 70 * SECOND_MS;

/** Lets `durationMs` elapse on the real clock or on Playwright's. */
type ElapseTime = (durationMs: number) => Promise<void>;

declare global {
  interface Window {
    activityCounts: { commitCount: number; timerCount: number; requestCount: number };
  }
}

/** Runs in the page, before the app. */
function installCounters(): void {
  window.activityCounts = { commitCount: 0, timerCount: 0, requestCount: 0 };

  function countCallbacks(schedule: (callback: () => void, delayMs?: number) => unknown) {
    return (callback: (...values: unknown[]) => void, delayMs?: number) =>
      schedule((...values) => {
        window.activityCounts.timerCount += 1;
        callback(...values);
      }, delayMs);
  }

  function countRequests<Send extends (...values: never[]) => unknown>(sendRequest: Send): Send {
    return new Proxy(sendRequest, {
      apply(target, receiver, values) {
        window.activityCounts.requestCount += 1;
        return Reflect.apply(target, receiver, values);
      },
    });
  }

  window.fetch = countRequests(fetch);
  navigator.sendBeacon = countRequests(navigator.sendBeacon);
  XMLHttpRequest.prototype.send = countRequests(XMLHttpRequest.prototype.send);
  Object.assign(window, {
    setTimeout: countCallbacks(setTimeout),
    setInterval: countCallbacks(setInterval),
    requestAnimationFrame: countCallbacks(requestAnimationFrame),
    // React reports each commit to its developer tools, in a production build too.
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.activityCounts.commitCount += 1),
    },
  });
}

/** Runs in the page. react-native-web derives `AppState` from the document's visibility. */
function moveToBackground(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));
}

async function restartWithCounters({ page, restartApp }: Device): Promise<void> {
  await page.addInitScript(installCounters);
  await restartApp('/');
  await page.getByRole('button', { name: /^Next anniversary/ }).waitFor();
  await page.waitForFunction(() => {
    const { isCaughtUp, hasPendingChanges } = window.twoglow.runtime.sync.status.getState();
    const areCountersWorking = Object.values(window.activityCounts).every((count) => count > 0);
    return isCaughtUp && !hasPendingChanges && areCountersWorking;
  });
  await page.evaluate(() => window.twoglow.runtime.notifier.waitUntilNotified());
}

async function countActivity(page: Page, elapseTime: ElapseTime, durationMs: number) {
  await page.evaluate(() => {
    window.activityCounts = { commitCount: 0, timerCount: 0, requestCount: 0 };
  });
  await elapseTime(durationMs);
  return page.evaluate(() => window.activityCounts);
}

/** Counts what a paired `device` does on Home between two minute ticks. */
export async function countIdleActivity(device: Device, elapseTime: ElapseTime) {
  await restartWithCounters(device);
  const nowMs = await device.page.evaluate(() => window.twoglow.runtime.services.clock.getNowMs());
  await device.advanceClock(MINUTE_MS - (nowMs % MINUTE_MS));
  await elapseTime(SETTLING_MS);
  return countActivity(device.page, elapseTime, IDLE_MS);
}

/** Counts what a paired `device` does in the background, once its streams are closed. */
export async function countBackgroundActivity(device: Device, elapseTime: ElapseTime) {
  await restartWithCounters(device);
  await device.page.evaluate(moveToBackground);
  await elapseTime(DISCONNECTION_MS);
  return countActivity(device.page, elapseTime, BACKGROUND_MS);
}
