import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import {
  runNode,
  startApp,
  type TestApp,
} from '../../../../dev/testing/testApp';
import {
  createRequestNode,
  redirectTo,
  respondWith,
  startOnlineApp,
  startServer,
} from './httpHarness';

let app: TestApp;

beforeEach(async () => {
  app = await startOnlineApp();
});

describe('a redirect', () => {
  it.each([
    [302, 'GET', ''],
    [303, 'GET', ''],
    [307, 'POST', '[1]'],
    [308, 'POST', '[1]'],
  ])('%i continues a POST as a %s', async (status, method, body) => {
    const server = await startServer(
      redirectTo('../next?a=1', status),
      respondWith(200, 'done'),
    );
    const step = await runNode(
      app,
      createRequestNode({
        method: 'POST',
        url: `${server.origin}/a/b`,
        body: '[1]',
      }),
    );
    expect(step.output.body).toBe('done');
    expect(server.requests[1]).toMatchObject({
      method,
      body,
      url: '/next?a=1',
    });
  });

  it('warns when a 301 drops the body', async () => {
    const server = await startServer(redirectTo('/new', 301), respondWith(200));
    const node = createRequestNode({
      method: 'POST',
      url: server.origin,
      body: '[1]',
    });
    expect((await runNode(app, node)).warnings).toEqual([
      expect.stringContaining('without its body'),
    ]);
  });

  it('stops at the limit of 10', async () => {
    const { origin } = await startServer(redirectTo('/'));
    expect((await runNode(app, createRequestNode({ url: origin }))).error).toBe(
      'Stopped at the limit of 10 redirects',
    );
  });

  it('must lead to http or https', async () => {
    const { origin } = await startServer(redirectTo('file:///notes.txt'));
    expect(
      (await runNode(app, createRequestNode({ url: origin }))).errorCode,
    ).toBe('web.invalidRedirect');
  });

  it('from https to http needs the confirmation', async () => {
    const httpAdapter = jest.fn(async config => ({
      status: 302,
      statusText: '',
      headers: { location: 'http://api.example.com/' },
      data: '',
      config,
    }));
    const step = await runNode(
      await startApp(createFakePlatform({ httpAdapter })),
      createRequestNode({
        url: 'https://api.example.com',
        allowInsecureHttp: false,
      }),
    );
    expect(step.errorCode).toBe('web.insecureRedirect');
    expect(httpAdapter).toHaveBeenCalledTimes(1);
  });
});
