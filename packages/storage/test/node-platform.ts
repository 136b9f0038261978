import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, openAsBlob } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import { type AddressInfo, connect, createServer, type Server } from 'node:net';
import { fetchHttp, type LocalFile, type Network } from '../src/index.ts';

export const LOOPBACK = '127.0.0.1';

export const nodeFile = (path: string): LocalFile => ({
  location: path,
  size: async () => (await stat(path)).size,
  async read(offset, length) {
    const handle = await open(path);
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    await handle.close();
    return buffer.subarray(0, bytesRead);
  },
  async create() {
    const handle = await open(path, 'w');
    return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
  },
  async hash(algorithm) {
    const hash = createHash(algorithm);
    for await (const piece of createReadStream(path)) hash.update(piece);
    return hash.digest('hex');
  },
  remove: () => rm(path, { force: true }),
});

export const nodeHttp = fetchHttp((file) => openAsBlob(file.location));

export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK), 'listening');
  return (server.address() as AddressInfo).port;
}

export const nodeNetwork: Network = {
  connect: (host, port, connected) => connect({ host, port, noDelay: true }, connected),
  async listen(port, accept) {
    const server = createServer({ noDelay: true }, accept);
    return { host: LOOPBACK, port: await listenOnLoopback(server, port), close: () => void server.close() };
  },
  randomBytes: (length) => randomBytes(length),
  sha256: async (bytes) => createHash('sha256').update(bytes).digest(),
};
