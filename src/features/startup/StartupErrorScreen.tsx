import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { UnsupportedFormatError } from '../../store/storeErrors';

export function StartupErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (error instanceof UnsupportedFormatError) {
    return (
      <Screen>
        <EmptyState
          icon={CircleArrowUp}
          title={t('startup.newerFormat.title')}
          message={t('startup.newerFormat.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState
        icon={CircleAlert}
        title={t('startup.storage.title')}
        message={t('startup.storage.message')}
      />
    </Screen>
  );
}
