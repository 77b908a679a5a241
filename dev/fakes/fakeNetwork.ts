import { AxiosError, type AxiosAdapter } from 'axios';
import { Buffer } from 'buffer';
import type {
  NetworkStatus,
  TcpConnection,
  TcpServer,
} from '../../src/platform/network';
import type { Phone } from './phoneState';

export function createFakeNetworkStatus(phone: Phone): NetworkStatus {
  return { isConnected: async () => phone.getState().isConnected };
}

export const unreachableHttpAdapter: AxiosAdapter = async config => {
  throw new AxiosError('No route to host', 'EHOSTUNREACH', config);
};

/** The remote end of an in-memory connection. */
export interface FakeTcpClient {
  /** Everything that the app has written so far. */
  receivedText: string;
  isClosed: boolean;
  send(data: string | Uint8Array): void;
  close(): void;
}

export interface FakeTcpServer extends TcpServer {
  /** Throws if nothing listens on `port`. */
  connect(port: number): FakeTcpClient;
  isListening(port: number): boolean;
  /** The ports that other apps hold. */
  occupiedPorts: Set<number>;
  closeListeners(): void;
}

function createConnectionPair(): [FakeTcpClient, TcpConnection] {
  const dataListeners: ((bytes: Uint8Array) => void)[] = [];
  const closeListeners: (() => void)[] = [];
  const client: FakeTcpClient = {
    receivedText: '',
    isClosed: false,
    send(data) {
      if (!client.isClosed) {
        const bytes = typeof data === 'string' ? Buffer.from(data) : data;
        dataListeners.forEach(listener => listener(bytes));
      }
    },
    close() {
      client.isClosed = true;
      closeListeners.splice(0).forEach(listener => listener());
    },
  };
  const connection: TcpConnection = {
    onData: listener => dataListeners.push(listener),
    onClose: listener => closeListeners.push(listener),
    write(text) {
      if (!client.isClosed) {
        client.receivedText += text;
      }
    },
    end(text) {
      connection.write(text);
      client.close();
    },
    destroy: client.close,
  };
  return [client, connection];
}

export function createFakeTcpServer(): FakeTcpServer {
  const handlersByPort = new Map<number, (connection: TcpConnection) => void>();
  const occupiedPorts = new Set<number>();

  return {
    occupiedPorts,
    async listen(port, onConnection) {
      if (occupiedPorts.has(port) || handlersByPort.has(port)) {
        throw Object.assign(new Error(`Port ${port} is in use.`), {
          code: 'EADDRINUSE',
        });
      }
      handlersByPort.set(port, onConnection);
      return {
        close: async () => {
          handlersByPort.delete(port);
        },
      };
    },
    connect(port) {
      const onConnection = handlersByPort.get(port);
      if (!onConnection) {
        throw new Error(`Nothing listens on port ${port}.`);
      }
      const [client, connection] = createConnectionPair();
      onConnection(connection);
      return client;
    },
    isListening: port => handlersByPort.has(port),
    closeListeners: () => handlersByPort.clear(),
  };
}
