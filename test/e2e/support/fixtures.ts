import { test as base, expect, type BrowserContext } from '@playwright/test';
import { WEB_BUILD_DIRECTORY } from '../../../dev/scripts/paths';
import { createDevice, type Device } from './device';
import { buildContextOptions, type DeviceOptions } from './deviceOptions';
import { pairDevices, purchasePremium, readStartDate } from './deviceSetup';
import { buildInitialStorage } from './initialStorage';
import { startStaticServer } from './staticServer';

const PARTNER_NAMES = { ownName: 'Ren', partnerName: '' };

interface TestFixtures {
  defaultDeviceOptions: DeviceOptions;
  /** Starts the app with storage of its own. An uncaught error in the app fails the test. */
  openDevice: (options?: DeviceOptions) => Promise<Device>;
  /** Starts Mia's and Ren's devices, and pairs them without using the screens. */
  openPair: (creator?: DeviceOptions, joiner?: DeviceOptions) => Promise<[Device, Device]>;
}

export const test = base.extend<TestFixtures, { appOrigin: string }>({
  appOrigin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const { origin, stopServer } = await startStaticServer(WEB_BUILD_DIRECTORY);
      await provide(origin);
      stopServer();
    },
    { scope: 'worker' },
  ],

  // Without a GPU, looping decoration takes CPU time from the code under test.
  defaultDeviceOptions: { reducedMotion: true },

  async openDevice({ browser, appOrigin, defaultDeviceOptions }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provide(async (overrides) => {
      const options = { ...defaultDeviceOptions, ...overrides };
      const localStorage = await buildInitialStorage(options);
      const context = await browser.newContext({
        ...buildContextOptions(options),
        baseURL: appOrigin,
        storageState: { cookies: [], origins: [{ origin: appOrigin, localStorage }] },
      });
      contexts.push(context);
      const device = createDevice(await context.newPage());
      device.page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
      await device.restartApp(options.path ?? '/');
      if (options.isPremium) await purchasePremium(device);
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'Uncaught errors in the app').toEqual([]);
  },

  async openPair({ openDevice, defaultDeviceOptions }, provide) {
    await provide(async (creatorOptions, joinerOptions) => {
      const creator = await openDevice({ data: 'couple', ...creatorOptions });
      const joiner = await openDevice({
        data: 'couple',
        names: PARTNER_NAMES,
        // The default start date depends on the local date, which differs between time zones.
        startDate: await readStartDate(creator),
        startTime: creatorOptions?.startTime ?? defaultDeviceOptions.startTime,
        ...joinerOptions,
      });
      await pairDevices(creator, joiner);
      return [creator, joiner];
    });
  },
});

export { expect };
