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
