import { z } from 'zod';
import { createFakeKeyValueStore } from '../../../dev/fakes/fakeKeyValueStore';
import { ensureFormatVersion } from '../formatVersion';
import { createRecordStore } from '../recordStore';

const LONG_TEXT = '😀'.repeat(700_000);

function createStores() {
  const store = createFakeKeyValueStore();
  return { store, records: createRecordStore(store) };
}

describe('long records', () => {
  it.each(['', 'x'])('read back whole when offset by "%s"', async prefix => {
    const { store, records } = createStores();
    await records.writeRecord('key', prefix + LONG_TEXT);
    expect(await createRecordStore(store).readRecord('key', z.string())).toBe(
      prefix + LONG_TEXT,
    );
  });

  it('free their space when a short record replaces them', async () => {
    const { store, records } = createStores();
    await records.writeRecord('key', LONG_TEXT);
    await records.writeRecord('key', 'short');
    expect([...store.entries.values()].join('')).toBe('"short"');
  });

  it('are removed with their chunks by a later process', async () => {
    const { store, records } = createStores();
    await records.writeRecord('key', LONG_TEXT);
    await createRecordStore(store).removeRecords(['key']);
    expect(store.entries.size).toBe(0);
  });
});

describe('a corrupt record', () => {
  it('does not keep the others from loading', async () => {
    const { store, records } = createStores();
    store.entries.set('bad', '{"cut').set('good', '1');
    expect(await records.readRecords(['bad', 'good'], z.number())).toEqual([
      null,
      1,
    ]);
  });

  it('is reported', async () => {
    const { store, records } = createStores();
    store.entries.set('bad', '"not a number"');
    await records.readRecord('bad', z.number());
    expect(records.health.getState().corruptKeys).toEqual(['bad']);
  });

  it('is kept when its key is written again', async () => {
    const { store, records } = createStores();
    store.entries.set('bad', '{"cut');
    await records.readRecord('bad', z.number());
    await records.writeRecord('bad', 1);
    expect(await records.readRecord('corrupt:bad', z.string())).toBe('{"cut');
  });
});

describe('ensureFormatVersion', () => {
  it('stamps fresh storage with version 1', async () => {
    const { store, records } = createStores();
    await ensureFormatVersion(records);
    expect(store.entries.get('formatVersion')).toBe('1');
  });

  it('refuses storage of a newer version', async () => {
    const { store, records } = createStores();
    store.entries.set('formatVersion', '2');
    await expect(ensureFormatVersion(records)).rejects.toThrow(
      'engine.newerFormat',
    );
  });
});

it('reports a failed read with a typed error', async () => {
  const records = createRecordStore({
    ...createFakeKeyValueStore(),
    getMany: () => Promise.reject(new Error('SQLITE_IOERR')),
  });
  await expect(records.readRecord('key', z.string())).rejects.toMatchObject({
    code: 'engine.readFailed',
  });
});
