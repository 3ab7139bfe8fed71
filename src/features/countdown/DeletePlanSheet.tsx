import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import type { Plan } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { selectIsPaired } from '../../store/selectors';

interface DeletePlanSheetProps {
  plan: Plan;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePlanSheet({ plan, onDeleted, onClose }: DeletePlanSheetProps) {
  const { t } = useTranslation();
  const isSynced = useAppStore(selectIsPaired) && plan.data.shared;
  const deletePlan = useAction(useRuntime().store.deleteRecord, { onSuccess: onDeleted });
  return (
    <ConfirmationSheet
      title={t('countdown.delete.title', { title: plan.data.title })}
      message={isSynced ? t('countdown.delete.sharedMessage') : t('countdown.delete.localMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isPending={deletePlan.isPending}
      onConfirm={() => deletePlan.run(plan.id)}
      onClose={onClose}
    />
  );
}
