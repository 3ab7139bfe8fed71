import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import type { Moment } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { selectIsPaired } from '../../store/selectors';

interface DeleteMomentSheetProps {
  moment: Moment;
  /** Called after `onClose`. */
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteMomentSheet({ moment, onDeleted, onClose }: DeleteMomentSheetProps) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const isPaired = useAppStore(selectIsPaired);
  const deleteMoment = useAction(() => store.deleteRecord(moment.id), {
    onSuccess: () => {
      onClose();
      onDeleted?.();
    },
  });
  return (
    <ConfirmationSheet
      title={t('story.delete.title')}
      message={t(isPaired ? 'story.delete.pairedMessage' : 'story.delete.message', {
        title: moment.data.title,
      })}
      confirmLabel={t('common.delete')}
      isDestructive
      isPending={deleteMoment.isPending}
      onConfirm={deleteMoment.run}
      onClose={onClose}
    />
  );
}
