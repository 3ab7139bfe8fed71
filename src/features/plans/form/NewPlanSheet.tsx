import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../domain/calendarDate';
import { buildPlanFields, type PlanFormValues } from '../../../domain/planForm';
import type { PlanKind } from '../../../domain/recordData';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStartOfToday } from '../../../hooks/useTime';
import { createPlan } from '../../../store/planActions';
import { EMOJI_SUGGESTIONS } from './emojiSuggestions';
import { PlanFormSheet } from './PlanFormSheet';

export function NewPlanSheet({ kind, onClose }: { kind: PlanKind; onClose: () => void }) {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const startOfToday = useStartOfToday();
  const [initialValues] = useState<PlanFormValues>(() => ({
    kind,
    title: '',
    emoji: EMOJI_SUGGESTIONS[kind][0],
    date: getLocalDate(startOfToday.plus({ weeks: 1 })),
    time: { hour: 18, minute: 0 },
    tz: services.clock.getTimeZone(),
    shared: true,
  }));

  return (
    <PlanFormSheet
      mode="new"
      initialValues={initialValues}
      submitLabel={t('plans.form.start')}
      canSwitchSharing
      onSubmit={(values) => createPlan(store, buildPlanFields(values), services.clock.getNowMs())}
      onClose={onClose}
    />
  );
}
