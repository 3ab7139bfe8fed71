import { useTranslation } from 'react-i18next';
import { isOwnDevice, selectPartnerName } from '../store/selectors';
import { useAppStore } from './useAppStore';

/** Returns "Your partner" when there is no name, so the result must start its sentence. */
export function usePartnerName(): string {
  const { t } = useTranslation();
  return useAppStore(selectPartnerName) || t('common.yourPartner');
}

export function useIsOwnDevice(deviceId: string): boolean {
  return useAppStore((store) => isOwnDevice(store, deviceId));
}

/** Whether the record's current version awaits upload. */
export function useIsRecordPending(id: string): boolean {
  return useAppStore((store) => store.records.getRow(id)?.isPending ?? false);
}
