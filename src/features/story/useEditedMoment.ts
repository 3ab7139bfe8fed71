import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import type { Moment } from '../../domain/records';
import { useAreRecordsLoaded } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';

/**
 * Tracks the moment in the edit sheet, which a tap or the route's `momentId` selects. It keeps the
 * selected version, so the partner's edit or deletion does not discard the input.
 */
export function useEditedMoment() {
  const { records } = useRuntime().store;
  const { momentId } = useLocalSearchParams<{ momentId?: string }>();
  const isLoaded = useAreRecordsLoaded();
  const linkedMoment = useMemo(
    () => (isLoaded && momentId !== undefined ? records.getRecord('moment', momentId) : null),
    [records, isLoaded, momentId],
  );
  const [tappedMoment, setTappedMoment] = useState<Moment | null>(null);

  function stopEditing(): void {
    setTappedMoment(null);
    if (momentId !== undefined) router.setParams({ momentId: undefined });
  }

  return { editedMoment: tappedMoment ?? linkedMoment, startEditing: setTappedMoment, stopEditing };
}
