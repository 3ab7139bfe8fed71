import type { AppRuntime } from '../../src/runtime/appRuntime';
import { addGeneratedRecords } from '../sampleData/generatedRecords';
import { addSampleData, type SampleOptions } from '../sampleData/sampleStory';
import { DEFAULT_DEV_SETTINGS, type DevSettingsStore } from './devSettings';

export interface DevControls {
  settings: DevSettingsStore;
  advanceClock: (durationMs: number) => void;
  addSampleData: (options: SampleOptions) => Promise<void>;
  addGeneratedRecords: (recordCount: number, seed?: number) => Promise<void>;
  purchasePremium: () => Promise<unknown>;
  /** Restores the default dev settings, unpairs and deletes the user's data. */
  resetDevice: () => Promise<void>;
}

export function createDevControls(runtime: AppRuntime, settings: DevSettingsStore): DevControls {
  const { store, services } = runtime;
  return {
    settings,
    advanceClock: (durationMs) =>
      settings.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs })),
    addSampleData: (options) => addSampleData(store, services, options),
    addGeneratedRecords: (recordCount, seed) =>
      addGeneratedRecords(store, services, recordCount, seed),
    purchasePremium: () => runtime.premium.purchasePlan('lifetime'),

    resetDevice() {
      settings.setState(DEFAULT_DEV_SETTINGS, true);
      return runtime.deleteAllData();
    },
  };
}
