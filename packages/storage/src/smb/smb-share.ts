import { StorageError } from '../errors.ts';
import { fillFile } from '../files.ts';
import { Connection } from '../net/connection.ts';
import type { Network } from '../net/network.ts';
import { addEntries, type RemoteEntry, type RemoteSource } from '../remote.ts';
import { Channel } from './channel.ts';
import type { Account } from './ntlm.ts';
import { Session } from './session.ts';

export interface SmbAddress {
  host: string;
  port: number;
  share: string;
  /** The folder inside the share where browsing starts. */
  folder: string[];
}

/** A read-only share. Each call has a connection of its own, so there is none to keep alive or repair. */
export function smbShare(network: Network, address: SmbAddress, account: Account): RemoteSource {
  const segments = (path: string): string[] => [...address.folder, ...path.split('/').filter(Boolean)];

  async function visit<T>(signal: AbortSignal | undefined, job: (session: Session) => Promise<T>): Promise<T> {
    const connection = await Connection.open(network, address.host, address.port);
    const cancel = (): void => connection.close(new StorageError('cancelled'));
    signal?.addEventListener('abort', cancel);
    if (signal?.aborted) cancel();
    try {
      const session = new Session(new Channel(connection, network), network);
      await session.negotiate();
      await session.signIn(account);
      await session.enterShare(address.host, address.share);
      return await job(session);
    } finally {
      signal?.removeEventListener('abort', cancel);
      connection.close();
    }
  }

  return {
    listFiles: (path, signal) =>
      visit(signal, async (session) => {
        const folder = await session.open(segments(path), 'folder');
        const entries: RemoteEntry[] = [];
        for (let batch = await session.nextEntries(folder); batch; batch = await session.nextEntries(folder)) {
          addEntries(
            entries,
            batch.map(({ name, isFolder, size }) => ({
              name,
              path: `${path}/${name}`,
              kind: isFolder ? 'folder' : 'file',
              size: isFolder ? null : size,
            })),
          );
        }
        return entries.filter(({ name }) => name !== '.' && name !== '..');
      }),

    download: (path, to, transfer = {}) =>
      visit(transfer.signal, async (session) => {
        const file = await session.open(segments(path), 'file');
        let offset = 0;
        const next = async (): Promise<Uint8Array | null> => {
          if (offset >= file.size) return null;
          const piece = await session.read(file, offset);
          offset += piece.length;
          return piece;
        };
        await fillFile(to, next, file.size, transfer);
      }),
  };
}
