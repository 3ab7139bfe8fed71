import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useLocale';
import type { ImportPreview } from '../../runtime/backup/importPreview';
import { ContentsList } from './ContentsList';

function SharingNotice({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const hasPair = useAppStore((store) => store.pairing.getState().membership !== null);
  if (preview.cancelsInvitation) {
    return (
      <Notice icon={TriangleAlert} tone="warning" message={t('backup.import.cancelsInvitation')} />
    );
  }
  if (preview.involvesOtherPartner) {
    return <Notice icon={TriangleAlert} tone="warning" message={t('backup.import.otherPartner')} />;
  }
  return hasPair && <Notice icon={Users} message={t('backup.import.willBeShared')} />;
}

export function ImportSummary({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { hasChanges, counts, exportedStartDate, resultingStartDate } = preview;
  const isStartDateSkipped = exportedStartDate !== null && exportedStartDate !== resultingStartDate;
  return (
    <>
      {hasChanges ? (
        <ContentsList
          title={t('backup.import.contentsTitle')}
          startDate={isStartDateSkipped ? null : exportedStartDate}
          counts={counts}
        />
      ) : (
        <EmptyState
          icon={Check}
          title={t('backup.import.nothingNewTitle')}
          message={t('backup.import.nothingNewMessage')}
        />
      )}
      {isStartDateSkipped && (
        <Notice
          icon={CalendarHeart}
          message={t('backup.import.startDateStays', {
            date: formatDate(exportedStartDate, 'full'),
          })}
        />
      )}
      {hasChanges && <SharingNotice preview={preview} />}
    </>
  );
}
