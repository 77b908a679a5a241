import { Buffer } from 'buffer';
import type { KeyValueStore } from '../../src/platform/storage';

export const MAX_VALUE_BYTES = 1024 * 1024;
const LONE_SURROGATE_PATTERN =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/;

/** One transaction. A `null` value removes its key. */
export type StoreChanges = [key: string, value: string | null][];

export interface StoreMetrics {
  readKeys: string[];
  bytesRead: number;
  bytesWritten: number;
  /** Committed transactions, removals included. */
  writeCount: number;
}

export interface FakeKeyValueStore extends KeyValueStore {
  /** The stored data. Direct edits bypass the limits and the metrics. */
  entries: Map<string, string>;
  metrics: StoreMetrics;
  resetMetrics(): void;
  /** Runs before each transaction; an error that it throws fails the write. */
  beforeWrite: ((changes: StoreChanges) => void) | null;
  /** Fails every write, other than a removal, while `isFull` is true. */
  setDiskFull(isFull: boolean): void;
  /**
   * Simulates process death: the `writeNumber`th write from now (1 is the next)
   * and all later ones neither apply nor settle. `Infinity` disarms it.
   */
  haltAtWrite(writeNumber: number): void;
  /** True once the write chosen by `haltAtWrite` has been attempted. */
  isHalted(): boolean;
}

function createMetrics(): StoreMetrics {
  return { readKeys: [], bytesRead: 0, bytesWritten: 0, writeCount: 0 };
}

function assertStorable(key: string, value: string): void {
  const byteCount = Buffer.byteLength(value);
  if (byteCount >= MAX_VALUE_BYTES) {
    throw new Error(
      `The value of "${key}" has ${byteCount} bytes; it must stay under ${MAX_VALUE_BYTES}.`,
    );
  }
  if (LONE_SURROGATE_PATTERN.test(value)) {
    throw new Error(`The value of "${key}" contains a lone surrogate.`);
  }
}

/** @param persistChanges Awaited before a transaction applies to `entries`. */
export function createFakeKeyValueStore(
  entries = new Map<string, string>(),
  persistChanges?: (changes: StoreChanges) => Promise<void>,
): FakeKeyValueStore {
  let isDiskFull = false;
  let writesUntilHalt = Infinity;

  async function commitChanges(changes: StoreChanges): Promise<void> {
    writesUntilHalt -= 1;
    if (store.isHalted()) {
      return new Promise(() => {});
    }
    if (isDiskFull && changes.some(([, value]) => value !== null)) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    store.beforeWrite?.(changes);
    changes.forEach(([key, value]) => assertStorable(key, value ?? ''));
    await persistChanges?.(changes);
    store.metrics.writeCount += 1;
    for (const [key, value] of changes) {
      if (value === null) {
        entries.delete(key);
      } else {
        entries.set(key, value);
        store.metrics.bytesWritten += Buffer.byteLength(value);
      }
    }
  }

  function readValue(key: string): string | null {
    const value = entries.get(key) ?? null;
    store.metrics.readKeys.push(key);
    store.metrics.bytesRead += Buffer.byteLength(value ?? '');
    return value;
  }

  const store: FakeKeyValueStore = {
    entries,
    metrics: createMetrics(),
    beforeWrite: null,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),
    setMany: newEntries => commitChanges(Object.entries(newEntries)),
    removeMany: keys => commitChanges(keys.map(key => [key, null])),
    clear: () => store.removeMany([...entries.keys()]),
    resetMetrics() {
      store.metrics = createMetrics();
    },
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    haltAtWrite(writeNumber) {
      writesUntilHalt = writeNumber;
    },
    isHalted: () => writesUntilHalt <= 0,
  };
  return store;
}
