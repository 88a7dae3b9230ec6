import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

interface TcpProxy {
  url: string;
  /** Destroys every open connection, HTTP and WebSocket alike, and refuses new ones. */
  disconnect(): void;
  reconnect(): void;
  close(): Promise<void>;
}

/** Forwards the traffic between one client and the local server at `targetUrl`. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  function forwardTraffic(source: Socket, destination: Socket) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  function disconnect() {
    isConnected = false;
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((client) => {
    if (!isConnected) return void client.destroy();
    const upstream = connect(Number(target.port), target.hostname);
    forwardTraffic(client, upstream);
    forwardTraffic(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    async close() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
