import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { fromRoot } from '../../tools/paths.ts';

/** A server's folder and one of its two devices, as the first release stored them. */
export const SYNCED_V1 = fromRoot('e2e/fixtures/library-v1-synced');
export const SYNCED_V1_SECRET = 'NF6V-5778-VNQC-9QRH-4BP8-3K9A-F4SG';

export function unpackServerV1(dataDir: string): void {
  const input = brotliDecompressSync(readFileSync(`${SYNCED_V1}/server.tar.br`));
  execFileSync('tar', ['-xf', '-', '-C', dataDir], { input });
}
