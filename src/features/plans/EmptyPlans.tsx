import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { PlanKind } from '../../domain/recordData';
import { CalendarArt } from './CalendarArt';

export function EmptyPlans({ onAdd }: { onAdd: (kind: PlanKind) => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      art={<CalendarArt />}
      title={t('plans.empty.title')}
      message={t('plans.empty.message')}
    >
      <Button label={t('plans.empty.addPlan')} onPress={() => onAdd('plan')} />
      <Button variant="link" label={t('plans.empty.addReunion')} onPress={() => onAdd('reunion')} />
    </EmptyState>
  );
}
