import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Starts a TCP proxy to `targetUrl` that counts bytes in both directions, headers included. */
export async function startCountingProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const traffic = { byteCount: 0, paths: [] as string[] };
  const sockets: Socket[] = [];
  const server = createServer((client) => {
    const target = connect(Number(port), hostname);
    sockets.push(client, target);
    for (const socket of [client, target]) socket.on('data', (chunk) => (traffic.byteCount += chunk.length));
    client.on('data', (chunk) => traffic.paths.push(...(chunk.toString().match(/(?<=^POST )\S+/) ?? [])));
    pipeline(client, target, client, () => client.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, traffic };
}
