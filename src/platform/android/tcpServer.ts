import TcpSocket from 'react-native-tcp-socket';
import type { TcpServer } from '../network';
import { addListenErrorCode, createTcpConnection } from './tcpConnection';

export const tcpServer: TcpServer = {
  listen: (port, onConnection) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer(socket => onConnection(createTcpConnection(socket)));

      async function close(): Promise<void> {
        // The library closes the server after an error, and a second close crashes the app.
        if (server.listening) {
          server.close();
        }
      }

      server.on('error', error => reject(addListenErrorCode(error)));
      server.listen({ port, host: '0.0.0.0' }, () => resolve({ close }));
    }),
};
