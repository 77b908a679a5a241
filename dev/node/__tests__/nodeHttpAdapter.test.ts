import axios from 'axios';
import { findFreePort } from '../findFreePort';
import { nodeHttpAdapter } from '../nodeHttpAdapter';
import { startHttpServer, type LoopbackServer } from '../startHttpServer';

const client = axios.create({ adapter: nodeHttpAdapter, validateStatus: null });
let server: LoopbackServer;

beforeAll(async () => {
  server = await startHttpServer((_request, response) =>
    response.writeHead(302, { location: '/next' }).end(),
  );
});
afterAll(() => server.close());

describe('nodeHttpAdapter', () => {
  it('follows no redirect', async () => {
    expect(await client.get(server.origin)).toMatchObject({
      status: 302,
      headers: { location: '/next' },
    });
  });

  it.each([
    ['ISO-8859-1', [0x43, 0xe9], 'Cé'],
    ['Shift_JIS', [0x89, 0x7e], '円'],
    ['unknown', [0xc3, 0xa9], 'é'],
  ])('decodes text in the charset %s', async (charset, bytes, expectedText) => {
    const textServer = await startHttpServer((_request, response) =>
      response
        .writeHead(200, { 'content-type': `text/plain; charset=${charset}` })
        .end(Buffer.from(bytes)),
    );
    const { data } = await client
      .get(textServer.origin, { responseType: 'text' })
      .finally(textServer.close);
    expect(data).toBe(expectedText);
  });

  it('reports a closed port as ECONNREFUSED', async () => {
    await expect(
      client.get(`http://127.0.0.1:${await findFreePort()}`),
    ).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  it('reports a failed handshake as ERR_TLS', async () => {
    await expect(
      client.get(`https://127.0.0.1:${server.port}`),
    ).rejects.toMatchObject({ code: 'ERR_TLS' });
  });
});
