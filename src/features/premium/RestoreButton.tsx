import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

export function RestoreButton() {
  const { t } = useTranslation();
  const showToast = useToast();
  const restorePurchase = useAction(useRuntime().premium.restorePurchase, {
    onSuccess: (outcome) =>
      showToast(t(`premium.restore.${outcome}`), outcome === 'restored' ? 'success' : 'error'),
    getErrorMessage: () => t('premium.purchase.unreachable'),
  });
  return (
    <Button
      variant="plain"
      size="compact"
      label={t('premium.restore.action')}
      isLoading={restorePurchase.isPending}
      onPress={restorePurchase.run}
    />
  );
}
