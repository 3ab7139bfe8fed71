import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectConflictingStartDate } from '../../sync/pairing/startDateChoice';
import { FirstSyncProgress } from './FirstSyncProgress';
import { PairingLayout } from './PairingLayout';
import { PairingSuccess } from './PairingSuccess';
import { StartDateOptions } from './StartDateOptions';
import { useIsStartDateUndecided } from './usePairing';

/** The steps after the second device has joined: first sync, start date, success. */
export function PairingCompletion() {
  const { t } = useTranslation();
  const conflictingDate = useAppStore(selectConflictingStartDate);
  const isStartDateUndecided = useIsStartDateUndecided();
  const isDownloading = useSyncStatus((status) => status.downloadProgress !== null);

  if (conflictingDate !== null) {
    return (
      <PairingLayout
        rings="joined"
        headline={t('pairing.startDate.headline')}
        message={t('pairing.startDate.message')}
      >
        <StartDateOptions partnerDate={conflictingDate} />
      </PairingLayout>
    );
  }
  return isStartDateUndecided || isDownloading ? <FirstSyncProgress /> : <PairingSuccess />;
}
