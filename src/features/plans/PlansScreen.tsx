import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { groupPlans } from '../../domain/planGroups';
import type { PlanKind } from '../../domain/recordData';
import { useAreRecordsLoaded, useRecords } from '../../hooks/useAppStore';
import { useIsPremium } from '../../hooks/usePremium';
import { useStartOfToday } from '../../hooks/useTime';
import { openPremium } from '../premium/openPremium';
import { EmptyPlans } from './EmptyPlans';
import { NewPlanSheet } from './form/NewPlanSheet';
import { LockedPlans } from './LockedPlans';
import { PlanList } from './PlanList';
import { PlanListHeader } from './PlanListHeader';

export function PlansScreen() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isLoaded = useAreRecordsLoaded();
  const plans = useRecords('plan');
  const startOfToday = useStartOfToday();
  const groups = useMemo(() => groupPlans(plans, startOfToday), [plans, startOfToday]);
  const [newPlanKind, setNewPlanKind] = useState<PlanKind | null>(null);
  const addPlan = isPremium ? setNewPlanKind : openPremium;
  const isEmpty = isLoaded && plans.length === 0;

  const header = (
    <ScreenHeader
      title={t('plans.title')}
      subtitle={t('plans.subtitle')}
      trailing={
        <IconButton
          icon={Plus}
          variant="accent"
          label={t('plans.add')}
          onPress={() => addPlan('plan')}
        />
      }
    />
  );

  return (
    <>
      {isEmpty && !isPremium ? (
        <LockedPlans header={header} />
      ) : (
        <Screen header={header} isScrollable={isEmpty}>
          {!isLoaded && plans.length === 0 && <LoadingIndicator />}
          {isEmpty && <EmptyPlans onAdd={addPlan} />}
          {plans.length > 0 && (
            <PlanList
              groups={groups}
              header={<PlanListHeader featuredPlan={groups.featured} onAdd={addPlan} />}
            />
          )}
        </Screen>
      )}
      {newPlanKind && <NewPlanSheet kind={newPlanKind} onClose={() => setNewPlanKind(null)} />}
    </>
  );
}
