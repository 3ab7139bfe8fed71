import { useSyncExternalStore } from 'react';
import type { RecordType } from '../domain/recordData';
import type { LiveRecord } from '../domain/records';
import type { AppStore } from '../store/appStore';
import type { Settings } from '../store/settings';
import { useRuntime } from './useRuntime';

/** `selectValue` must return a primitive, or an object that the store holds. */
export function useAppStore<Value>(selectValue: (store: AppStore) => Value): Value {
  const { store } = useRuntime();
  return useSyncExternalStore(store.subscribe, () => selectValue(store));
}

/** Until this is true, a list may be incomplete, so a screen must not show its empty state. */
export function useAreRecordsLoaded(): boolean {
  return useAppStore((store) => store.records.isLoaded());
}

export function useRecords<Type extends RecordType>(type: Type): readonly LiveRecord<Type>[] {
  return useAppStore((store) => store.records.listRecords(type));
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): LiveRecord<Type> | null {
  return useAppStore((store) => (id === undefined ? null : store.records.getRecord(type, id)));
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppStore((store) => store.settings.getState()[name]);
}
