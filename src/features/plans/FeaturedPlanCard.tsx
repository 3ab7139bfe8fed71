import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FeaturedCard } from '../../components/FeaturedCard';
import { getCountdownPath } from '../../domain/countdownPath';
import type { Plan } from '../../domain/records';
import { FeaturedHeading } from './FeaturedHeading';
import { PlanCountdown } from './PlanCountdown';
import { PlanDateLine } from './PlanDateLine';
import { usePlanSummary } from './usePlanSummary';

export function FeaturedPlanCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { dateText, accessibilityLabel } = usePlanSummary(plan);
  const { kind, title, emoji, shared } = plan.data;
  return (
    <FeaturedCard
      label={accessibilityLabel}
      onPress={() => router.navigate(getCountdownPath(plan.id))}
    >
      <FeaturedHeading label={t(`plans.next.${kind}`)} title={title} emoji={emoji}>
        <PlanDateLine dateText={dateText} isShared={shared} />
      </FeaturedHeading>
      <PlanCountdown plan={plan} />
    </FeaturedCard>
  );
}
