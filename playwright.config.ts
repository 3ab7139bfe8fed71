import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/scripts/chromium';
import { OUTPUT_DIRECTORY } from './dev/scripts/paths';
import { MINUTE_MS, SECOND_MS } from './src/domain/durations';

const dependencies = ['setup'];

/** Each project's npm script provides the builds and emulators that it needs. */
export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Each worker runs up to two devices, and all workers share the emulators.
  workers: availableParallelism() >= 4 ? 2 : 1,
  timeout: 2 * MINUTE_MS,
  expect: { timeout: 15 * SECOND_MS },
  use: {
    actionTimeout: 20 * SECOND_MS,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'setup', testDir: 'test/e2e/support', testMatch: '*.setup.ts' },
    { name: 'e2e', testDir: 'test/e2e', dependencies },
    { name: 'screenshots', testDir: 'test/screenshots', dependencies, timeout: 5 * MINUTE_MS },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      dependencies,
      timeout: 15 * MINUTE_MS,
      workers: 1,
    },
    { name: 'native', testDir: 'test/native' },
  ],
});
