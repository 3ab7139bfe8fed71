import { usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppStore } from '../../hooks/useAppStore';
import type { PairingNotice } from '../../store/pairingState';
import { selectConflictingStartDate } from '../../sync/pairing/startDateChoice';
import { usePairingLinkListener } from './linkedCode';
import { StartDateOptions } from './StartDateOptions';
import { useDismissNotice, useIsStartDateUndecided, usePairingState } from './usePairing';

/** These screens show the same states themselves. */
const PAIRING_PATHS = ['/invite', '/pair'];

/** Closing it postpones the choice until the next launch. */
function StartDateSheet({ partnerDate }: { partnerDate: string }) {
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

function NoticeSheet({ notice }: { notice: Exclude<PairingNotice, 'inviteExpired'> }) {
  const { t } = useTranslation();
  const dismissNotice = useDismissNotice();
  // The sheet closes even if storage refuses the dismissal.
  const [isClosed, setIsClosed] = useState(false);
  if (isClosed) return null;

  function closeSheet(): void {
    setIsClosed(true);
    dismissNotice.run();
  }

  return (
    <Sheet
      title={t(`pairing.notices.${notice}.title`)}
      onClose={closeSheet}
      footer={<Button label={t('common.continue')} onPress={closeSheet} />}
    >
      <Text tone="muted">{t(`pairing.notices.${notice}.message`)}</Text>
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
  if (conflictingDate !== null) return <StartDateSheet partnerDate={conflictingDate} />;
  if (notice === null || notice === 'inviteExpired' || isStartDateUndecided) return null;
  return <NoticeSheet key={notice} notice={notice} />;
}
