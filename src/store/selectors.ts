import { getPremiumSource } from '../domain/entitlement';
import type { CoupleData } from '../domain/recordData';
import { COUPLE_RECORD_ID, type Profile } from '../domain/records';
import type { AppStore } from './appStore';

/** `null` until onboarding is complete. */
export function selectCouple(store: AppStore): CoupleData | null {
  return store.records.getRecord('couple', COUPLE_RECORD_ID)?.data ?? null;
}

export function selectIsOnboarded(store: AppStore): boolean {
  return selectCouple(store) !== null;
}

export function selectOwnProfile(store: AppStore): Profile | null {
  return store.records.getRecord('profile', store.getDeviceId());
}

export function selectPartnerProfile(store: AppStore): Profile | null {
  const { partnerDeviceId } = store.pairing.getState();
  return partnerDeviceId === null ? null : store.records.getRecord('profile', partnerDeviceId);
}

/** Empty when the user gave no name. */
export function selectOwnName(store: AppStore): string {
  return selectOwnProfile(store)?.data.name ?? '';
}

/** Empty when neither the user nor the partner gave one. */
export function selectPartnerName(store: AppStore): string {
  return (
    store.settings.getState().partnerNickname || (selectPartnerProfile(store)?.data.name ?? '')
  );
}

export function selectIsPaired(store: AppStore): boolean {
  return store.pairing.getState().status === 'paired';
}

export function selectIsPremium(store: AppStore, nowMs: number): boolean {
  return getPremiumSource(store.premium.getState(), nowMs) !== null;
}

/** Whether `deviceId` is this device or an earlier device of the same user. */
export function isOwnDevice(store: AppStore, deviceId: string): boolean {
  return (
    deviceId === store.getDeviceId() || store.device.getState().formerDeviceIds.includes(deviceId)
  );
}
