import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { LabelledProgress } from '../../components/LabelledProgress';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { identifyExporter, type Exporter } from '../../runtime/backup/exporterIdentity';
import type { ExportFile } from '../../runtime/backup/openExportFile';
import { ExportCard } from './ExportCard';
import { ExporterQuestion } from './ExporterQuestion';
import { ImportLayout } from './ImportLayout';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewStepProps {
  file: ExportFile;
  onPickAnother: () => void;
  onImported: () => void;
}

export function ImportPreviewStep({ file, onPickAnother, onImported }: ImportPreviewStepProps) {
  const { t } = useTranslation();
  const { backup, store } = useRuntime();
  const [knownExporter] = useState(() => identifyExporter(store, file.data));
  const [exporter, setExporter] = useState<Exporter>(knownExporter ?? 'self');
  const [progress, setProgress] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const preview = useMemo(() => backup.previewImport(file, exporter), [backup, file, exporter]);
  const applyImport = useAction(() => backup.applyImport(file, exporter, setProgress), {
    onSuccess: onImported,
  });

  function startImport(): void {
    setIsConfirming(false);
    applyImport.run();
  }

  const buttons = (
    <>
      {preview.hasChanges && (
        <Button
          label={t('backup.import.action')}
          onPress={preview.involvesOtherPartner ? () => setIsConfirming(true) : startImport}
        />
      )}
      <Button
        variant={preview.hasChanges ? 'plain' : 'secondary'}
        label={t('backup.import.chooseAnotherFile')}
        onPress={onPickAnother}
      />
    </>
  );
  const progressBar = <LabelledProgress label={t('backup.import.progress')} progress={progress} />;

  return (
    <ImportLayout footer={applyImport.isPending ? progressBar : buttons}>
      <ExportCard data={file.data} />
      {knownExporter === null && (
        <ExporterQuestion data={file.data} exporter={exporter} onChange={setExporter} />
      )}
      <ImportSummary preview={preview} />
      {isConfirming && (
        <ConfirmationSheet
          title={t('backup.import.otherPartnerTitle')}
          message={t('backup.import.otherPartner')}
          confirmLabel={t('backup.import.otherPartnerConfirm')}
          onConfirm={startImport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ImportLayout>
  );
}
