import { createManualWorkflow } from '../../../../dev/testing/factories';
import {
  runNode,
  runWorkflow,
  type TestApp,
} from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';
import {
  createRequestNode,
  respondWith,
  startOnlineApp,
  startServer,
  type RecordingServer,
} from './httpHarness';

let app: TestApp;
let server: RecordingServer;

beforeEach(async () => {
  [app, server] = await Promise.all([startOnlineApp(), startServer()]);
});

function runRequest(config: JsonObject, payload: JsonObject) {
  return runNode(app, createRequestNode(config), payload);
}

async function getReceivedUrl(url: string, payload: JsonObject) {
  await runRequest({ url }, payload);
  return server.requests[0]?.url;
}

describe('a token in a URL', () => {
  it('is percent-encoded, and leaves typed escapes alone', async () => {
    const url = await getReceivedUrl(
      `${server.origin}/say?lang=a%20b&text={{T.text}}`,
      { text: 'Rain 80% & 12°' },
    );
    expect(url).toBe('/say?lang=a%20b&text=Rain%2080%25%20%26%2012%C2%B0');
  });

  it('stays one path segment', async () => {
    const url = await getReceivedUrl(`${server.origin}/users/{{T.id}}/name`, {
      id: '../admin?x=1#y',
    });
    expect(url).toBe('/users/..%2Fadmin%3Fx%3D1%23y/name');
  });

  it.each([
    ['{{T.id}}', '.'],
    ['{{T.id}}', '..'],
    ['.{{T.id}}', '.'],
    ['{{T.id}}{{T.id}}', '.'],
  ])('fails when %s with "%s" would be a dot segment', async (segment, id) => {
    const step = await runRequest(
      { url: `${server.origin}/users/${segment}/name` },
      { id },
    );
    expect(step.errorCode).toBe('web.dotSegment');
    expect(server.requests).toEqual([]);
  });

  it('can be two dots in the query', async () => {
    const url = await getReceivedUrl(`${server.origin}/?to=/{{T.id}}`, {
      id: '..',
    });
    expect(url).toBe('/?to=/..');
  });

  it('is the URL itself when it starts the URL', async () => {
    const url = await getReceivedUrl('{{T.url}}&page={{T.page}}', {
      url: `${server.origin}/items?a=1`,
      page: '2&3',
    });
    expect(url).toBe('/items?a=1&page=2%263');
  });

  it('cannot turn the path into the host by being empty', async () => {
    const step = await runRequest(
      { url: `http://{{T.host}}/${server.host}/` },
      { host: '' },
    );
    expect(step.errorCode).toBe('web.invalidUrl');
  });

  it.each(['file:///notes.txt', 'not a url', ''])(
    'fails when it resolves to "%s"',
    async url => {
      expect((await runRequest({ url: '{{T.url}}' }, { url })).errorCode).toBe(
        'web.invalidUrl',
      );
    },
  );

  it('needs the confirmation when it resolves to http://', async () => {
    const step = await runRequest(
      { url: '{{T.url}}', allowInsecureHttp: false },
      { url: server.origin },
    );
    expect(step.errorCode).toBe('web.insecureUrl');
  });

  it('sends a lone surrogate as the replacement character', async () => {
    const url = await getReceivedUrl(`${server.origin}/?q={{T.q}}`, {
      q: 'a\uD83D',
    });
    expect(url).toBe('/?q=a%EF%BF%BD');
  });

  it('keeps every digit of a large integer from a response', async () => {
    const source = await startServer(
      respondWith(200, '{"id":9007199254740993}', {
        'content-type': 'application/json',
      }),
    );
    await runWorkflow(
      app,
      createManualWorkflow(
        createRequestNode({ url: source.origin }, 'Order'),
        createRequestNode({ url: `${server.origin}/orders/{{Order.body.id}}` }),
      ),
    );
    expect(server.requests[0]?.url).toBe('/orders/9007199254740993');
  });
});
