export interface NetworkStatus {
  /** True on any network, including Wi-Fi without internet access. */
  isConnected(): Promise<boolean>;
}

export interface TcpConnection {
  onData(listener: (bytes: Uint8Array) => void): void;
  /** Calls `listener` once, after a close by either side or an error. */
  onClose(listener: () => void): void;
  write(text: string): void;
  /** Sends `text`, then closes the connection. */
  end(text: string): void;
  destroy(): void;
}

export interface TcpListener {
  close(): Promise<void>;
}

export interface TcpServer {
  /** Rejects with an error whose `code` is `EADDRINUSE` if `port` is taken. */
  listen(
    port: number,
    onConnection: (connection: TcpConnection) => void,
  ): Promise<TcpListener>;
}
