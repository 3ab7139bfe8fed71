import type { TFunction } from 'i18next';

/** Omits an empty name. */
export function formatCoupleNames(ownName: string, partnerName: string, t: TFunction): string {
  if (ownName && partnerName) return t('common.coupleNames', { ownName, partnerName });
  return ownName || partnerName;
}
