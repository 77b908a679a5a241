import { startApp, type TestApp } from '../../../../dev/testing/testApp';
import { PROCESS_HEADER } from '../../../api/http/loopback';
import {
  MAX_WEBHOOK_BODY_BYTES,
  MAX_WEBHOOK_CONNECTION_COUNT,
  MAX_WEBHOOK_HEADER_BYTES,
  MAX_WEBHOOK_IDLE_MS,
} from '../../../model/limits';
import {
  enableWebhook,
  formatRequest,
  getPayload,
  listStatuses,
  PORT,
  sendPieces,
} from './webhookHarness';

const CHUNKED = 'Transfer-Encoding: chunked';
let app: TestApp;
let token: string;

beforeEach(async () => {
  app = await startApp();
  ({ token } = await enableWebhook(app));
});

async function getStatuses(...pieces: (string | Uint8Array)[]) {
  const client = await sendPieces(app, ...pieces);
  client.close();
  return listStatuses(client.receivedText);
}

function formatPost(headers: string[] = [], body = '') {
  return formatRequest(
    'POST /hook',
    [`Authorization: Bearer ${token}`, ...headers],
    body,
  );
}

function formatSizedPost(body: string, ...headers: string[]) {
  return formatPost(
    [...headers, `Content-Length: ${Buffer.byteLength(body)}`],
    body,
  );
}

function formatPaddedPost(byteCount: number) {
  return formatPost([
    `X: ${'a'.repeat(byteCount - formatPost(['X: ']).length)}`,
  ]);
}

/** Omits the splits deep inside a long request's padding, which are all alike. */
function listSplits(request: string) {
  const bytes = Buffer.from(request);
  return [...bytes.keys()]
    .filter(index => Math.min(index, bytes.length - index) < 500)
    .map(index => [bytes.subarray(0, index), bytes.subarray(index)]);
}

describe('a request split at any byte', () => {
  it.each<[string, number, () => string]>([
    ['a malformed request line', 400, () => 'hello there\r\n\r\n'],
    ['a malformed length', 400, () => formatPost(['Content-Length: -1'])],
    ['a malformed chunk', 400, () => formatPost([CHUNKED], 'zz\r\n')],
    [
      'both framings',
      400,
      () => formatPost([CHUNKED, 'Content-Length: 5'], '0\r\n\r\n'),
    ],
    [
      'an unknown transfer coding',
      400,
      () => formatPost(['Transfer-Encoding: gzip, chunked']),
    ],
    [
      'a chunked upgrade',
      400,
      () => formatPost([CHUNKED, 'Connection: Upgrade', 'Upgrade: h2c']),
    ],
    ['a folded header', 400, () => formatPost(['X: a', ' b'])],
    [
      'a compressed body',
      400,
      () => formatSizedPost('a', 'Content-Encoding: gzip'),
    ],
    [
      'invalid JSON',
      400,
      () => formatSizedPost('{"a":', 'Content-Type: application/json'),
    ],
    [
      'JSON nested 101 levels deep',
      400,
      () =>
        formatSizedPost(
          '['.repeat(101) + ']'.repeat(101),
          'Content-Type: application/json',
        ),
    ],
    [
      "the app's own marker",
      400,
      () => formatPost([`${PROCESS_HEADER.name}: ${PROCESS_HEADER.value}`]),
    ],
    ['no token', 401, () => formatRequest('GET /hook')],
    ['no token and an unknown path', 401, () => formatRequest('GET /other')],
    [
      'a shortened token',
      401,
      () => formatRequest(`GET /hook?token=${token.slice(0, -1)}`),
    ],
    [
      'a lengthened token',
      401,
      () => formatRequest('GET /hook', [`Authorization: Bearer ${token}0`]),
    ],
    [
      'no token and Expect',
      401,
      () =>
        formatRequest('POST /hook', [
          'Expect: 100-continue',
          'Content-Length: 1',
        ]),
    ],
    ['an unknown path', 404, () => formatRequest(`GET /other?token=${token}`)],
    [
      'a declared body over 1 MB',
      413,
      () => formatPost([`Content-Length: ${MAX_WEBHOOK_BODY_BYTES + 1}`]),
    ],
    [
      'a head over 16 KB',
      413,
      () => formatPaddedPost(MAX_WEBHOOK_HEADER_BYTES + 1),
    ],
  ])('with %s is refused with %i', async (_name, status, createRequest) => {
    const statuses = new Set<string>();
    for (const pieces of listSplits(createRequest())) {
      statuses.add((await getStatuses(...pieces)).join());
    }
    expect([...statuses]).toEqual([String(status)]);
  });

  it.each<[string, () => string]>([
    ['a length', () => formatSizedPost('é☕\r\n')],
    [
      'chunks',
      () =>
        formatPost([CHUNKED], '2;a=b\r\né\r\n5\r\n☕\r\n\r\n0\r\nX: 1\r\n\r\n'),
    ],
  ])('delivers a body framed by %s', async (_name, createRequest) => {
    for (const pieces of listSplits(createRequest())) {
      const client = await sendPieces(app, ...pieces);
      expect((await getPayload(app, client.receivedText)).body).toBe('é☕\r\n');
      client.close();
    }
  });

  it('gets 408 when the rest does not arrive within 10 s', async () => {
    for (const [start] of listSplits(formatSizedPost('abc'))) {
      const client = await sendPieces(app, start!);
      await app.platform.clock.advance(MAX_WEBHOOK_IDLE_MS - 1);
      expect(client.receivedText).toBe('');
      await app.platform.clock.advance(1);
      expect([listStatuses(client.receivedText), client.isClosed]).toEqual([
        [408],
        true,
      ]);
    }
  });

  it('gets 429 on the 33rd connection, until one closes', async () => {
    const clients = Array.from({ length: MAX_WEBHOOK_CONNECTION_COUNT }, () =>
      app.platform.tcpServer.connect(PORT),
    );
    for (const pieces of listSplits(formatPost())) {
      expect(await getStatuses(...pieces)).toEqual([429]);
    }
    clients[0]!.close();
    expect(await getStatuses(formatPost())).toEqual([202]);
  });
});

