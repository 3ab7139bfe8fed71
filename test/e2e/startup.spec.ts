import { expect, test } from './support/fixtures';

type ModuleFactory = (...parameters: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...metadata: unknown[]) => void;

/** Runs in the page, before the app. A Metro bundle passes each module's factory to `__d`. */
function markFirebaseEvaluation(): void {
  function wrapFactory(factory: ModuleFactory): ModuleFactory {
    return (...parameters) => {
      if (factory.toString().includes('@firebase/')) {
        const hasCounter = document.querySelector('[data-testid="counter"]') !== null;
        performance.mark('firebase', { detail: { hasCounter } });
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

test('a paired device evaluates no Firebase module before the counter', async ({ openPair }) => {
  const [{ page }] = await openPair();
  await page.addInitScript(markFirebaseEvaluation);

  await page.goto('/');

  const firstEvaluation = await page.waitForFunction(
    () => (performance.getEntriesByName('firebase') as PerformanceMark[])[0]?.detail,
  );
  expect(await firstEvaluation.jsonValue()).toEqual({ hasCounter: true });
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
