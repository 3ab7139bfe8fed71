import type { TFunction } from 'i18next';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { MINUTE_MS } from '../../domain/durations';
import { formatRoundedDuration } from '../../i18n/durationText';
import type { Status } from './StatusLine';

export function getPendingStatus(t: TFunction): Status {
  return { text: t('partner.status.pending'), icon: Clock };
}

/** Only the recipient keeps an item, so an own item was kept by the partner. */
export function getKeptStatus(isOwn: boolean, partnerName: string, t: TFunction): Status {
  const text = isOwn
    ? t('partner.status.keptByPartner', { name: partnerName })
    : t('partner.status.keptByYou');
  return { text, icon: Bookmark, tone: 'highlight' };
}

/** For example "Sent just now" or "2 h ago". */
export function getAgeStatus(isOwn: boolean, ageMs: number, t: TFunction): Status {
  const direction = isOwn ? 'sent' : 'received';
  const text =
    ageMs < MINUTE_MS
      ? t(`partner.status.${direction}JustNow`)
      : t(`partner.status.${direction}`, { duration: formatRoundedDuration(ageMs, t) });
  return { text, icon: isOwn ? Check : undefined };
}
