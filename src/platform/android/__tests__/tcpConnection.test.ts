import { EventEmitter } from 'node:events';
import { addListenErrorCode, createTcpConnection } from '../tcpConnection';

function createConnection() {
  const socket = Object.assign(new EventEmitter(), {
    write: jest.fn(),
    end: jest.fn(),
    destroy: jest.fn(),
  });
  return { socket, connection: createTcpConnection(socket) };
}

describe('createTcpConnection', () => {
  it('passes the final text to end, so that the close follows the write', () => {
    const { socket, connection } = createConnection();

    connection.end('response');

    expect(socket.end).toHaveBeenCalledWith('response');
  });

  it.each([
    ['the peer ends', ({ socket }) => socket.emit('end')],
    ['an error', ({ socket }) => socket.emit('error', new Error('Broken pipe'))],
    ['a close', ({ socket }) => socket.emit('close')],
    ['end', ({ connection }) => connection.end('response')],
    ['destroy', ({ connection }) => connection.destroy()],
  ])('drops writes after %s', (_cause, closeConnection) => {
    const { socket, connection } = createConnection();
    closeConnection({ socket, connection });

    connection.write('late');
    connection.end('late');

    expect(socket.write).not.toHaveBeenCalled();
    expect(socket.end).not.toHaveBeenCalledWith('late');
  });

  it('reports an error and the close that follows it as one close', async () => {
    const { socket, connection } = createConnection();
    const onClose = jest.fn();
    connection.onClose(onClose);

    socket.emit('error', new Error('Broken pipe'));
    socket.emit('close');
    await Promise.resolve();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('addListenErrorCode', () => {
  it.each([
    ['bind failed: EADDRINUSE (Address already in use)', 'EADDRINUSE'],
    ['bind failed: EACCES (Permission denied)', undefined],
  ])('maps "%s" to the code %s', (message, expectedCode) => {
    expect(addListenErrorCode(new Error(message)).code).toBe(expectedCode);
  });
});
