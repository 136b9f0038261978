import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import * as expoFake from 'expo-file-system/mocks/FileSystem';
import { Platform } from 'react-native';

const piped = new Set<string>();

/** Puts a file where another app, or the app's own bundle, would have it. */
export function placeFile(uri: string, from: string, { throughPipe = false } = {}): string {
  const file = new expoFake.FileSystemFile(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(readFileSync(from)));
  if (throughPipe) piped.add(uri);
  return uri;
}

export const bytesAt = (uri: string): Uint8Array => new expoFake.FileSystemFile(uri).bytesSync();

export const existsAt = (uri: string): boolean => expoFake.info(uri).exists;

/** Expo's own fake, with two habits of the Android module that it leaves out. */
class FileSystemFile extends expoFake.FileSystemFile {
  override validatePath(): void {
    const isRefused = Platform.OS === 'android' && /^file:.*[[\]^|{} ]/.test(this.uri);
    if (isRefused) throw new Error(`Illegal character in path: ${this.uri}`);
  }

  override async copy(to: FileSystemFile, options: { overwrite?: boolean }): Promise<void> {
    return piped.has(this.uri) ? to.create(options) : super.copy(to, options);
  }
}

export const fileSystemModule = { ...expoFake, FileSystemFile };

export const legacyFileSystem = {
  async readAsStringAsync(uri: string, { position, length }: { position: number; length: number }): Promise<string> {
    return Buffer.from(bytesAt(uri).subarray(position, position + length)).toString('base64');
  },
  copyAsync: async ({ from, to }: { from: string; to: string }) => new FileSystemFile(to).write(bytesAt(from)),
};

export const blobUtil = {
  fs: {
    dirs: {},
    unlink: async () => {},
    hash: async (path: string, algorithm: string) =>
      createHash(algorithm)
        .update(bytesAt(`file://${encodeURI(path)}`))
        .digest('hex'),
  },
};

export const assetModule = {
  downloadAsync: async (uri: string) =>
    placeFile(`${expoFake.cacheDirectory}ExponentAsset-${uri.split('/').pop()}`, fileURLToPath(uri)),
};
