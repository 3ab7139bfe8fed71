import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { playHaptic } from '../../components/haptics';
import { Sheet } from '../../components/Sheet';
import type { Moment } from '../../domain/records';
import { momentFormSchema, type MomentFormValues } from '../../domain/storyTimeline';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { saveMoment } from '../../store/momentActions';
import { MomentActions } from './MomentActions';
import { MOMENT_EMOJI, MomentFields } from './MomentFields';

interface MomentSheetProps {
  /** The version that the form starts from. Without it, the sheet adds a moment. */
  moment?: Moment;
  initialValues?: Partial<MomentFormValues>;
  /** Called before `onClose`. */
  onSaved?: (momentId: string) => void;
  onClose: () => void;
}

export function MomentSheet({ moment, initialValues, onSaved, onClose }: MomentSheetProps) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const today = useToday();
  const { title = '', date = today, emoji = MOMENT_EMOJI[0] } = moment?.data ?? initialValues ?? {};
  const { control, handleSubmit, formState } = useForm<MomentFormValues>({
    resolver: zodResolver(momentFormSchema),
    defaultValues: { title, date, emoji },
  });
  const saveForm = useAction((values: MomentFormValues) => saveMoment(store, moment, values), {
    onSuccess: (momentId) => {
      playHaptic('success');
      onSaved?.(momentId);
      onClose();
    },
  });

  return (
    <Sheet
      title={moment ? t('story.form.editTitle') : t('story.form.newTitle')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={moment ? t('common.save') : t('story.form.add')}
          isLoading={saveForm.isPending}
          onPress={() => void handleSubmit(saveForm.run)()}
        />
      }
    >
      <MomentFields control={control} />
      {moment && <MomentActions moment={moment} onDeleted={onClose} />}
    </Sheet>
  );
}
