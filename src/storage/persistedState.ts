import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createMutex } from '../model/mutex';
import type { RecordStore } from './recordStore';

/** One small record, mirrored in memory. */
export interface PersistedState<Value> {
  /** Holds only what has been stored. */
  state: StoreApi<Value>;
  /** Reads the record, or resets the state to its default without one. */
  load(): Promise<void>;
  /**
   * Stores the result of `change`, then publishes it. Updates run one at a
   * time, so `change` is an atomic read-modify-write. Returning the current
   * value writes nothing.
   */
  update(change: (current: Value) => Value): Promise<void>;
}

export function createPersistedState<Value>(
  records: RecordStore,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): PersistedState<Value> {
  const state = createStore<Value>(() => defaultValue);
  const runExclusively = createMutex();
  return {
    state,
    load: () =>
      runExclusively(async () => {
        state.setState(
          (await records.readRecord(key, schema)) ?? defaultValue,
          true,
        );
      }),
    update: change =>
      runExclusively(async () => {
        const value = change(state.getState());
        if (value !== state.getState()) {
          await records.writeRecord(key, value);
          state.setState(value, true);
        }
      }),
  };
}
