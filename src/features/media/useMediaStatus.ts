import CheckCheck from 'lucide-react-native/icons/check-check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { getAgeStatus, getKeptStatus, getPendingStatus } from '../../components/feed/statuses';
import type { Status } from '../../components/feed/StatusLine';
import { getMediaExpiresAt, getMediaState } from '../../domain/expiry';
import type { Ephemeral } from '../../domain/records';
import { useIsOwnDevice, useIsRecordPending, usePartnerName } from '../../hooks/usePartner';
import { useNow } from '../../hooks/useTime';
import { formatRoundedDuration } from '../../i18n/durationText';

export function useMediaStatus({ id, data }: Ephemeral): Status {
  const { t } = useTranslation();
  const nowMs = useNow().toMillis();
  const partnerName = usePartnerName();
  const isOwn = useIsOwnDevice(data.from);
  const isPending = useIsRecordPending(id);

  switch (getMediaState(data, nowMs)) {
    case 'sent':
      if (isOwn)
        return isPending ? getPendingStatus(t) : getAgeStatus(true, nowMs - data.sentAt, t);
      return {
        text: t(data.kind === 'photo' ? 'media.status.tapToOpen' : 'media.status.tapToPlay'),
      };
    case 'opened': {
      const duration = formatRoundedDuration(getMediaExpiresAt(data) - nowMs, t);
      return isOwn
        ? { text: t('media.status.opened', { duration }), icon: CheckCheck }
        : { text: t('partner.status.fading', { duration }), icon: Timer, tone: 'highlight' };
    }
    case 'kept':
      return getKeptStatus(isOwn, partnerName, t);
    case 'expired':
      return { text: t('media.status.expired') };
  }
}
