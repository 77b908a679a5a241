import fc from 'fast-check';
import { runNode, type TestApp } from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';
import {
  createRequestNode,
  startOnlineApp,
  startServer,
  type RecordingServer,
} from './httpHarness';

let app: TestApp;
let server: RecordingServer;

beforeEach(async () => {
  [app, server] = await Promise.all([startOnlineApp(), startServer()]);
});

function runRequest(config: JsonObject, payload: JsonObject = {}) {
  return runNode(
    app,
    createRequestNode({ url: server.origin, ...config }),
    payload,
  );
}

async function getReceivedRequest(
  config: JsonObject,
  payload: JsonObject = {},
) {
  expect(await runRequest(config, payload)).toMatchObject({ status: 'ok' });
  return server.requests.at(-1)!;
}

async function getReceivedBody(
  bodyType: string,
  body: string,
  payload: JsonObject = {},
) {
  return (await getReceivedRequest({ method: 'POST', bodyType, body }, payload))
    .body;
}

function decodeEncodedWords(value: string): string {
  return value
    .split(' ')
    .map(word =>
      Buffer.from(
        /^=\?UTF-8\?B\?(.*)\?=$/.exec(word)![1]!,
        'base64',
      ).toString(),
    )
    .join('');
}

describe('a JSON body', () => {
  it('holds quoted text with quotes, a newline and a backslash unchanged', async () => {
    const text = 'He said "hi"\nC:\\temp {{T.text}}';
    const request = await getReceivedRequest(
      { method: 'POST', body: '{"message":"{{T.text}}"}' },
      { text },
    );
    expect(JSON.parse(request.body)).toEqual({ message: text });
    expect(request.headers['content-type']).toBe('application/json');
  });

  it('holds an unquoted token as a JSON value', async () => {
    const payload = {
      amount: 42.5,
      text: 'a"b',
      list: [1, false],
      nothing: null,
    };
    const body = await getReceivedBody(
      'json',
      '[{{T.amount}}, {{T.text}}, {{T.list}}, {{T.nothing}}, {{T.absent}}]',
      payload,
    );
    expect(JSON.parse(body)).toEqual([42.5, 'a"b', [1, false], null, '']);
  });

  it('tracks quotes past escaped quotes and backslashes', async () => {
    const body = await getReceivedBody('json', '["\\"{{T.n}}\\\\", {{T.n}}]', {
      n: 1,
    });
    expect(JSON.parse(body)).toEqual(['"1\\', 1]);
  });

  it('is sent exactly as written', async () => {
    const template = ' { "id" : 9007199254740993 }\n';
    expect(await getReceivedBody('json', template)).toBe(template);
  });
});

describe('a form body', () => {
  it('takes one field per line, and encodes typed text', async () => {
    expect(
      await getReceivedBody(
        'form',
        'to=+1 555\n\n  note=50% off %26 more&a=b\n',
      ),
    ).toBe('to=%2B1%20555&note=50%25%20off%20%26%20more&a=b');
  });

  it('takes its fields from a token that holds an object', async () => {
    const fields = { 'a b': 'c&d', tag: ['x', 'y'] };
    expect(await getReceivedBody('form', '{{T.fields}}', { fields })).toBe(
      'a%20b=c%26d&tag=x&tag=y',
    );
  });
});

describe('a text body', () => {
  it('is not transformed under a JSON content type', async () => {
    const request = await getReceivedRequest(
      {
        method: 'PUT',
        bodyType: 'text',
        body: ' {{T.text}} ',
        headers: { 'content-type': 'application/json' },
      },
      { text: 'not "JSON"' },
    );
    expect(request).toMatchObject({
      body: ' not "JSON" ',
      headers: { 'content-type': 'application/json' },
    });
  });

  it('fails above 5 MB', async () => {
    const step = await runRequest(
      { method: 'POST', bodyType: 'text', body: '{{T.text}}{{T.text}}' },
      { text: 'é'.repeat(1_500_000) },
    );
    expect(step.errorCode).toBe('engine.valueTooLarge');
  });
});

it.each([
  ['a GET', { method: 'GET', body: '{"a":1}' }],
  ['an empty POST', { method: 'POST' }],
])('sends no body or content type with %s', async (_name, config) => {
  const request = await getReceivedRequest(config);
  expect([request.body, request.headers['content-type']]).toEqual([
    '',
    undefined,
  ]);
});

describe('a header', () => {
  const config = { headers: { Title: '{{T.title}}' } };

  it('is sent as an encoded word when it is not ASCII', async () => {
    const request = await getReceivedRequest(config, { title: 'Café ☕' });
    expect(request.headers.title).toBe('=?UTF-8?B?Q2Fmw6kg4piV?=');
  });

  it('is split into words of at most 75 characters, between characters', async () => {
    const title = `a${'😀é'.repeat(40)}`;
    const value = String(
      (await getReceivedRequest(config, { title })).headers.title,
    );
    expect(decodeEncodedWords(value)).toBe(title);
    expect(
      Math.max(...value.split(' ').map(word => word.length)),
    ).toBeLessThanOrEqual(75);
  });

  it('fails the step by name when its value has a line break', async () => {
    const step = await runRequest(config, { title: 'a\r\nX-Other: 1' });
    expect(step.error).toBe("The header Title can't contain a line break");
    expect(server.requests).toEqual([]);
  });

  it('cannot override the length of the body', async () => {
    const request = await getReceivedRequest({
      method: 'POST',
      body: '[1,2,3]',
      headers: { 'Content-Length': '2' },
    });
    expect(request.body).toBe('[1,2,3]');
  });
});

it('delivers any text unchanged through a JSON body, a form body and a query value', async () => {
  const textArbitrary = fc
    .array(
      fc.oneof(
        fc.fullUnicodeString(),
        fc.constantFrom(...'"\\\n\r&=%+#? /', '%20', '{{T.text}}', '$&', '..'),
      ),
    )
    .map(parts => parts.join(''));
  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      const json = await getReceivedRequest(
        {
          method: 'POST',
          url: `${server.origin}/?a={{T.text}}&b=1`,
          body: '["{{T.text}}",{{T.text}}]',
        },
        { text },
      );
      const form = await getReceivedBody('form', 'a={{T.text}}\nb=1', { text });
      const expectedFields = [
        ['a', text],
        ['b', '1'],
      ];
      expect(JSON.parse(json.body)).toEqual([text, text]);
      expect([...new URL(json.url, server.origin).searchParams]).toEqual(
        expectedFields,
      );
      expect([...new URLSearchParams(form)]).toEqual(expectedFields);
    }),
    { seed: 4, numRuns: 100 },
  );
});
