import type { RecordData } from '../../domain/recordData';
import { isLiveRecord } from '../../domain/records';
import type { AppStore } from '../../store/appStore';
import { saveOwnProfile } from '../../store/coupleActions';
import {
  isOwnDevice,
  selectIsPaired,
  selectOwnName,
  selectOwnProfile,
  selectPartnerName,
} from '../../store/selectors';
import type { BackupContext } from './BackupContext';
import type { ExportData } from './exportFormat';

/** Which of the two users made an export. It decides whose records are this user's own. */
export type Exporter = 'self' | 'partner';

export function findExportedProfile(
  data: ExportData,
  deviceId: string | null,
): RecordData<'profile'> | null {
  const record = data.records.find(({ id }) => id === deviceId);
  return record && isLiveRecord(record, 'profile') ? record.data : null;
}

function isPartnerDevice(store: AppStore, deviceId: string): boolean {
  const formerDeviceIds = selectOwnProfile(store)?.data.formerPartnerDeviceIds ?? [];
  return (
    deviceId === store.pairing.getState().partnerDeviceId || formerDeviceIds.includes(deviceId)
  );
}

/** Returns `null` when this device knows neither user of the export, as on a new device. */
export function identifyExporter(
  store: AppStore,
  { deviceId, partnerDeviceId }: ExportData,
): Exporter | null {
  if (isOwnDevice(store, deviceId)) return 'self';
  if (isPartnerDevice(store, deviceId)) return 'partner';
  return partnerDeviceId !== null && isOwnDevice(store, partnerDeviceId) ? 'partner' : null;
}

/** Returns the export's device ids from this user's side. The latest own id comes first. */
function getDeviceIds(
  data: ExportData,
  exporter: Exporter,
): { ownDeviceIds: string[]; partnerDeviceId: string | null } {
  if (exporter === 'self') {
    return {
      ownDeviceIds: [data.deviceId, ...data.formerDeviceIds],
      partnerDeviceId: data.partnerDeviceId,
    };
  }
  const formerDeviceIds = findExportedProfile(data, data.deviceId)?.formerPartnerDeviceIds ?? [];
  return {
    ownDeviceIds: [data.partnerDeviceId, ...formerDeviceIds].filter((id) => id !== null),
    partnerDeviceId: data.deviceId,
  };
}

/**
 * Whether importing would send the partner a story that was shared with someone else. While
 * unpaired, the last partner would receive it after "Same partner".
 */
export function involvesOtherPartner(
  store: AppStore,
  data: ExportData,
  exporter: Exporter,
): boolean {
  const hasPartner = selectIsPaired(store) || store.pairing.getState().partnerDeviceId !== null;
  if (!hasPartner || !data.wasPaired) return false;
  const { partnerDeviceId } = getDeviceIds(data, exporter);
  return partnerDeviceId === null || !isPartnerDevice(store, partnerDeviceId);
}

function isPairedStory(data: ExportData, exporter: Exporter): boolean {
  return data.wasPaired || exporter === 'partner';
}

/** Whether `adoptIdentity` would cancel an open invitation. */
export function cancelsInvitation(store: AppStore, data: ExportData, exporter: Exporter): boolean {
  return store.pairing.getState().status === 'waiting' && isPairedStory(data, exporter);
}

/** Takes over the export's device ids and pairing history, and the names that this device lacks. */
export async function adoptIdentity(
  { services, store, sync }: BackupContext,
  data: ExportData,
  exporter: Exporter,
): Promise<void> {
  const { ownDeviceIds, partnerDeviceId } = getDeviceIds(data, exporter);
  if (isPairedStory(data, exporter)) await sync.pairing.markStoryAsPaired(partnerDeviceId);

  const newDeviceIds = ownDeviceIds.filter((id) => !isOwnDevice(store, id));
  await store.device.updateValue((device) => ({
    ...device,
    formerDeviceIds: [...device.formerDeviceIds, ...newDeviceIds],
  }));

  const exportedName = findExportedProfile(data, ownDeviceIds[0] ?? null)?.name ?? '';
  const name = selectOwnName(store) || exportedName;
  if (
    name !== selectOwnProfile(store)?.data.name &&
    !findExportedProfile(data, store.getDeviceId())
  ) {
    await saveOwnProfile(store, { name, timeZone: services.clock.getTimeZone() });
  }
  if (exporter === 'self' && selectPartnerName(store) === '') {
    await store.updateSettings({ partnerNickname: data.partnerNickname });
  }
}
