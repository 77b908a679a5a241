import { createKeyValueStore } from '../keyValueStore';

function createKeys(keyCount) {
  return Array.from({ length: keyCount }, (_, index) => `key${index}`);
}

function getBatchSizes(method) {
  return method.mock.calls.map(([keys]) => keys.length);
}

describe('createKeyValueStore', () => {
  it('reads more keys than one SQLite query can bind', async () => {
    const getMany = jest.fn(async keys => Object.fromEntries(keys.map(key => [key, null])));
    const keys = createKeys(2000);

    const values = await createKeyValueStore({ getMany }).getMany(keys);

    expect(Object.keys(values)).toEqual(keys);
    expect(getBatchSizes(getMany)).toEqual([999, 999, 2]);
  });

  it.each([
    [999, [999]],
    [1000, [999, 1]],
  ])('removes %i keys in batches of %j', async (keyCount, expectedSizes) => {
    const removeMany = jest.fn();

    await createKeyValueStore({ removeMany }).removeMany(createKeys(keyCount));

    expect(getBatchSizes(removeMany)).toEqual(expectedSizes);
  });
});
