import { useTranslation } from 'react-i18next';
import { CoupleAvatars } from '../../components/CoupleAvatars';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MINUTE_MS } from '../../domain/durations';
import { getRemoteTime } from '../../domain/timeZones';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useLocale';
import { usePartnerName } from '../../hooks/usePartner';
import { useNow } from '../../hooks/useTime';
import { formatDuration } from '../../i18n/durationText';
import { selectOwnName, selectPartnerName, selectPartnerProfile } from '../../store/selectors';

/** Returns `undefined` until the partner's profile has arrived. */
function usePartnerTimeText(): string | undefined {
  const { t } = useTranslation();
  const { formatTime, formatCity } = useFormatter();
  const now = useNow();
  const timeZone = useAppStore((store) => selectPartnerProfile(store)?.data.timeZone);
  if (timeZone === undefined) return undefined;

  const remoteTime = getRemoteTime(now, timeZone);
  if (!remoteTime) return t('partner.header.sameTime', { time: formatTime(now) });
  const { dateTime, offsetMinutes } = remoteTime;
  return t(offsetMinutes > 0 ? 'partner.header.ahead' : 'partner.header.behind', {
    time: formatTime(dateTime),
    city: formatCity(timeZone),
    duration: formatDuration(Math.abs(offsetMinutes) * MINUTE_MS, t),
  });
}

export function PartnerHeader() {
  const title = usePartnerName();
  const subtitle = usePartnerTimeText();
  const ownName = useAppStore(selectOwnName);
  const partnerName = useAppStore(selectPartnerName);
  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      trailing={<CoupleAvatars ownName={ownName} partnerName={partnerName} />}
    />
  );
}
