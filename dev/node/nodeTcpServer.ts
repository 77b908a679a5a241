import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import type { TcpConnection, TcpServer } from '../../src/platform/network';

function createConnection(socket: Socket): TcpConnection {
  // Node emits `close` after every `error`, so `onClose` reports both.
  socket.on('error', () => {});
  return {
    onData: listener => socket.on('data', listener),
    onClose: listener => socket.once('close', () => listener()),
    write: text => socket.write(text),
    end: text => socket.end(text),
    destroy: () => socket.destroy(),
  };
}

/** Listens on loopback only. Closing a listener also closes its connections. */
export const nodeTcpServer: TcpServer = {
  async listen(port, onConnection) {
    const sockets = new Set<Socket>();
    const server = createServer(socket => {
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
      onConnection(createConnection(socket));
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return {
      close: () =>
        new Promise(resolve => {
          server.close(() => resolve());
          sockets.forEach(socket => socket.destroy());
        }),
    };
  },
};