it('accepts a head of exactly 16 KB', async () => {
  expect(await getStatuses(formatPaddedPost(MAX_WEBHOOK_HEADER_BYTES))).toEqual(
    [202],
  );
});

it.each([
  [MAX_WEBHOOK_BODY_BYTES, 202],
  [MAX_WEBHOOK_BODY_BYTES + 1, 413],
])('answers a chunked body of %i bytes with %i', async (byteCount, status) => {
  const chunk = `${byteCount.toString(16)}\r\n${'a'.repeat(byteCount)}\r\n`;
  expect(await getStatuses(formatPost([CHUNKED], `${chunk}0\r\n\r\n`))).toEqual(
    [status],
  );
});

it('refuses an endless chunk header', async () => {
  expect(
    await getStatuses(formatPost([CHUNKED], `1;${'a'.repeat(20_000)}`)),
  ).toEqual([413]);
});

it.each(['/hook/', '//hook', '/h%6Fok', 'http://phone:8787/hook'])(
  'routes %s',
  async path => {
    expect(
      await getStatuses(formatRequest(`GET ${path}?token=${token}`)),
    ).toEqual([202]);
  },
);

it("keeps the sender's own token parameter, and a parameter named __proto__", async () => {
  const client = await sendPieces(
    app,
    formatRequest('GET /hook?token=theirs&__proto__=1', [
      `authorization: bearer ${token}`,
    ]),
  );
  const { query } = await getPayload(app, client.receivedText);
  expect(JSON.stringify(query)).toBe('{"token":"theirs","__proto__":"1"}');
});

it('answers pipelined requests in order', async () => {
  const requests =
    formatSizedPost('a') +
    formatPost() +
    formatRequest('GET /hook') +
    formatPost();
  expect(await getStatuses(requests)).toEqual([202, 202, 401]);
});

it('sends no body for HEAD', async () => {
  const client = await sendPieces(
    app,
    formatRequest(`HEAD /hook?token=${token}`),
  );
  expect(client.receivedText).toMatch(/^HTTP\/1.1 202 [^{]*\r\n\r\n$/);
});

it('closes after the response when the client asks for it', async () => {
  const client = await sendPieces(
    app,
    formatPost(['Connection: close']) + formatPost(),
  );
  expect([listStatuses(client.receivedText), client.isClosed]).toEqual([
    [202],
    true,
  ]);
});

it('restarts the idle limit with each piece', async () => {
  const client = await sendPieces(app, formatPost(['Content-Length: 2']));
  for (const piece of 'ab') {
    await app.platform.clock.advance(MAX_WEBHOOK_IDLE_MS - 1);
    client.send(piece);
  }
  await app.platform.clock.advance(0);
  expect(listStatuses(client.receivedText)).toEqual([202]);
});

it('closes an idle kept-alive connection without a further response', async () => {
  const client = await sendPieces(app, formatPost());
  await app.platform.clock.advance(MAX_WEBHOOK_IDLE_MS);
  expect([listStatuses(client.receivedText), client.isClosed]).toEqual([
    [202],
    true,
  ]);
});
