import { settlePromises } from '../clocks';
import { createFakeKeyValueStore, MAX_VALUE_BYTES } from '../fakeKeyValueStore';

describe('fake key-value store', () => {
  it.each([
    ['1 MB of UTF-8', 'é'.repeat(MAX_VALUE_BYTES / 2), /must stay under/],
    ['a lone high surrogate', '😀'.slice(0, 1), /lone surrogate/],
    ['a lone low surrogate', '😀'.slice(1), /lone surrogate/],
  ])(
    'refuses a whole transaction with %s',
    async (_name, value, expectedMessage) => {
      const store = createFakeKeyValueStore();
      await expect(
        store.setMany({ valid: '😀', invalid: value }),
      ).rejects.toThrow(expectedMessage);
      expect(store.entries.size).toBe(0);
    },
  );

  it('counts the bytes read and the transactions', async () => {
    const store = createFakeKeyValueStore();
    await store.setMany({ first: '😀', second: 'b' });
    expect(await store.getMany(['first', 'absent'])).toEqual({
      first: '😀',
      absent: null,
    });
    expect(store.metrics).toMatchObject({
      bytesRead: 4,
      bytesWritten: 5,
      writeCount: 1,
    });
  });

  it('fails writes while the disk is full', async () => {
    const store = createFakeKeyValueStore();
    store.setDiskFull(true);
    await expect(store.setMany({ key: 'value' })).rejects.toThrow(
      'disk is full',
    );
  });

  it('neither applies nor settles the write at which it halts', async () => {
    const store = createFakeKeyValueStore();
    const onSettled = jest.fn();
    store.haltAtWrite(2);
    await store.setMany({ first: 'a' });
    store.setMany({ second: 'b' }).finally(onSettled);
    await settlePromises();
    expect([...store.entries.keys()]).toEqual(['first']);
    expect(onSettled).not.toHaveBeenCalled();
  });
});
