import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getChangedFields } from '../../../domain/changedFields';
import { buildFormValues, buildPlanFields, type PlanFormValues } from '../../../domain/planForm';
import type { Plan } from '../../../domain/records';
import { useRecord } from '../../../hooks/useAppStore';
import { useRuntime } from '../../../hooks/useRuntime';
import { createPlan, isPlanOwner, updatePlan } from '../../../store/planActions';
import { PlanFormSheet } from './PlanFormSheet';

interface EditPlanSheetProps {
  /** The version that the form starts from. */
  plan: Plan;
  /** `planId` differs from `plan.id` after a switch between private and shared. */
  onSaved: (planId: string) => void;
  onClose: () => void;
}

export function EditPlanSheet({ plan, onSaved, onClose }: EditPlanSheetProps) {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const [initialValues] = useState(() => buildFormValues(plan.data, services.clock.getTimeZone()));
  const [isUpdating, setIsUpdating] = useState(false);
  // This form's own update also removes `plan.id` when it switches the plan.
  const isRemoved = useRecord('plan', plan.id) === null && !isUpdating;

  async function saveChanges(values: PlanFormValues): Promise<void> {
    const fields = getChangedFields(buildPlanFields(initialValues), buildPlanFields(values));
    setIsUpdating(true);
    try {
      onSaved(await updatePlan(store, plan.id, fields));
    } catch (error) {
      setIsUpdating(false);
      throw error;
    }
  }

  /** The partner may have made the plan private, so the copy must not publish it again. */
  async function savePrivateCopy(values: PlanFormValues): Promise<void> {
    const fields = { ...buildPlanFields(values), shared: false };
    onSaved(await createPlan(store, fields, services.clock.getNowMs()));
  }

  return (
    <PlanFormSheet
      mode="edit"
      initialValues={initialValues}
      submitLabel={isRemoved ? t('plans.form.saveCopy') : t('common.save')}
      warning={isRemoved ? t('plans.form.removed') : undefined}
      canSwitchSharing={!isRemoved && isPlanOwner(store, plan)}
      onSubmit={isRemoved ? savePrivateCopy : saveChanges}
      onClose={onClose}
    />
  );
}
