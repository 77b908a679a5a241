import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  /** For example `http://127.0.0.1:49152`. */
  origin: string;
  port: number;
  /** Also destroys the open connections. */
  close(): Promise<void>;
}

/** Starts an HTTP server for a test, on a free loopback port. */
export async function startHttpServer(
  handleRequest: RequestListener,
): Promise<LoopbackServer> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    origin: `http://127.0.0.1:${port}`,
    port,
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
