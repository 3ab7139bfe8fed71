import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { PlanTarget } from '../../domain/countdownTargets';
import { useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsPremium } from '../../hooks/usePremium';
import { useTarget } from '../../hooks/useTarget';
import { selectCouple } from '../../store/selectors';
import { EditPlanSheet } from '../plans/form/EditPlanSheet';
import { openPremium } from '../premium/openPremium';
import { CountdownEffects } from './CountdownEffects';
import { CountdownFacts } from './CountdownFacts';
import { CountdownHero } from './CountdownHero';
import { DeletePlanSheet } from './DeletePlanSheet';
import { MissingCountdown } from './MissingCountdown';
import { PlanControls } from './PlanControls';
import { SwitchSharingSheet } from './SwitchSharingSheet';

interface OpenSheet {
  name: 'edit' | 'switchSharing' | 'delete';
  /** Stays on screen while the sheet is open, even if its record is removed. */
  target: PlanTarget;
}

function CountdownDetails({ initialId }: { initialId: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const couple = useAppStore(selectCouple);
  const isPremium = useIsPremium();
  // A switch between private and shared gives the plan a new id.
  const [id, setId] = useState(initialId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const target = useTarget(id) ?? sheet?.target;
  if (!target || !couple) return <MissingCountdown />;

  const closeSheet = () => setSheet(null);
  const openShare = () => router.navigate({ pathname: '/share', params: { id } });
  const isPlan = 'plan' in target;
  const planButtons = isPlan && (
    <>
      <IconButton icon={Share} label={t('countdown.share')} onPress={openShare} />
      <IconButton
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => (isPremium ? setSheet({ name: 'edit', target }) : openPremium())}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader navigation="back" trailing={planButtons} />}
      background={<CountdownEffects target={target} />}
      footer={!isPlan && <Button icon={Share} label={t('countdown.share')} onPress={openShare} />}
    >
      <CountdownHero target={target} couple={couple} />
      <CountdownFacts target={target} couple={couple} />
      {isPlan && (
        <PlanControls
          target={target}
          onSwitchSharing={() => setSheet({ name: 'switchSharing', target })}
          onDelete={() => setSheet({ name: 'delete', target })}
        />
      )}
      {sheet?.name === 'edit' && (
        <EditPlanSheet plan={sheet.target.plan} onSaved={setId} onClose={closeSheet} />
      )}
      {sheet?.name === 'switchSharing' && (
        <SwitchSharingSheet plan={sheet.target.plan} onSaved={setId} onClose={closeSheet} />
      )}
      {sheet?.name === 'delete' && (
        <DeletePlanSheet plan={sheet.target.plan} onDeleted={goBack} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function CountdownScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CountdownDetails key={id} initialId={id} />;
}
