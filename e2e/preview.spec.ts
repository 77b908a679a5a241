import type { Page } from '@playwright/test';
import type { RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { findFreePort } from '../dev/node/findFreePort';
import { startHttpServer } from '../dev/node/startHttpServer';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend<{
  serveRequests(handleRequest: RequestListener): Promise<string>;
}>({
  serveRequests: async ({ context }, provide) =>
    provide(async handleRequest => {
      const server = await startHttpServer(handleRequest);
      context.once('close', server.close);
      return server.origin;
    }),
});

/** Resolves to the response, or to the error's code. Aborts after `maxBytes`. */
function sendRequest(page: Page, config: object, maxBytes = Infinity) {
  return page.evaluate(
    async ([requestConfig, byteLimit]) => {
      const abortController = new AbortController();
      return window.cuewirePreview.platform
        .httpAdapter({
          ...requestConfig,
          signal: abortController.signal,
          onDownloadProgress: ({ loaded }) =>
            loaded > byteLimit && abortController.abort(),
        })
        .then(
          ({ status, headers, data }) => ({
            status,
            headers: { ...headers },
            data,
          }),
          error => error.code,
        );
    },
    [config, maxBytes] as const,
  );
}

/** Resolves to the error's code if `port` cannot be opened. */
function startListener(page: Page, port: number) {
  return page.evaluate(
    listenerPort =>
      window.cuewirePreview.platform.tcpServer
        .listen(listenerPort, connection =>
          connection.onData(() => {
            connection.write('HTTP/1.1 202 Accepted\r\n');
            connection.end('Connection: close\r\n\r\nCafé');
          }),
        )
        .then(
          () => 'listening',
          error => error.code,
        ),
    port,
  );
}

test('keeps stored data, secrets and permissions across a reload', async ({
  page,
  app,
}) => {
  await app.setPermission('notificationAccess', true);
  await page.evaluate(async () => {
    const { keyValueStore, secretStore } = window.cuewirePreview.platform;
    await keyValueStore.setMany({ kept: 'a', removed: 'b' });
    await keyValueStore.removeMany(['removed']);
    await secretStore.setSecret('name', 'value');
  });
  await app.launch();
  expect(
    await page.evaluate(() =>
      window.cuewirePreview.platform.keyValueStore.getMany(['kept', 'removed']),
    ),
  ).toEqual({ kept: 'a', removed: null });
  expect(await app.getPhoneState()).toMatchObject({
    secrets: { name: 'value' },
    grants: { notificationAccess: true, postNotifications: false },
  });
});

test('relays a request unchanged and follows no redirect', async ({
  page,
  serveRequests,
}) => {
  const origin = await serveRequests(async (request, response) => {
    const { method, url, headers } = request;
    response
      .writeHead(302, { location: '/next' })
      .end(
        `${method} ${url} ${headers.cookie} ${headers['content-type']} ${await text(request)}`,
      );
  });
  const request = {
    method: 'put',
    url: `${origin}/a?b=%20`,
    headers: { Cookie: 'c=d', 'content-type': 'application/json' },
    data: ' {"e": "é"} ',
  };
  expect(await sendRequest(page, request)).toMatchObject({
    status: 302,
    headers: { location: '/next' },
    data: 'PUT /a?b=%20 c=d application/json  {"e": "é"} ',
  });
});

test('relays the code of a connection failure', async ({ page }) => {
  expect(
    await sendRequest(page, {
      url: `http://127.0.0.1:${await findFreePort()}`,
    }),
  ).toBe('ECONNREFUSED');
});

test('reports download progress and relays an abort', async ({
  page,
  serveRequests,
}) => {
  let isClosed = false;
  const origin = await serveRequests((_request, response) => {
    response.once('close', () => (isClosed = true)).write('x'.repeat(100_000));
  });
  expect(await sendRequest(page, { url: origin }, 1_000)).toBe('ERR_CANCELED');
  await expect.poll(() => isClosed).toBe(true);
});

test('relays a TCP listener until the page closes', async ({ page, app }) => {
  const port = await findFreePort();
  expect(await startListener(page, port)).toBe('listening');
  expect(await (await fetch(`http://127.0.0.1:${port}`)).text()).toBe('Café');
  expect(await startListener(page, port)).toBe('EADDRINUSE');
  await app.launch();
  expect(await startListener(page, port)).toBe('listening');
});

test('resets to a fresh install from the panel of a wide window', async ({
  page,
  app,
}) => {
  await page.evaluate(() =>
    window.cuewirePreview.platform.keyValueStore.setMany({ key: 'value' }),
  );
  await page.setViewportSize({ width: 1280, height: 800 });
  const panel = page.getByRole('complementary', { name: 'Phone controls' });
  await panel.getByLabel('Airplane mode').check();
  expect((await app.getPhoneState()).isConnected).toBe(false);

  await panel.getByRole('button', { name: 'Reset to a fresh install' }).click();
  await expect(panel.getByLabel('Airplane mode')).not.toBeChecked();
  expect(
    await page.evaluate(() =>
      window.cuewirePreview.platform.keyValueStore.getMany(['key']),
    ),
  ).toEqual({ key: null });
});
