import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { PlanKind } from '../../domain/recordData';
import type { Plan } from '../../domain/records';
import { useIsPremium } from '../../hooks/usePremium';
import { openPremium } from '../premium/openPremium';
import { EmptyPlans } from './EmptyPlans';
import { FeaturedPlanCard } from './FeaturedPlanCard';

interface PlanListHeaderProps {
  featuredPlan: Plan | null;
  onAdd: (kind: PlanKind) => void;
}

export function PlanListHeader({ featuredPlan, onAdd }: PlanListHeaderProps) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <>
      {!isPremium && (
        <Notice
          icon={Sparkles}
          tone="warning"
          message={t('plans.expired.message')}
          action={{ label: t('plans.expired.action'), onPress: openPremium }}
        />
      )}
      {featuredPlan ? <FeaturedPlanCard plan={featuredPlan} /> : <EmptyPlans onAdd={onAdd} />}
    </>
  );
}
