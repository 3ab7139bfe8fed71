import { router } from 'expo-router';
import FileHeart from 'lucide-react-native/icons/file-heart';
import FileX from 'lucide-react-native/icons/file-x';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LabelledProgress } from '../../components/LabelledProgress';
import { Notice } from '../../components/Notice';
import { ImportError } from '../../runtime/backup/ImportError';
import { BackupHero } from './BackupHero';
import { ImportLayout } from './ImportLayout';
import { ImportPreviewStep } from './ImportPreviewStep';
import { useExportFile } from './useExportFile';

function FileError({ error }: { error: Error }) {
  const { t } = useTranslation();
  const message =
    error instanceof ImportError
      ? t(`backup.errors.${error.code}`, { location: error.location })
      : t('backup.errors.unreadableFile');
  return (
    <EmptyState icon={FileX} title={t('backup.errors.title')} message={message}>
      <Notice icon={ShieldCheck} message={t('backup.errors.unchanged')} />
    </EmptyState>
  );
}

function CompletedStep() {
  const { t } = useTranslation();
  return (
    <ImportLayout
      footer={
        <Button label={t('backup.import.doneAction')} onPress={() => router.dismissTo('/')} />
      }
    >
      <BackupHero
        icon={Heart}
        headline={t('backup.import.doneHeadline')}
        message={t('backup.import.doneMessage')}
      />
    </ImportLayout>
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const { pickFile, file, error, isChecking, checkProgress } = useExportFile();
  const [isCompleted, setIsCompleted] = useState(false);

  if (isCompleted) return <CompletedStep />;
  if (file) {
    return (
      <ImportPreviewStep
        file={file}
        onPickAnother={() => pickFile.run()}
        onImported={() => setIsCompleted(true)}
      />
    );
  }

  const footer = isChecking ? (
    <LabelledProgress label={t('backup.import.checking')} progress={checkProgress} />
  ) : (
    <Button
      label={t(error ? 'backup.import.chooseAnotherFile' : 'backup.import.chooseFile')}
      isLoading={pickFile.isPending}
      onPress={() => pickFile.run()}
    />
  );
  return (
    <ImportLayout footer={footer}>
      {error ? (
        <FileError error={error} />
      ) : (
        <BackupHero
          icon={FileHeart}
          headline={t('backup.import.headline')}
          message={t('backup.import.message')}
        />
      )}
    </ImportLayout>
  );
}
