import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import type { KeptItem } from '../../../domain/keptItems';
import { useAction } from '../../../hooks/useAction';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRuntime } from '../../../hooks/useRuntime';
import { removeKeptItem } from '../../../store/partnerActions';
import { selectIsPaired } from '../../../store/selectors';

export function RemoveKeptItemSheet({ item, onClose }: { item: KeptItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const isPaired = useAppStore(selectIsPaired);
  const removeItem = useAction(() => removeKeptItem(store, item), { onSuccess: onClose });
  return (
    <ConfirmationSheet
      title={t('partner.kept.removeTitle')}
      message={t(isPaired ? 'partner.kept.removeMessage' : 'partner.kept.removeMessageUnpaired')}
      confirmLabel={t('common.remove')}
      isDestructive
      isPending={removeItem.isPending}
      onConfirm={() => removeItem.run()}
      onClose={onClose}
    />
  );
}
