import { useMemo } from 'react';
import type { BouquetFlower } from '../../../components/flowers/Bouquet';
import type { Flower } from '../../../domain/records';
import { sortNewestFirst } from '../../../domain/sentOrder';
import { useRecords } from '../../../hooks/useAppStore';
import { useShouldAnimate } from '../../../hooks/useShouldAnimate';
import { useStartOfToday } from '../../../hooks/useTime';

/** Returns the shared vase's flowers, newest first. */
export function useFlowers(): Flower[] {
  const flowers = useRecords('flower');
  return useMemo(() => sortNewestFirst(flowers), [flowers]);
}

/** The newest flower and today's flowers bloom when they arrive and when the screen appears. */
export function useBouquetFlowers(flowers: readonly Flower[]): BouquetFlower[] {
  const shouldAnimate = useShouldAnimate();
  const startOfTodayMs = useStartOfToday().toMillis();
  return flowers.map(({ id, data }, index) => ({
    id,
    type: data.type,
    shouldBloom: shouldAnimate && (index === 0 || data.sentAt >= startOfTodayMs),
  }));
}
