import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { getAgeStatus, getKeptStatus, getPendingStatus } from '../../../components/feed/statuses';
import type { Status } from '../../../components/feed/StatusLine';
import { getNudgeVariant } from '../../../domain/nudges';
import type { Nudge } from '../../../domain/records';
import { useIsOwnDevice, useIsRecordPending, usePartnerName } from '../../../hooks/usePartner';
import { useNow } from '../../../hooks/useTime';
import { formatRoundedDuration } from '../../../i18n/durationText';

export function useNudgeStatus({ id, data }: Nudge, isUnsent: boolean): Status {
  const { t } = useTranslation();
  const nowMs = useNow().toMillis();
  const partnerName = usePartnerName();
  const isOwn = useIsOwnDevice(data.from);
  const isPending = useIsRecordPending(id);

  if (isUnsent) return { text: t('partner.status.unsent'), icon: CircleAlert, tone: 'danger' };
  if (data.kept && isPending && !isOwn)
    return { text: t('partner.status.keepPending'), icon: Clock };
  if (data.kept) return getKeptStatus(isOwn, partnerName, t);
  if (isPending && isOwn) return getPendingStatus(t);
  if (getNudgeVariant(data) !== 'note') return getAgeStatus(isOwn, nowMs - data.sentAt, t);
  const duration = formatRoundedDuration(data.expiresAt - nowMs, t);
  return isOwn
    ? { text: t('partner.status.sentAndFading', { duration }), icon: Check }
    : { text: t('partner.status.fading', { duration }) };
}
