import { useMemo } from 'react';
import { spacing } from '../theme/tokens';
import { useBottomInset } from './useBottomInset';

/** Returns the `contentContainerStyle` of a list that fills a screen. */
export function useListContentStyle(): { paddingHorizontal: number; paddingBottom: number } {
  const bottomInset = useBottomInset();
  return useMemo(
    () => ({ paddingHorizontal: spacing.page, paddingBottom: bottomInset + spacing.xxl }),
    [bottomInset],
  );
}
