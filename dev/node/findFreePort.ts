import { startHttpServer } from './startHttpServer';

/** Returns a loopback port that was free at the time of the call. */
export async function findFreePort(): Promise<number> {
  const server = await startHttpServer(() => {});
  await server.close();
  return server.port;
}
