import { reloadAppAsync } from 'expo';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { ExportWarning } from '../../runtime/backup/writeExport';
import { ExportWarnings } from '../backup/ExportWarnings';

export function CrashScreen() {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  const [warnings, setWarnings] = useState<ExportWarning[]>([]);
  const restartApp = useAction(() => reloadAppAsync());
  const shareExport = useAction(async () => setWarnings(await backup.shareExport()));
  return (
    <Screen
      footer={
        <>
          <Button label={t('startup.crash.restart')} onPress={restartApp.run} />
          <Button
            variant="plain"
            label={t('startup.crash.export')}
            isLoading={shareExport.isPending}
            onPress={shareExport.run}
          />
        </>
      }
    >
      <ExportWarnings warnings={warnings} />
      <EmptyState
        icon={LifeBuoy}
        title={t('startup.crash.title')}
        message={t('startup.crash.message')}
      />
    </Screen>
  );
}
