import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import { startApp, type TestApp } from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';
import {
  formatExportFile,
  parseExportFile,
} from '../../../workflow/exportFile';
import { validateConfig } from '../../../workflow/validateConfig';
import { httpRequestNode } from '../httpRequest';

const ORIGIN = 'https://api.example.com';

function createConfig(config: JsonObject) {
  return httpRequestNode.configSchema.parse({
    method: 'POST',
    url: ORIGIN,
    ...config,
  });
}

function listInvalidFields(config: JsonObject) {
  return validateConfig(httpRequestNode, createConfig(config), {
    secrets: [{ name: 'key', host: 'api.example.com' }],
  }).map(({ fieldName }) => fieldName);
}

describe('validation', () => {
  it.each([
    ['https://other.example.com/{{T.path}}', ['headers']],
    ['https://api.example.com:8443/', []],
    ['https://{{T.host}}/', []],
  ])('checks the host of a secret against %s', (url, expectedFields) => {
    expect(
      listInvalidFields({ url, headers: { 'X-Id': '{{secrets.key}}' } }),
    ).toEqual(expectedFields);
  });

  it.each<JsonObject>([
    { url: '{{T.url}}' },
    { url: 'https://{{T.host}}:{{T.port}}/' },
    { url: 'https://example.{{T.domain}}/' },
    { url: 'https://bücher.example/' },
    { url: 'http://192.168.1.2', allowInsecureHttp: true },
    {
      body: '{"a": {{T.a}}, "{{T.key}}": "{{T.query["b"]}}", "c": {"d":{{secrets.key}}}}',
    },
    { body: '{{T}}' },
    { body: 'a=1\nb={{T.b}}', bodyType: 'form' },
    { method: 'GET', body: 'not JSON {{secrets.absent}}' },
    { headers: { '': '' } },
  ])('accepts %j', config => {
    expect(listInvalidFields(config)).toEqual([]);
  });

  it.each<[JsonObject, string]>([
    [{ url: '' }, 'url'],
    [{ url: 'example.com' }, 'url'],
    [{ url: 'ftp://example.com' }, 'url'],
    [{ url: 'https://not a host/' }, 'url'],
    [{ url: ' HTTP://example.com' }, 'allowInsecureHttp'],
    [{ body: "{'a': 1}" }, 'body'],
    [{ body: '{ {{T.key}}: 1}' }, 'body'],
    [{ body: '{"a": {{T.a}} {{T.b}}}' }, 'body'],
    [{ body: '"\\{{T.a}}"' }, 'body'],
    [{ body: '{"a": 1}', bodyType: 'form' }, 'body'],
    [{ headers: { 'Title:': 'a' } }, 'headers'],
    [{ headers: { Title: 'a', title: 'b' } }, 'headers'],
    [{ headers: { Title: '{{secrets.absent}}' } }, 'headers'],
    [{ url: `${ORIGIN}/{{secrets}}` }, 'url'],
    [{ timeoutMs: 999 }, 'timeoutMs'],
    [{ timeoutMs: 60_001 }, 'timeoutMs'],
    [{ retryCount: 4 }, 'retryCount'],
  ])('refuses %j at %s', (config, fieldName) => {
    expect(listInvalidFields(config)).toEqual([fieldName]);
  });
});

