import { useStore } from 'zustand';
import type { SyncStatus } from '../sync/syncStatus';
import { useRuntime } from './useRuntime';

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useRuntime().sync.status, selectValue);
}
