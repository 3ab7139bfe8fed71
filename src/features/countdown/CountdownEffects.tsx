import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SpriteLayer } from '../../components/art/SpriteLayer';
import { countDaysAway } from '../../domain/calendarDate';
import type { CountdownTarget } from '../../domain/countdownTargets';
import { shouldShowHearts } from '../../domain/homeHighlights';
import { useTheme } from '../../hooks/useTheme';
import { useStartOfToday } from '../../hooks/useTime';
import { listCelebrationConfetti, listFloatingHearts } from '../../theme/art/particles';
import { SCENE_BOUNDS } from '../../theme/art/sceneLayout';

/** Confetti on the day of `target`, and hearts in the days before it. */
export function CountdownEffects({ target }: { target: CountdownTarget }) {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const startOfToday = useStartOfToday();
  const daysAway = countDaysAway(target.date, startOfToday);
  const hasConfetti = daysAway === 0;
  const hasHearts = daysAway > 0 && shouldShowHearts([target], startOfToday);
  const sprites = useMemo(() => {
    if (hasConfetti) return listCelebrationConfetti(theme);
    return hasHearts ? listFloatingHearts(theme) : [];
  }, [hasConfetti, hasHearts, theme]);
  return <SpriteLayer sprites={sprites} scale={width / SCENE_BOUNDS.width} />;
}
