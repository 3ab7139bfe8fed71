import { shallow } from 'zustand/vanilla/shallow';
import { isLiveRecord, type Profile, type RecordVersion } from '../../domain/records';
import type { AppStore } from '../../store/appStore';
import { isOwnDevice, selectOwnProfile } from '../../store/selectors';
import { isMemberOf, updateMembership } from '../membership';

/** Returns the device that created `record`, which an edit by the partner does not change. */
function getCreatorDeviceId(record: RecordVersion): string {
  if (isLiveRecord(record, 'moment')) return record.data.createdBy;
  if (isLiveRecord(record, 'plan')) return record.data.ownerDeviceId;
  if (isLiveRecord(record, 'nudge') || isLiveRecord(record, 'ephemeral')) return record.data.from;
  return record.deviceId;
}

/**
 * The partner's profile lists this user's earlier devices, whose records are this user's own. An
 * earlier device that the partner now uses no longer counts.
 */
function adoptFormerDeviceIds(store: AppStore, pairId: string, profile: Profile): Promise<void> {
  return store.device.updateValue((device) => {
    if (!isMemberOf(store, pairId)) return device;
    const newIds = profile.data.formerPartnerDeviceIds.filter((id) => !isOwnDevice(store, id));
    const formerDeviceIds = [...device.formerDeviceIds, ...newIds].filter(
      (id) => id !== profile.id,
    );
    return shallow(formerDeviceIds, device.formerDeviceIds)
      ? device
      : { ...device, formerDeviceIds };
  });
}

/**
 * Lists the partner's earlier devices in this device's profile. A story has two users, so each
 * device that is not this user's is the partner's, even one that this device never paired with.
 */
async function publishFormerPartnerDeviceIds(store: AppStore, newDeviceId: string): Promise<void> {
  const ownProfile = selectOwnProfile(store);
  const previousDeviceId = store.pairing.getState().partnerDeviceId;
  if (!ownProfile || previousDeviceId === null) return;
  const knownIds = new Set([
    ...ownProfile.data.formerPartnerDeviceIds,
    previousDeviceId,
    ...store.records.listRows().map(({ record }) => getCreatorDeviceId(record)),
  ]);
  const formerPartnerDeviceIds = [...knownIds].filter(
    (id) => id !== newDeviceId && !isOwnDevice(store, id),
  );
  await store.updateRecord('profile', ownProfile.id, { formerPartnerDeviceIds });
}

/**
 * Records which devices belong to whom, from the `profile` that the partner's uid wrote.
 * `partnerDeviceId` is written last, so that the other steps are repeated after a crash.
 */
export async function applyPartnerProfile(
  store: AppStore,
  pairId: string,
  profile: Profile,
): Promise<void> {
  // The owner's uid is not authenticated, so the server could present this device's own profile.
  if (profile.id === store.getDeviceId()) return;
  await adoptFormerDeviceIds(store, pairId, profile);
  const { partnerDeviceId } = store.pairing.getState();
  if (partnerDeviceId === profile.id || !isMemberOf(store, pairId)) return;
  await publishFormerPartnerDeviceIds(store, profile.id);
  await updateMembership(store, pairId, {}, { partnerDeviceId: profile.id });
}
