import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { selectIsPaired } from '../../store/selectors';

export function UnpairRow() {
  const { t } = useTranslation();
  const showToast = useToast();
  const isPaired = useAppStore(selectIsPaired);
  const [isConfirming, setIsConfirming] = useState(false);
  const leavePair = useAction(useRuntime().sync.pairing.leavePair, {
    onSuccess: () => {
      setIsConfirming(false);
      showToast(t('pairing.unpair.done'));
    },
  });

  if (!isPaired) return null;
  return (
    <>
      <ListRow
        icon={Unlink}
        label={t('pairing.unpair.action')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('pairing.unpair.title')}
          message={t('pairing.unpair.message')}
          confirmLabel={t('pairing.unpair.action')}
          isDestructive
          isPending={leavePair.isPending}
          onConfirm={leavePair.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
