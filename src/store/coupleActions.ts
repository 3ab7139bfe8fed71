import type { CoupleData, RecordData } from '../domain/recordData';
import { COUPLE_RECORD_ID } from '../domain/records';
import { nameSchema } from '../domain/text';
import type { AppStore } from './appStore';
import { selectOwnProfile, selectPartnerProfile } from './selectors';

export interface Names {
  ownName: string;
  partnerName: string;
}

type ProfileFields = Partial<RecordData<'profile'>> & { timeZone: string };

/** Creates this device's profile, or changes some of its fields. */
export function saveOwnProfile(store: AppStore, fields: ProfileFields): Promise<void> {
  const deviceId = store.getDeviceId();
  return selectOwnProfile(store)
    ? store.updateRecord('profile', deviceId, fields)
    : store.saveRecord('profile', deviceId, { name: '', formerPartnerDeviceIds: [], ...fields });
}

export async function saveNames(store: AppStore, names: Names, timeZone: string): Promise<void> {
  const partnerName = nameSchema.parse(names.partnerName);
  // Without a nickname, the name follows the partner's later changes.
  const isNickname = partnerName !== selectPartnerProfile(store)?.data.name;
  await saveOwnProfile(store, { name: names.ownName, timeZone });
  await store.updateSettings({ partnerNickname: isNickname ? partnerName : '' });
}

/** The couple is written last, because its existence marks onboarding as complete. */
export async function completeOnboarding(
  store: AppStore,
  couple: CoupleData,
  names: Names,
  timeZone: string,
): Promise<void> {
  await saveNames(store, names, timeZone);
  await store.saveRecord('couple', COUPLE_RECORD_ID, couple);
}
