import type { BrowserContextOptions, ViewportSize } from '@playwright/test';
import { DEV_SETTINGS_KEY, type DevSettings } from '../../../dev/controls/devSettings';
import type { SampleOptions } from '../../../dev/sampleData/sampleStory';
import type { Language } from '../../../src/domain/languages';

/** The sample story began on 2 May 2024 when it is added at this time. */
export const DESIGN_TIME = '2027-01-09T09:41:00+01:00';

/** Without `data`, the device is a fresh install. */
export interface DeviceOptions
  extends
    Partial<SampleOptions>,
    Partial<Pick<DevSettings, 'billingScenario' | 'storeAccountId' | 'fontScale'>> {
  /** The number of generated records to add. */
  recordCount?: number;
  /** Buys the lifetime plan from the fake store, which the server verifies. */
  isPremium?: boolean;
  /** Any theme but 0 needs Premium. */
  themeId?: number;
  language?: Language;
  /** The route of the cold start. */
  path?: string;
  /** An ISO time from which the app's clock runs. The server keeps the real time. */
  startTime?: string;
  timeZone?: string;
  locale?: string;
  viewport?: ViewportSize;
  pixelRatio?: number;
  reducedMotion?: boolean;
}

export function buildContextOptions(origin: string, options: DeviceOptions): BrowserContextOptions {
  const devSettings: Partial<DevSettings> = {
    clockOffsetMs: options.startTime ? Date.parse(options.startTime) - Date.now() : 0,
    billingScenario: options.billingScenario,
    storeAccountId: options.storeAccountId,
    fontScale: options.fontScale,
  };
  const localStorage = [{ name: DEV_SETTINGS_KEY, value: JSON.stringify(devSettings) }];
  return {
    baseURL: origin,
    viewport: options.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: options.pixelRatio ?? 1,
    isMobile: true,
    hasTouch: true,
    locale: options.locale ?? 'en-GB',
    timezoneId: options.timeZone ?? 'Europe/Berlin',
    reducedMotion: options.reducedMotion ? 'reduce' : 'no-preference',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  };
}
