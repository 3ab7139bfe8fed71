import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Moment } from '../../domain/records';
import { useRecord } from '../../hooks/useAppStore';

/** Tracks the moment in the edit sheet, which a tap or the route's `momentId` selects. */
export function useEditedMoment() {
  const { momentId } = useLocalSearchParams<{ momentId?: string }>();
  const linkedMoment = useRecord('moment', momentId);
  const [tappedMoment, setTappedMoment] = useState<Moment | null>(null);

  function stopEditing(): void {
    setTappedMoment(null);
    if (momentId !== undefined) router.setParams({ momentId: undefined });
  }

  return { editedMoment: tappedMoment ?? linkedMoment, startEditing: setTappedMoment, stopEditing };
}
