import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

async function bindAndRelease(port: number): Promise<number> {
  const server = createServer();
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Resolves to `preferredPort`, or to a port chosen by the system if that one is in use. */
export function findFreePort(preferredPort: number): Promise<number> {
  return bindAndRelease(preferredPort).catch(() => bindAndRelease(0));
}
