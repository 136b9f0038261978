import { fetchHttp, type HashAlgorithm, hashByReading, type Http } from '@reader/storage';
import { snapshotOf } from './files.web';

export const http: Http = fetchHttp((file) => snapshotOf(file.location));

export async function hashFile(path: string, algorithm: HashAlgorithm): Promise<string> {
  const blob = await snapshotOf(path);
  const read = async (offset: number, length: number) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  return hashByReading(read, algorithm);
}
