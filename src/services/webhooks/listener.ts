import { AppError } from '../../model/appError';
import { MAX_WEBHOOK_CONNECTION_COUNT } from '../../model/limits';
import type { TcpConnection, TcpListener } from '../../platform/network';
import type { Platform } from '../../platform/platform';
import { serveConnection, type RequestHandler } from './connection';

/** Serves HTTP on `port`. Closing the result also destroys its open connections. */
export async function startListener(
  { tcpServer, clock }: Platform,
  port: number,
  handler: RequestHandler,
): Promise<TcpListener> {
  const servedConnections = new Set<TcpConnection>();
  const refusedConnections = new Set<TcpConnection>();
  const listener = await tcpServer.listen(port, connection => {
    const isOverLimit = servedConnections.size >= MAX_WEBHOOK_CONNECTION_COUNT;
    const connections = isOverLimit ? refusedConnections : servedConnections;
    connections.add(connection);
    connection.onClose(() => connections.delete(connection));
    const refusal = isOverLimit
      ? new AppError('webhooks.tooManyConnections', {
          limit: MAX_WEBHOOK_CONNECTION_COUNT,
        })
      : null;
    serveConnection(connection, clock, handler, refusal);
  });
  return {
    close() {
      [...servedConnections, ...refusedConnections].forEach(connection =>
        connection.destroy(),
      );
      return listener.close();
    },
  };
}
