import { useStore } from 'zustand';
import { countUnreadEvents } from '../../domain/eventLog';
import { useRuntime } from '../../hooks/useRuntime';

/** Counts the events that arrived since the Partner tab was last visible. */
export function useUnreadCount(): number {
  return useStore(useRuntime().store.eventLog, countUnreadEvents);
}
