import { usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppStore } from '../../hooks/useAppStore';
import { selectConflictingStartDate } from '../../sync/pairing/startDateChoice';
import { usePairingLinkListener } from './linkedCode';
import { NoticeSheet } from './NoticeSheet';
import { StartDateOptions } from './StartDateOptions';
import { useIsStartDateUndecided, usePairingState } from './usePairing';

/** These screens show the same states themselves. */
const PAIRING_PATHS = ['/invite', '/pair'];

/** Closing it postpones the choice until the next launch. */
function StartDateConflictSheet({ partnerDate }: { partnerDate: string }) {
  const { t } = useTranslation();
  const [isPostponed, setIsPostponed] = useState(false);
  if (isPostponed) return null;
  return (
    <Sheet title={t('pairing.startDate.title')} onClose={() => setIsPostponed(true)}>
      <Text tone="muted">{t('pairing.startDate.message')}</Text>
      <StartDateOptions partnerDate={partnerDate} />
    </Sheet>
  );
}

/** Receives pairing links, and shows pairing changes over whichever screen is open. */
export function PairingOverlay() {
  usePairingLinkListener();
  const pathname = usePathname();
  const notice = usePairingState((state) => state.notice);
  const conflictingDate = useAppStore(selectConflictingStartDate);
  const isStartDateUndecided = useIsStartDateUndecided();

  if (PAIRING_PATHS.includes(pathname)) return null;
  if (conflictingDate !== null) return <StartDateConflictSheet partnerDate={conflictingDate} />;
  if (notice === null || notice === 'inviteExpired' || isStartDateUndecided) return null;
  return <NoticeSheet key={notice} notice={notice} />;
}
