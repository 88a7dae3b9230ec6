import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Returns the `host:port` of a loopback server that closes no connection until the test ends. */
export async function startHalfOpenServer(handleConnection) {
  const sockets = [];
  const tcpServer = createServer({ allowHalfOpen: true }, (socket) => {
    sockets.push(socket.on('error', () => {}));
    handleConnection(socket);
  });
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    tcpServer.close();
    sockets.forEach((socket) => socket.destroy());
  });
  return `127.0.0.1:${tcpServer.address().port}`;
}
