import { once } from 'node:events';
import { createServer } from 'node:net';

/** Fixed, so that the accounts and feeds added in one run still work in the next. */
export const PORTS = { backend: 3000, sites: 4100, services: 4200, smtp: 2525, metro: 8081 };

export async function assertPortsFree(): Promise<void> {
  for (const [name, port] of Object.entries(PORTS)) {
    const server = createServer().listen(port);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Is another "npm run dev" running?`);
    });
    await once(server.close(), 'close');
  }
}
