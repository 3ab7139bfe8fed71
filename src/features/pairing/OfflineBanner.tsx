import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SECOND_MS } from '../../domain/durations';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** An ordinary save is acknowledged sooner, and so never shows the banner. */
export const OFFLINE_BANNER_DELAY_MS = 2 * SECOND_MS;

function DelayedNotice() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), OFFLINE_BANNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return <Notice icon={CloudOff} tone="warning" message={t('pairing.offlineBanner')} />;
}

export function OfflineBanner() {
  const hasPendingChanges = useSyncStatus((status) => status.hasPendingChanges);
  return hasPendingChanges ? <DelayedNotice /> : null;
}
