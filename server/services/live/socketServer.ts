import type { Server } from 'node:http';
import type { Services } from '../services';

export async function startSocketServer(
  _httpServer: Server,
  _services: Services,
  _databaseUrl: string,
): Promise<{ close(): Promise<void> }> {
  return { close: async () => {} };
}
