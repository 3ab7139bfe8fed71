import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Drawing } from '../../components/art/Drawing';
import { getAnniversaryProgress } from '../../domain/anniversary';
import type { CalendarDate } from '../../domain/calendarDate';
import { useTheme } from '../../hooks/useTheme';
import { useStartOfToday } from '../../hooks/useTime';
import { drawRing, RING_BOUNDS, RING_RADIUS } from '../../theme/art/ring';
import { HEADER_BOTTOM_Y, RING_CENTER } from '../../theme/art/sceneLayout';
import { useSceneScale } from './useSceneScale';

export function CounterRing({
  startDate,
  children,
}: PropsWithChildren<{ startDate: CalendarDate }>) {
  const theme = useTheme();
  const scale = useSceneScale();
  const progress = getAnniversaryProgress(startDate, useStartOfToday());
  const ring = useMemo(() => drawRing(theme, progress), [theme, progress]);
  const diameter = RING_RADIUS * 2 * scale;
  const glowOffset = (RING_BOUNDS.x + RING_RADIUS) * scale;
  const marginTop = (RING_CENTER.y - RING_RADIUS - HEADER_BOTTOM_Y) * scale;
  return (
    <View style={{ alignSelf: 'center', width: diameter, height: diameter, marginTop }}>
      <Drawing
        shapes={ring}
        bounds={RING_BOUNDS}
        width={RING_BOUNDS.width * scale}
        style={{ position: 'absolute', left: glowOffset, top: glowOffset }}
      />
      {children}
    </View>
  );
}
