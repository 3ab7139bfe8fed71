import { useMemo } from 'react';
import { listKeptItems, type KeptItem } from '../../../domain/keptItems';
import { useRecords } from '../../../hooks/useAppStore';

export function useKeptItems(): KeptItem[] {
  const nudges = useRecords('nudge');
  const media = useRecords('ephemeral');
  return useMemo(() => listKeptItems(nudges, media), [nudges, media]);
}
