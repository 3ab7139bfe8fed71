import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { StatusCard } from './StatusCard';

export function PendingVerification() {
  const { t } = useTranslation();
  const retryVerification = useAction(useRuntime().premium.retryVerification);
  return (
    <>
      <StatusCard
        icon={Hourglass}
        title={t('premium.pending.title')}
        message={t('premium.pending.message')}
      />
      <Button
        variant="secondary"
        label={t('premium.pending.action')}
        isLoading={retryVerification.isPending}
        onPress={retryVerification.run}
      />
    </>
  );
}
