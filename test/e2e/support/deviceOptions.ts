import type { BrowserContextOptions, ViewportSize } from '@playwright/test';
import type { DevSettings } from '../../../dev/controls/devSettings';
import type { SampleOptions } from '../../../dev/sampleData/sampleStory';
import type { Language } from '../../../src/domain/languages';

export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** The sample story began on 2 May 2024 when it is added at this time. */
export const DESIGN_TIME = '2027-01-09T09:41:00+01:00';

/** Without `data`, the device is a fresh install. */
export interface DeviceOptions
  extends
    Partial<SampleOptions>,
    Partial<Pick<DevSettings, 'billingScenario' | 'storeAccountId' | 'fontScale'>> {
  /** The number of generated records to add. */
  recordCount?: number;
  recordSeed?: number;
  /** Buys the lifetime plan from the fake store, which the server verifies. */
  isPremium?: boolean;
  /** Any theme but 0 needs Premium. */
  themeId?: number;
  language?: Language;
  /** The route of the cold start. */
  path?: string;
  /**
   * An ISO time from which the app's clock runs. The server keeps the real time, so leave it unset
   * in a test that buys the monthly plan or shows an invitation's expiry.
   */
  startTime?: string;
  timeZone?: string;
  locale?: string;
  viewport?: ViewportSize;
  pixelRatio?: number;
  reducedMotion?: boolean;
}

export function buildContextOptions(options: DeviceOptions): BrowserContextOptions {
  return {
    viewport: options.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: options.pixelRatio ?? 1,
    isMobile: true,
    hasTouch: true,
    locale: options.locale ?? 'en-GB',
    timezoneId: options.timeZone ?? DEFAULT_TIME_ZONE,
    reducedMotion: options.reducedMotion ? 'reduce' : 'no-preference',
    permissions: ['clipboard-read', 'clipboard-write'],
  };
}
