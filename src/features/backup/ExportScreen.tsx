import BookHeart from 'lucide-react-native/icons/book-heart';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { LabelledProgress } from '../../components/LabelledProgress';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { countRecords } from '../../runtime/backup/importPreview';
import { listExportableRecords, type ExportWarning } from '../../runtime/backup/writeExport';
import { selectCouple } from '../../store/selectors';
import { BackupHero } from './BackupHero';
import { ContentsList } from './ContentsList';
import { ExportWarnings } from './ExportWarnings';

function ExportButton({ onExported }: { onExported: (warnings: ExportWarning[]) => void }) {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  const [progress, setProgress] = useState(0);
  const shareExport = useAction(async () => {
    setProgress(0);
    onExported(await backup.shareExport(setProgress));
  });
  return shareExport.isPending ? (
    <LabelledProgress label={t('backup.export.progress')} progress={progress} />
  ) : (
    <Button label={t('backup.export.action')} onPress={shareExport.run} />
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  const [warnings, setWarnings] = useState<ExportWarning[]>([]);
  const couple = useAppStore(selectCouple);
  const counts = useAppStore(useShallow((store) => countRecords(listExportableRecords(store))));
  return (
    <Screen
      header={<ScreenHeader title={t('backup.export.title')} navigation="back" />}
      footer={<ExportButton onExported={setWarnings} />}
    >
      <ExportWarnings warnings={warnings} />
      <BackupHero
        icon={BookHeart}
        headline={t('backup.export.headline')}
        message={t('backup.export.message')}
      />
      <Notice icon={LockOpen} message={t('backup.export.warning')} />
      <ContentsList
        title={t('backup.export.contentsTitle')}
        footnote={t('backup.export.contentsFootnote')}
        startDate={couple?.startDate ?? null}
        counts={counts}
      />
    </Screen>
  );
}
