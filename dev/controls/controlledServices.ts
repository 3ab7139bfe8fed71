import { combineUnsubscribes } from '../../src/async/subscriptions';
import type { Clock } from '../../src/services/Clock';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { NetworkMonitor } from '../../src/services/NetworkMonitor';
import type { DevSettingsStore } from './devSettings';

export function withClockOffset(clock: Clock, settings: DevSettingsStore): Clock {
  return {
    ...clock,
    getNowMs: () => clock.getNowMs() + settings.getState().clockOffsetMs,
    subscribeToChanges: (listener) =>
      combineUnsubscribes([
        clock.subscribeToChanges(listener),
        settings.subscribe((state, previous) => {
          if (state.clockOffsetMs !== previous.clockOffsetMs) listener();
        }),
      ]),
  };
}

export function withOfflineControl(
  network: NetworkMonitor,
  settings: DevSettingsStore,
): NetworkMonitor {
  return {
    isOnline: async () => (await network.isOnline()) && !settings.getState().isOffline,
    subscribeToOnline: (listener) =>
      combineUnsubscribes([
        network.subscribeToOnline((isOnline) => {
          if (!settings.getState().isOffline) listener(isOnline);
        }),
        settings.subscribe((state, previous) => {
          if (state.isOffline !== previous.isOffline) listener(!state.isOffline);
        }),
      ]),
  };
}

export function withWriteFailure(
  storage: KeyValueStorage,
  settings: DevSettingsStore,
): KeyValueStorage {
  function runWrite(write: () => Promise<void>): Promise<void> {
    return settings.getState().isStorageFull
      ? Promise.reject(new Error('The dev setting isStorageFull is true'))
      : write();
  }

  return {
    ...storage,
    writeItems: (entries) => runWrite(() => storage.writeItems(entries)),
    removeItems: (keys) => runWrite(() => storage.removeItems(keys)),
  };
}
