import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../model/appError';
import { getTextPrefix } from '../model/text';
import type { KeyValueStore } from '../platform/storage';

/** JSON-serializable values by key. */
export type RecordEntries = Record<string, unknown>;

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
  /** Writes atomically, or rejects with `engine.writeFailed`. */
  writeRecords(entries: RecordEntries): Promise<void>;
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

  async function readRecords<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<(Value | null)[]> {
    const texts = await readTexts(keys);
    const values: (Value | null)[] = [];
    for (const key of keys) {
      let text = texts[key] ?? null;
      const chunkKeys = listChunkKeys(key, text);
      if (chunkKeys.length > 0) {
        chunkKeysByKey.set(key, chunkKeys);
        const chunks = await readTexts(chunkKeys);
        text = chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
      }
      values.push(text === null ? null : parseRecord(key, text, schema));
    }
    return values;
  }

  async function writeRecords(entries: RecordEntries): Promise<void> {
    const texts: Record<string, string> = {};
    const corruptKeys = Object.keys(entries).filter(key =>
      corruptTextsByKey.has(key),
    );
    const backups = corruptKeys.map((key): [string, unknown] => [
      CORRUPT_KEY_PREFIX + key,
      corruptTextsByKey.get(key),
    ]);
    for (const [key, value] of [...Object.entries(entries), ...backups]) {
      const text = JSON.stringify(value);
      const chunks =
        text.length > MAX_CHUNK_LENGTH ? splitIntoChunks(text) : [];
      texts[key] =
        chunks.length > 0 ? `${CHUNK_HEADER_PREFIX}${chunks.length}` : text;
      // A write cannot also delete, so the chunks of a longer predecessor are emptied.
      for (const staleKey of chunkKeysByKey.get(key) ?? []) {
        texts[staleKey] = '';
      }
      chunks.forEach((chunk, index) => {
        texts[getChunkKey(key, index)] = chunk;
      });
      if (chunks.length > (chunkKeysByKey.get(key)?.length ?? 0)) {
        chunkKeysByKey.set(key, listChunkKeys(key, texts[key]));
      }
    }
    await applyChange(store.setMany(texts));
    corruptKeys.forEach(key => corruptTextsByKey.delete(key));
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
