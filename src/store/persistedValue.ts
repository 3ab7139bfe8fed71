import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { memoizeAsync } from '../async/memoizeAsync';
import { createSerialQueue } from '../async/serialQueue';
import { parseJson } from '../domain/parseJson';
import type { Services } from '../services/Services';
import type { Observable } from './Observable';
import { throwStorageWriteError } from './storeErrors';

export interface PersistedValueDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** The state before `loadValue`, and when the stored value is missing or corrupt. */
  defaultValue: Value;
}

/** One JSON value under one storage key. Storage is written before memory. */
export interface PersistedValue<Value> extends Observable<Value> {
  loadValue: () => Promise<void>;
  /** Updates run one at a time. Returning the current value writes nothing. */
  updateValue: (getNextValue: (value: Value) => Value) => Promise<void>;
  resetValue: () => Promise<void>;
}

export function createPersistedValue<Value>(
  { storage, logger }: Pick<Services, 'storage' | 'logger'>,
  { key, schema, defaultValue }: PersistedValueDefinition<Value>,
): PersistedValue<Value> {
  const { setState, ...observable } = createStore<Value>(() => defaultValue);
  const runSerially = createSerialQueue();

  const loadValue = memoizeAsync(async () => {
    const json = (await storage.readItems([key])).get(key);
    if (json === undefined) return;
    const value = parseJson(json, schema);
    if (value === null) logger.logError(`Stored value "${key}" is corrupt`);
    else setState(value, true);
  });

  function updateValue(getNextValue: (value: Value) => Value): Promise<void> {
    return runSerially(async () => {
      await loadValue();
      const value = getNextValue(observable.getState());
      if (value === observable.getState()) return;
      await storage.writeItems([[key, JSON.stringify(value)]]).catch(throwStorageWriteError);
      setState(value, true);
    });
  }

  return {
    ...observable,
    loadValue,
    updateValue,
    resetValue: () => updateValue(() => defaultValue),
  };
}
