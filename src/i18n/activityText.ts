import type { TFunction } from 'i18next';
import type { ActivitySummary } from '../domain/activity';

/** For example "Nudge" or "Nudge ×3". */
export function formatRepetition(message: string, total: number, t: TFunction): string {
  return total > 1 ? t('partner.repeated', { message, total }) : message;
}

/** Says who did what. It takes no record, so it cannot reveal a note's text or a mood. */
export function describeActivity(
  { kind, count }: ActivitySummary,
  partnerName: string,
  t: TFunction,
): { title: string; body: string } {
  return {
    title: partnerName || t('common.yourPartner'),
    body: formatRepetition(t(`partner.activity.${kind}`), count, t),
  };
}
