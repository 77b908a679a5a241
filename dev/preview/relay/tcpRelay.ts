import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import type { TcpConnection } from '../../../src/platform/network';
import { nodeTcpServer } from '../../node/nodeTcpServer';
import type { TcpCommand, TcpEvent } from './protocol';

const connectionsById = new Map<string, TcpConnection>();
const closeFunctionsByListenerId = new Map<string, () => Promise<void>>();

/** Listens on `port` for as long as `response` is open, so a page owns its listeners. */
export async function relayTcpListener(
  { port }: { port: number },
  response: ServerResponse,
): Promise<void> {
  function sendEvent(event: TcpEvent): void {
    if (!response.writableEnded) {
      response.write(`${JSON.stringify(event)}\n`);
    }
  }

  function relayConnection(connection: TcpConnection): void {
    const connectionId = randomUUID();
    connectionsById.set(connectionId, connection);
    sendEvent({ type: 'open', connectionId });
    connection.onData(bytes =>
      sendEvent({
        type: 'data',
        connectionId,
        base64: Buffer.from(bytes).toString('base64'),
      }),
    );
    connection.onClose(() => {
      connectionsById.delete(connectionId);
      sendEvent({ type: 'close', connectionId });
    });
  }

  response.writeHead(200, { 'content-type': 'application/x-ndjson' });
  try {
    const listener = await nodeTcpServer.listen(port, relayConnection);
    const listenerId = randomUUID();
    const closeListener = async (): Promise<void> => {
      closeFunctionsByListenerId.delete(listenerId);
      await listener.close();
      response.end();
    };
    closeFunctionsByListenerId.set(listenerId, closeListener);
    response.once('close', closeListener);
    sendEvent({ type: 'listening', listenerId });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    sendEvent({ type: 'error', code, message });
    response.end();
  }
}

/** Ignores a command whose connection or listener has already closed. */
export async function executeTcpCommand(
  command: TcpCommand,
  response: ServerResponse,
): Promise<void> {
  if (command.type === 'closeListener') {
    await closeFunctionsByListenerId.get(command.listenerId)?.();
  } else if (command.type === 'destroy') {
    connectionsById.get(command.connectionId)?.destroy();
  } else {
    connectionsById.get(command.connectionId)?.[command.type](command.text);
  }
  response.end();
}
