import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmojiField } from '../../../components/emoji/EmojiField';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { planFormSchema, type PlanFormValues } from '../../../domain/planForm';
import { PLAN_KINDS, type PlanKind } from '../../../domain/recordData';
import { MAX_TITLE_LENGTH } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { SharingGroup } from '../SharingGroup';
import { EMOJI_SUGGESTIONS } from './emojiSuggestions';
import { ScheduleFields } from './ScheduleFields';

interface PlanFormSheetProps {
  mode: 'new' | 'edit';
  initialValues: PlanFormValues;
  submitLabel: string;
  warning?: string;
  canSwitchSharing: boolean;
  /** The sheet closes when the promise resolves, and keeps its input when it rejects. */
  onSubmit: (values: PlanFormValues) => Promise<unknown>;
  onClose: () => void;
}

export function PlanFormSheet({
  mode,
  initialValues,
  submitLabel,
  warning,
  canSwitchSharing,
  onSubmit,
  onClose,
}: PlanFormSheetProps) {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(planFormSchema),
  });
  const kind = useWatch({ control, name: 'kind' });
  const submitForm = useAction(onSubmit, { onSuccess: onClose });

  function changeKind(nextKind: PlanKind): void {
    const hasDefaultEmoji = getValues('emoji') === EMOJI_SUGGESTIONS[kind][0];
    if (mode === 'new' && hasDefaultEmoji) setValue('emoji', EMOJI_SUGGESTIONS[nextKind][0]);
    // Only a reunion has a zone picker.
    if (nextKind === 'plan') setValue('tz', initialValues.tz);
    setValue('kind', nextKind, { shouldDirty: true });
  }

  return (
    <Sheet
      title={t(`plans.form.${mode}.${kind}`)}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          isLoading={submitForm.isPending}
          onPress={() => void handleSubmit(submitForm.run)()}
        />
      }
    >
      {warning !== undefined && <Notice icon={Info} tone="warning" message={warning} />}
      <SegmentedControl
        label={t('plans.form.kind')}
        options={PLAN_KINDS.map((value) => ({ value, label: t(`targets.kind.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('plans.form.title')}
        placeholder={t(`plans.form.placeholder.${kind}`)}
        maxCharacters={MAX_TITLE_LENGTH}
      />
      <Controller
        control={control}
        name="emoji"
        render={({ field }) => (
          <EmojiField
            value={field.value}
            onChange={field.onChange}
            suggestions={EMOJI_SUGGESTIONS[kind]}
          />
        )}
      />
      <ScheduleFields control={control} initialDate={initialValues.date} />
      {canSwitchSharing && (
        <Controller
          control={control}
          name="shared"
          render={({ field }) => <SharingGroup isShared={field.value} onChange={field.onChange} />}
        />
      )}
    </Sheet>
  );
}
