import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { PairingLayout } from './PairingLayout';

export function FirstSyncProgress() {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const progress = useSyncStatus((status) => status.downloadProgress);
  return (
    <PairingLayout
      isCentered
      rings="waiting"
      headline={t('pairing.firstSync.headline')}
      message={t(isOnline ? 'pairing.firstSync.message' : 'pairing.firstSync.offlineMessage')}
    >
      {isOnline && !progress && (
        <View>
          <LoadingIndicator />
        </View>
      )}
      {progress && (
        <>
          <ProgressBar
            label={t('pairing.firstSync.progressLabel')}
            progress={progress.storedCount / progress.totalCount}
          />
          <Text variant="caption" tone="muted" align="center">
            {t('pairing.firstSync.progress', {
              stored: progress.storedCount,
              total: progress.totalCount,
            })}
          </Text>
        </>
      )}
    </PairingLayout>
  );
}
