import type TcpSocket from 'react-native-tcp-socket';
import type { TcpConnection } from '../network';

/** react-native-tcp-socket crashes the app on a write to a closed socket, so this drops one. */
export function createTcpConnection(socket: TcpSocket.Socket): TcpConnection {
  let isWritable = true;
  const closed = new Promise<void>(resolve => {
    const handleClose = (): void => {
      isWritable = false;
      resolve();
    };
    // The library starts to close the socket before it emits `end` or `error`.
    socket.on('end', handleClose);
    socket.on('error', handleClose);
    socket.on('close', handleClose);
  });

  return {
    onData(listener) {
      // The data is a string only after setEncoding.
      socket.on('data', data => listener(data as Uint8Array));
    },
    onClose(listener) {
      void closed.then(listener);
    },
    write(text) {
      if (isWritable) {
        socket.write(text);
      }
    },
    end(text) {
      if (isWritable) {
        isWritable = false;
        socket.end(text);
      }
    },
    destroy() {
      isWritable = false;
      socket.destroy();
    },
  };
}

/** The library reports a failed bind only through its message. */
export function addListenErrorCode(error: Error): Error {
  return /EADDRINUSE|Address already in use/.test(error.message)
    ? Object.assign(error, { code: 'EADDRINUSE' })
    : error;
}
