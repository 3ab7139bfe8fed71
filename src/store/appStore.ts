import { memoizeAsync } from '../async/memoizeAsync';
import { combineUnsubscribes } from '../async/subscriptions';
import type { PremiumGrants } from '../domain/entitlement';
import type { EventLog } from '../domain/eventLog';
import { COUPLE_RECORD_ID } from '../domain/records';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createId } from './createId';
import { deviceStateDefinition, type DeviceState } from './deviceState';
import { eventLogDefinition } from './eventLog';
import { ensureFormatVersion } from './formatVersion';
import { pairingStateDefinition, type PairingState } from './pairingState';
import { createPersistedValue, type PersistedValue } from './persistedValue';
import { premiumGrantsDefinition } from './premiumGrants';
import { createRecordActions, type RecordActions } from './recordActions';
import { createRecordStore, type RecordStore } from './recordStore';
import { settingsDefinition, type Settings } from './settings';

export type StoreServices = Pick<Services, 'storage' | 'clock' | 'random' | 'logger'>;

/** Everything that screens read. One instance exists per process. */
export interface AppStore extends RecordActions {
  records: RecordStore;
  settings: PersistedValue<Settings>;
  device: PersistedValue<DeviceState>;
  pairing: PersistedValue<PairingState>;
  premium: PersistedValue<PremiumGrants>;
  /** The event notifier loads and writes it. `openStore` and `subscribe` do not include it. */
  eventLog: PersistedValue<EventLog>;
  /** Loads what the first frame needs: the persisted values, the couple and the two profiles. */
  openStore: () => Promise<void>;
  getDeviceId: () => string;
  updateSettings: (fields: Partial<Settings>) => Promise<void>;
  /** Calls `listener` after a change of any row or persisted value. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createAppStore(services: StoreServices): AppStore {
  const records = createRecordStore(services);
  const settings = createPersistedValue(services, settingsDefinition);
  const device = createPersistedValue(services, deviceStateDefinition);
  const pairing = createPersistedValue(services, pairingStateDefinition);
  const premium = createPersistedValue(services, premiumGrantsDefinition);
  const persistedValues = [settings, device, pairing, premium];

  function getDeviceId(): string {
    const { deviceId } = device.getState();
    if (deviceId === null) throw new Error('getDeviceId was called before openStore resolved');
    return deviceId;
  }

  const openStore = memoizeAsync(async () => {
    await ensureFormatVersion(services.storage);
    await Promise.all(persistedValues.map((value) => value.loadValue()));
    await device.updateValue((state) =>
      state.deviceId ? state : { ...state, deviceId: createId(services.random) },
    );
    const recordIds = [COUPLE_RECORD_ID, getDeviceId(), pairing.getState().partnerDeviceId];
    await records.preloadRows(recordIds.filter((id) => id !== null));
  });

  return {
    ...createRecordActions(services, records, getDeviceId),
    records,
    settings,
    device,
    pairing,
    premium,
    eventLog: createPersistedValue(services, eventLogDefinition),
    openStore,
    getDeviceId,
    updateSettings: (fields) => settings.updateValue((state) => ({ ...state, ...fields })),
    subscribe: (listener) =>
      combineUnsubscribes(
        [records, ...persistedValues].map((source) => source.subscribe(listener)),
      ),
  };
}
