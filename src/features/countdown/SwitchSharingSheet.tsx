import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import type { Plan } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { updatePlan } from '../../store/planActions';

interface SwitchSharingSheetProps {
  plan: Plan;
  onSaved: (newPlanId: string) => void;
  onClose: () => void;
}

export function SwitchSharingSheet({ plan, onSaved, onClose }: SwitchSharingSheetProps) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const shared = !plan.data.shared;
  const textKey = shared ? 'makeShared' : 'makePrivate';
  const switchSharing = useAction(() => updatePlan(store, plan.id, { shared }).then(onSaved), {
    onSuccess: onClose,
  });
  return (
    <ConfirmationSheet
      title={t(`countdown.${textKey}.title`)}
      message={t(`countdown.${textKey}.message`)}
      confirmLabel={t(`countdown.${textKey}.action`)}
      isPending={switchSharing.isPending}
      onConfirm={switchSharing.run}
      onClose={onClose}
    />
  );
}
