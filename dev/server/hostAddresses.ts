import { networkInterfaces } from 'node:os';

export function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

/** Returns each `host:port` under which a server on `port` of this computer can be addressed. */
export function listLocalHosts(port: number | string): string[] {
  return ['localhost', '127.0.0.1', ...listLanAddresses()].map((hostname) => `${hostname}:${port}`);
}
