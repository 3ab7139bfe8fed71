import type { Page } from '@playwright/test';
import type {} from '../../../dev/browser/automationApi';
import type { DevSettings } from '../../../dev/controls/devSettings';

export interface Device {
  page: Page;
  /** Cold-starts the app at `path`, or at the current route. Resolves once the runtime has started. */
  restartApp: (path?: string) => Promise<void>;
  /** Changes the route without a restart. */
  navigateTo: (path: string) => Promise<void>;
  /** Delivers a `twoglow://` link to the running app. */
  openLink: (url: string) => Promise<void>;
  /** Moves the `Clock` service. Timers and the server keep the real time. */
  advanceClock: (durationMs: number) => Promise<void>;
  updateDevSettings: (fields: Partial<DevSettings>) => Promise<void>;
}

export function createDevice(page: Page): Device {
  function getCurrentPath(): string {
    const { pathname, search } = new URL(page.url());
    return pathname + search;
  }

  return {
    page,

    async restartApp(path = getCurrentPath()) {
      // A navigation that changes only the fragment would not reload the page.
      if (path.includes('#')) await page.goto('about:blank');
      await page.goto(path);
      await page.evaluate(() => window.twoglow.runtime.startRuntime());
      await page.locator('#root').getByText(/\S/).first().waitFor({ state: 'attached' });
      await page.getByTestId('launch-counter').waitFor({ state: 'detached' });
    },

    navigateTo: (path) => page.evaluate((href) => window.twoglow.navigateTo(href), path),

    openLink: (url) => page.evaluate((link) => window.twoglow.openLink(link), url),

    advanceClock: (durationMs) =>
      page.evaluate((deltaMs) => window.twoglow.controls.advanceClock(deltaMs), durationMs),

    updateDevSettings: (fields) =>
      page.evaluate((state) => window.twoglow.controls.settings.setState(state), fields),
  };
}
