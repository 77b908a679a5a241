import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../model/appError';
import { getTextPrefix } from '../model/text';
import type { KeyValueStore } from '../platform/storage';

/** A JSON-serializable value and its key. As an object's property, each id would cost a hidden class. */
export type RecordEntry = [key: string, value: unknown];

export interface StorageHealth {
  /** Keys whose value could not be parsed. The values stay in storage. */
  corruptKeys: readonly string[];
  /** True from a failed write until the next successful one. */
  hasWriteFailed: boolean;
}

/** JSON records of any size over a `KeyValueStore`. */
export interface RecordStore {
  health: StoreApi<StorageHealth>;
  /** Resolves to `null` when the record is absent, or corrupt and reported. Rejects with `engine.readFailed`. */
  readRecord<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | null>;
  /** Resolves to one result per key, as `readRecord` does. */
  readRecords<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<(Value | null)[]>;
  /** Rejects with `engine.writeFailed`. */
  writeRecord(key: string, value: unknown): Promise<void>;
  /** Writes atomically, or rejects as `writeRecord` does. */
  writeRecords(entries: RecordEntry[]): Promise<void>;
  /** Atomic for up to 999 keys; more are removed in batches. Rejects with `engine.writeFailed`. */
  removeRecords(keys: string[]): Promise<void>;
  /** Lists what follows `prefix` in each key. Slow: for rebuilding a corrupt index. */
  listKeySuffixes(prefix: string): Promise<string[]>;
  isCorrupt(key: string): boolean;
  clearRecords(): Promise<void>;
}

// At 3 bytes per code unit, a chunk stays under the store's 1 MB value limit.
const MAX_CHUNK_LENGTH = 300_000;
// A long record's key holds this prefix and a chunk count. No JSON text has this prefix.
const CHUNK_HEADER_PREFIX = 'chunks:';
const CHUNK_KEY_PREFIX = 'chunk:';
const CORRUPT_KEY_PREFIX = 'corrupt:';

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let rest = text; rest !== '';) {
    const chunk = getTextPrefix(rest, MAX_CHUNK_LENGTH);
    chunks.push(chunk);
    rest = rest.slice(chunk.length);
  }
  return chunks;
}

function getChunkKey(key: string, index: number): string {
  return `${CHUNK_KEY_PREFIX}${index}:${key}`;
}

function listChunkKeys(
  key: string,
  storedText: string | null | undefined,
): string[] {
  if (!storedText?.startsWith(CHUNK_HEADER_PREFIX)) {
    return [];
  }
  const chunkCount = Number(storedText.slice(CHUNK_HEADER_PREFIX.length));
  return Array.from({ length: chunkCount }, (_, index) =>
    getChunkKey(key, index),
  );
}

export function createRecordStore(store: KeyValueStore): RecordStore {
  const health = createStore<StorageHealth>(() => ({
    corruptKeys: [],
    hasWriteFailed: false,
  }));
  /** The chunks of each long record that this process has read or written. */
  const chunkKeysByKey = new Map<string, string[]>();
  /** Copied to another key by the write that would replace them. */
  const corruptTextsByKey = new Map<string, string>();

  function readTexts(keys: string[]): ReturnType<KeyValueStore['getMany']> {
    return store.getMany(keys).catch(error => {
      throw new AppError('engine.readFailed', { detail: String(error) });
    });
  }

  async function applyChange(change: Promise<void>): Promise<void> {
    try {
      await change;
    } catch (error) {
      health.setState({ hasWriteFailed: true });
      throw new AppError('engine.writeFailed', { detail: String(error) });
    }
  }

  function parseRecord<Value>(
    key: string,
    text: string,
    schema: z.ZodType<Value>,
  ): Value | null {
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      corruptTextsByKey.set(key, text);
      health.setState(({ corruptKeys }) => ({
        corruptKeys: [...new Set([...corruptKeys, key])],
      }));
      return null;
    }
  }

  async function readChunkedText(
    key: string,
    chunkKeys: string[],
  ): Promise<string> {
    chunkKeysByKey.set(key, chunkKeys);
    const chunks = await readTexts(chunkKeys);
    return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
  }

  async function readRecords<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<(Value | null)[]> {
    const texts = await readTexts(keys);
    const values: (Value | null)[] = [];
    for (const key of keys) {
      const chunkKeys = listChunkKeys(key, texts[key]);
      const text =
        chunkKeys.length > 0
          ? await readChunkedText(key, chunkKeys)
          : (texts[key] ?? null);
      values.push(text === null ? null : parseRecord(key, text, schema));
    }
    return values;
  }

  /** Adds the stored form of one record to `texts`. */
  function addRecordTexts(
    texts: Record<string, string>,
    key: string,
    value: unknown,
  ): void {
    const text = JSON.stringify(value);
    const staleKeys = chunkKeysByKey.get(key) ?? [];
    // A write cannot also delete, so the chunks of a longer predecessor are emptied.
    for (const staleKey of staleKeys) {
      texts[staleKey] = '';
    }
    if (text.length <= MAX_CHUNK_LENGTH) {
      texts[key] = text;
      return;
    }
    const chunks = splitIntoChunks(text);
    texts[key] = `${CHUNK_HEADER_PREFIX}${chunks.length}`;
    chunks.forEach((chunk, index) => {
      texts[getChunkKey(key, index)] = chunk;
    });
    if (chunks.length > staleKeys.length) {
      chunkKeysByKey.set(key, listChunkKeys(key, texts[key]));
    }
  }

  async function writeRecords(entries: RecordEntry[]): Promise<void> {
    const texts: Record<string, string> = Object.create(null);
    for (const [key, value] of entries) {
      addRecordTexts(texts, key, value);
      const corruptText = corruptTextsByKey.get(key);
      if (corruptText !== undefined) {
        addRecordTexts(texts, CORRUPT_KEY_PREFIX + key, corruptText);
      }
    }
    await applyChange(store.setMany(texts));
    entries.forEach(([key]) => corruptTextsByKey.delete(key));
    // Only a write shows that storage has recovered: a removal needs no free space.
    if (health.getState().hasWriteFailed) {
      health.setState({ hasWriteFailed: false });
    }
  }

  async function removeRecords(keys: string[]): Promise<void> {
    const texts = await readTexts(keys);
    const chunkKeys = keys.flatMap(
      key => chunkKeysByKey.get(key) ?? listChunkKeys(key, texts[key]),
    );
    await applyChange(store.removeMany([...keys, ...chunkKeys]));
    keys.forEach(key => chunkKeysByKey.delete(key));
  }

  return {
    health,
    readRecords,
    writeRecords,
    removeRecords,
    writeRecord: (key, value) => writeRecords([[key, value]]),
    async readRecord(key, schema) {
      const [value = null] = await readRecords([key], schema);
      return value;
    },
    async listKeySuffixes(prefix) {
      const keys = await store.getAllKeys();
      return keys
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
    },
    isCorrupt: key => corruptTextsByKey.has(key),
    async clearRecords() {
      await applyChange(store.clear());
      chunkKeysByKey.clear();
      corruptTextsByKey.clear();
      health.setState({ corruptKeys: [] });
    },
  };
}
