import { Buffer } from 'buffer';
import type { TcpConnection, TcpServer } from '../../../src/platform/network';
import { RELAY_ROUTES, type TcpCommand, type TcpEvent } from './protocol';

interface ConnectionListeners {
  data: ((bytes: Uint8Array) => void)[];
  close: (() => void)[];
}

let lastCommand = Promise.resolve();

/** Sends one command at a time, because parallel requests could be reordered. */
function sendCommand(command: TcpCommand): Promise<void> {
  const postCommand = async (): Promise<void> => {
    await fetch(RELAY_ROUTES.tcpCommand, {
      method: 'POST',
      body: JSON.stringify(command),
    });
  };
  lastCommand = lastCommand.then(postCommand, postCommand);
  return lastCommand;
}

function createConnection(
  connectionId: string,
  listeners: ConnectionListeners,
): TcpConnection {
  return {
    onData: listener => listeners.data.push(listener),
    onClose: listener => listeners.close.push(listener),
    write: text => sendCommand({ type: 'write', connectionId, text }),
    end: text => sendCommand({ type: 'end', connectionId, text }),
    destroy: () => sendCommand({ type: 'destroy', connectionId }),
  };
}

async function readEvents(
  port: number,
  onEvent: (event: TcpEvent) => void,
): Promise<void> {
  const response = await fetch(RELAY_ROUTES.tcpListen, {
    method: 'POST',
    body: JSON.stringify({ port }),
  });
  let partialLine = '';
  await response.body?.pipeThrough(new TextDecoderStream()).pipeTo(
    new WritableStream({
      write(text) {
        const lines = (partialLine + text).split('\n');
        partialLine = lines.pop() ?? '';
        lines.forEach(line => onEvent(JSON.parse(line)));
      },
    }),
  );
}

/** Listens on the dev server's loopback interface. */
export const relayedTcpServer: TcpServer = {
  listen: (port, onConnection) =>
    new Promise((resolve, reject) => {
      const listenersByConnectionId = new Map<string, ConnectionListeners>();

      function closeConnection(connectionId: string): void {
        listenersByConnectionId
          .get(connectionId)
          ?.close.forEach(listener => listener());
        listenersByConnectionId.delete(connectionId);
      }

      function handleEvent(event: TcpEvent): void {
        switch (event.type) {
          case 'listening':
            return resolve({
              close: () =>
                sendCommand({
                  type: 'closeListener',
                  listenerId: event.listenerId,
                }),
            });
          case 'error':
            return reject(
              Object.assign(new Error(event.message), { code: event.code }),
            );
          case 'open': {
            const listeners = { data: [], close: [] };
            listenersByConnectionId.set(event.connectionId, listeners);
            return onConnection(
              createConnection(event.connectionId, listeners),
            );
          }
          case 'data':
            return listenersByConnectionId
              .get(event.connectionId)
              ?.data.forEach(listener =>
                listener(Buffer.from(event.base64, 'base64')),
              );
          case 'close':
            return closeConnection(event.connectionId);
        }
      }

      readEvents(port, handleEvent)
        .catch(reject)
        .finally(() =>
          [...listenersByConnectionId.keys()].forEach(closeConnection),
        );
    }),
};
