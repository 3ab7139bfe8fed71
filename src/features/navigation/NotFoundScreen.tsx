import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen footer={<Button label={t('startup.notFound.action')} onPress={goBack} />}>
      <EmptyState
        icon={Unlink}
        title={t('startup.notFound.title')}
        message={t('startup.notFound.message')}
      />
    </Screen>
  );
}
