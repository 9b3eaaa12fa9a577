import type { RunningServer, ServerOptions } from '@riffle/server';
import type { StandInConfig } from './standIns.ts';

const DEV_SECRET = 'riffle-development-secret-not-for-hosting';
const LOOPBACK_RANGES = ['127.0.0.0/8', '::1'];
const LOOPBACK_ADDRESS = /^(?:::1$|(?:::ffff:)?127\.)/;
/** A test suite or benchmark sends all its requests from one address. */
const RATE_LIMIT_FACTOR = 1000;

/** Starts the backend, wired to running stand-ins. Outside Vitest this loads `server/dist`. */
export async function startDevServer(
  standIns: StandInConfig,
  options: Partial<ServerOptions> & { databaseUrl: string },
): Promise<RunningServer> {
  // The server is an ES module, while tsx and Playwright load this file as CommonJS.
  const { startServer, RATE_LIMITS } = await import('@riffle/server');
  return startServer({
    secret: DEV_SECRET,
    port: 0,
    services: standIns.services,
    rateLimits: Object.fromEntries(
      Object.entries(RATE_LIMITS).map(([name, { limit }]) => [name, limit * RATE_LIMIT_FACTOR]),
    ),
    // A phone on the LAN may reach the stand-ins, but nothing else on this computer.
    outboundPolicy: (callerAddress) => {
      const hosts = LOOPBACK_ADDRESS.test(callerAddress)
        ? [...standIns.hosts, ...LOOPBACK_RANGES]
        : standIns.hosts;
      return { service: hosts, content: hosts };
    },
    ...options,
  });
}
