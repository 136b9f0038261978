import { connect, createServer, type Socket } from 'node:net';
import type { LocalFile } from '../src/index.ts';
import { listenOnLoopback, LOOPBACK } from './node-platform.ts';

/** The file, on a disk that is full after `room` bytes. */
export const withRoomFor = (room: number, file: LocalFile): LocalFile => ({
  ...file,
  async create() {
    const writer = await file.create();
    let used = 0;
    return {
      ...writer,
      async write(bytes) {
        if ((used += bytes.length) > room) throw new Error('ENOSPC: no space left on device, write');
        await writer.write(bytes);
      },
    };
  },
});

/** Stands before a server on loopback, and cuts each connection once it has carried `limit` bytes either way. */
export async function startCuttingProxy(serverPort: number, limit: number): Promise<{ port: number; stop(): void }> {
  const proxy = createServer((client) => {
    const server = connect(serverPort, LOOPBACK);
    let carried = 0;
    const cut = (): void => [client, server].forEach((socket) => socket.destroy());
    const relay = (from: Socket, to: Socket): void => {
      from.on('data', ({ length }) => (carried += length) > limit && cut());
      from.on('error', cut).pipe(to);
    };
    relay(client, server);
    relay(server, client);
  });
  return { port: await listenOnLoopback(proxy), stop: () => void proxy.close() };
}

/** A loopback port that was free a moment ago. */
export async function freePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await new Promise((resolve) => server.close(resolve));
  return port;
}
