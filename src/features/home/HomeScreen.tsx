import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import type { CounterUnit } from '../../domain/counter';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { selectCouple } from '../../store/selectors';
import { Counter } from './Counter';
import { HomeCards } from './HomeCards';
import { HomeHeader } from './HomeHeader';
import { SceneScreen } from './SceneScreen';
import { TargetEffects } from './TargetEffects';

export function HomeScreen() {
  const { store, services } = useRuntime();
  const couple = useAppStore(selectCouple);
  // The couple is `null` for one render after all data is deleted, before the redirect.
  if (couple === null) return null;

  // A failure is only logged: the counter already shows `counterUnit`, and no content is lost.
  function saveCounterUnit(counterUnit: CounterUnit): void {
    store.updateSettings({ counterUnit }).catch((error: unknown) => {
      services.logger.logError(`Saving counterUnit "${counterUnit}" failed`, error);
    });
  }

  return (
    <SceneScreen
      header={<HomeHeader />}
      sceneContent={
        <>
          <AfterFirstFrame render={() => <TargetEffects />} />
          <Counter couple={couple} onUnitChange={saveCounterUnit} />
        </>
      }
    >
      <HomeCards />
    </SceneScreen>
  );
}
