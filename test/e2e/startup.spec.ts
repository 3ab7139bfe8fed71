import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** Each text occurs only in the modules of its library. */
const SOURCE_TEXT_BY_LIBRARY = {
  Firebase: '@firebase/',
  Reanimated: '[Reanimated]',
  'expo-router': 'NavigationContainer',
};

type ModuleFactory = (...parameters: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...metadata: unknown[]) => void;

/** Runs in the page, before the app. A Metro bundle passes each module's factory to `__d`. */
function markModuleEvaluation(sourceText: string): void {
  function wrapFactory(factory: ModuleFactory): ModuleFactory {
    return (...parameters) => {
      if (factory.toString().includes(sourceText)) {
        const hasCounter = document.querySelector('[data-testid="counter-face"]') !== null;
        performance.mark('evaluation', { detail: { hasCounter } });
      }
      factory(...parameters);
    };
  }

  let wrappedDefine: DefineModule;
  Object.defineProperty(window, '__d', {
    get: () => wrappedDefine,
    set(defineModule: DefineModule) {
      wrappedDefine = (factory, ...metadata) => defineModule(wrapFactory(factory), ...metadata);
    },
  });
}

/** Runs in the page, before the app. */
function markLaunchCounterBounds(): void {
  new MutationObserver(() => {
    const face = document.querySelector(
      '[data-testid="launch-counter"] [data-testid="counter-face"]',
    );
    if (!face) return;
    const { x, y, width, height } = face.getBoundingClientRect();
    performance.mark('launchCounter', { detail: { x, y, width, height } });
  }).observe(document, { childList: true, subtree: true });
}

async function waitForMarkDetail(page: Page, markName: string): Promise<unknown> {
  const detail = await page.waitForFunction(
    (name) => (performance.getEntriesByName(name) as PerformanceMark[])[0]?.detail,
    markName,
  );
  return detail.jsonValue();
}

for (const [library, sourceText] of Object.entries(SOURCE_TEXT_BY_LIBRARY)) {
  test(`a paired device shows the counter before it evaluates ${library}`, async ({ openPair }) => {
    const [{ page }] = await openPair();
    await page.addInitScript(markModuleEvaluation, sourceText);

    await page.goto('/');

    expect(await waitForMarkDetail(page, 'evaluation')).toEqual({ hasCounter: true });
  });
}

test('the counter does not move when Home replaces the launch counter', async ({ openDevice }) => {
  const { page, restartApp } = await openDevice({ data: 'couple' });
  await page.addInitScript(markLaunchCounterBounds);

  await restartApp();

  expect(await page.getByTestId('counter-face').boundingBox()).toEqual(
    await waitForMarkDetail(page, 'launchCounter'),
  );
});

test('a paired device shows the counter while no server responds', async ({
  openPair,
  appOrigin,
}) => {
  const [{ page }] = await openPair();
  // A request stays pending when its handler neither continues nor fulfils it.
  await page.route(
    ({ origin }) => origin !== appOrigin,
    () => undefined,
  );

  await page.goto('/');

  await expect(page.getByRole('button', { name: /^\d+ days together/ })).toBeVisible();
});
