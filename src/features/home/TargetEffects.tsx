import { selectCelebratedTarget, shouldShowHearts } from '../../domain/homeHighlights';
import { useStartOfToday } from '../../hooks/useTime';
import { useUpcomingTargets } from '../../hooks/useUpcomingTargets';
import { listCelebrationConfetti, listFloatingHearts } from '../../theme/art/particles';
import { SceneSprites } from './SceneSprites';

/** Hearts in the days before a target, and confetti on its day. */
export function TargetEffects() {
  const targets = useUpcomingTargets();
  const startOfToday = useStartOfToday();
  return (
    <>
      {shouldShowHearts(targets, startOfToday) && (
        <SceneSprites listSprites={listFloatingHearts} testID="floating-hearts" />
      )}
      {selectCelebratedTarget(targets, startOfToday) && (
        <SceneSprites listSprites={listCelebrationConfetti} testID="confetti" />
      )}
    </>
  );
}
