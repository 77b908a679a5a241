import {
  restartApp,
  startApp,
  type TestApp,
} from '../../../dev/testing/testApp';

const SECRET = { name: 'key', host: 'api.example.com' };
const VALUE = 'Zq7kWm4TzPl0';
let app: TestApp;

beforeEach(async () => {
  app = await startApp();
  await app.secrets.saveSecret({ ...SECRET, value: VALUE });
});

function listKeystoreValues() {
  return Object.values(app.platform.phone.getState().secrets);
}

it('keeps a secret across a restart', async () => {
  const { secrets } = await restartApp(app);
  expect([secrets.state.getState(), await secrets.readValue(SECRET)]).toEqual([
    [SECRET],
    VALUE,
  ]);
});

it('stores the value in the Keystore only', () => {
  expect(JSON.stringify([...app.platform.keyValueStore.entries])).not.toContain(
    VALUE,
  );
});

it.each([SECRET.host, 'other.example'])(
  'leaves no old value when replaced for %s',
  async host => {
    await app.secrets.saveSecret({ name: 'key', host, value: 'new' });
    expect(app.secrets.state.getState()).toEqual([{ name: 'key', host }]);
    expect(listKeystoreValues()).toEqual(['new']);
  },
);

it('keeps the old host and value when the new host cannot be stored', async () => {
  app.platform.keyValueStore.setDiskFull(true);
  await expect(
    app.secrets.saveSecret({
      name: 'key',
      host: 'other.example',
      value: 'new',
    }),
  ).rejects.toMatchObject({ code: 'engine.writeFailed' });
  expect([app.secrets.state.getState(), listKeystoreValues()]).toEqual([
    [SECRET],
    [VALUE],
  ]);
});

it('lists no secret that the Keystore refused', async () => {
  app.platform.secretStore.setSecret = () =>
    Promise.reject(new Error('Keystore busy'));
  await expect(
    app.secrets.saveSecret({ ...SECRET, name: 'other', value: 'new' }),
  ).rejects.toMatchObject({
    code: 'engine.keystoreFailed',
  });
  expect(app.secrets.state.getState()).toEqual([SECRET]);
});

it('gives concurrent secrets distinct names', async () => {
  const names = await Promise.all(
    ['a', 'b'].map(value => app.secrets.ensureSecret({ ...SECRET, value })),
  );
  expect(names).toEqual(['key_2', 'key_3']);
});

it.each([
  ['deleting it', () => app.secrets.deleteSecret('key')],
  ['Clear all data', () => app.clearAllData()],
])('removes the name and the value on %s', async (_name, remove) => {
  await remove();
  expect([app.secrets.state.getState(), listKeystoreValues()]).toEqual([
    [],
    [],
  ]);
});