describe('preparing a config', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await startApp();
  });

  function prepareConfig(config: JsonObject) {
    return httpRequestNode.prepareConfig!(
      createConfig(config),
      app.nodeServices,
    );
  }

  async function readSecrets() {
    const secrets = app.secrets.state.getState();
    return Object.fromEntries(
      await Promise.all(
        secrets.map(async secret => [
          secret.name,
          await app.secrets.readValue(secret),
        ]),
      ),
    );
  }

  it('moves credential headers into secrets, and keeps the scheme', async () => {
    const { headers } = await prepareConfig({
      headers: {
        Authorization: 'Bearer abc',
        'X-Api-Key': 'def',
        Cookie: 'a=1; b=2',
        Title: 'Hi',
      },
    });
    expect(headers).toEqual({
      Authorization: 'Bearer {{secrets.example_authorization}}',
      'X-Api-Key': '{{secrets.example_api_key}}',
      Cookie: '{{secrets.example_cookie}}',
      Title: 'Hi',
    });
    expect(await readSecrets()).toEqual({
      example_authorization: 'abc',
      example_api_key: 'def',
      example_cookie: 'a=1; b=2',
    });
  });

  it('moves the password and the key parameters of a URL, decoded', async () => {
    const { url } = await prepareConfig({
      url: 'https://ada:p%40ss@api.example.com/a@b?q={{T["a&key=b"]}}&appid=a%2Fb+c&pageToken=2#top',
    });
    expect(url).toBe(
      'https://ada:{{secrets.example_password}}@api.example.com/a@b?q={{T["a&key=b"]}}&appid={{secrets.example_appid}}&pageToken=2#top',
    );
    expect(await readSecrets()).toEqual({
      example_password: 'p@ss',
      example_appid: 'a/b+c',
    });
  });

  it.each(['', ':'])(
    'moves a user name that is followed by "%s@"',
    async separator => {
      const { url } = await prepareConfig({
        url: `https://abc${separator}@api.example.com/`,
      });
      expect(url).toBe(
        `https://{{secrets.example_password}}${separator}@api.example.com/`,
      );
      expect(await readSecrets()).toEqual({ example_password: 'abc' });
    },
  );

  it("binds the secret to the URL's host", async () => {
    await prepareConfig({ url: 'https://API.example.com:8443/?token=abc' });
    expect(app.secrets.state.getState()).toEqual([
      { name: 'example_token', host: 'api.example.com:8443' },
    ]);
  });

  it('leaves a credential that holds a token', async () => {
    const config = {
      url: `${ORIGIN}?key={{T.key}}`,
      headers: { Authorization: 'Bearer {{T.session}}' },
    };
    expect(await prepareConfig(config)).toMatchObject(config);
    expect(await readSecrets()).toEqual({});
  });

  it('gives another value its own name, and reuses the secret for the same value', async () => {
    for (const value of ['abc', 'def', 'abc']) {
      await prepareConfig({ url: `${ORIGIN}?key=${value}` });
    }
    expect(await readSecrets()).toEqual({
      example_key: 'abc',
      example_key_2: 'def',
    });
  });

  it('refuses a credential whose host depends on a token', async () => {
    await expect(
      prepareConfig({ url: 'https://{{T.host}}/?key=abc' }),
    ).rejects.toMatchObject({
      code: 'web.secretHostUnknown',
    });
  });
});

describe('a typed credential that arrived by import', () => {
  const config = {
    url: 'https://ada:hunter2@api.example.com/v1?key=hunter3',
    headers: { Authorization: 'Bearer hunter4' },
  };

  it('is exported as the token of a secret', () => {
    const workflow = createManualWorkflow(
      createNode('http.request', 'Request', config),
    );
    const text = formatExportFile([{ ...workflow, lastRunStatus: null }], 0);
    expect(text).not.toContain('hunter');
    expect(parseExportFile(text)[0]?.nodes[1]?.config.headers).toEqual({
      Authorization: 'Bearer {{secrets.example_authorization}}',
    });
  });

  it("is not in the card's summary", () => {
    const context = { nowMs: 0, getAppLabel: String };
    expect(httpRequestNode.getSummary(createConfig(config), context)).toBe(
      'POST api.example.com/v1',
    );
  });
});

it.each<JsonObject>([
  { body: '{"password": "hunter2"}' },
  { body: { password: 'hunter2' } },
  { body: 'password=hunter2', bodyType: 'form' },
  { headers: { Cookie: 'sid=hunter2; lang={{T.lang}}' } },
])('exports %j without its credential', config => {
  const workflow = createManualWorkflow(
    createNode('http.request', 'Request', { url: ORIGIN, ...config }),
  );
  const text = formatExportFile([{ ...workflow, lastRunStatus: null }], 0);
  expect(text).toContain('{{secrets.example_');
  expect(text).not.toContain('hunter2');
});
