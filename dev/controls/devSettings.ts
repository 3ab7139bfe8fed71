import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseJson } from '../../src/domain/parseJson';
import { BILLING_SCENARIOS } from '../fakes/fakeBilling';

export const DEV_SETTINGS_KEY = 'dev.settings';

const devSettingsSchema = z.object({
  clockOffsetMs: z.int().default(0),
  isOffline: z.boolean().default(false),
  isStorageFull: z.boolean().default(false),
  billingScenario: z.enum(BILLING_SCENARIOS).default('available'),
  /** Devices with the same id share an account in the fake store. */
  storeAccountId: z.string().nullable().default(null),
  /** `undefined` follows the device's text size. */
  fontScale: z.number().optional(),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;
export type DevSettingsStore = StoreApi<DevSettings>;

export const DEFAULT_DEV_SETTINGS = devSettingsSchema.parse({});

export interface SynchronousStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
}

/** `storage` is synchronous, so that the settings apply before the runtime first uses a service. */
export function createDevSettings(storage: SynchronousStorage): DevSettingsStore {
  const json = storage.getItem(DEV_SETTINGS_KEY) ?? '{}';
  const settings = createStore(() => parseJson(json, devSettingsSchema) ?? DEFAULT_DEV_SETTINGS);
  settings.subscribe((state) => storage.setItem(DEV_SETTINGS_KEY, JSON.stringify(state)));
  return settings;
}
