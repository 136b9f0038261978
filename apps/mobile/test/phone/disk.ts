import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import * as expoFake from 'expo-file-system/mocks/FileSystem';
import { Platform } from 'react-native';

const piped = new Set<string>();
const displayNames = new Map<string, string>();

/** Puts a file where another app, or the app's own bundle, would have it. */
export function placeFile(uri: string, from: string, { throughPipe = false, displayName = '' } = {}): string {
  const file = new expoFake.FileSystemFile(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(readFileSync(from)));
  if (throughPipe) piped.add(uri);
  if (displayName) displayNames.set(uri, displayName);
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

/** As the native task: Android's takes a `java.net.URI` and has no cookies, and neither gives a refusal's body. */
class FileSystemDownloadTask extends expoFake.FileSystemDownloadTask {
  override async start(url: string, to: FileSystemFile, { headers }: { headers?: Record<string, string> }) {
    const isRefused = Platform.OS === 'android' && /^\w+:\/\/[^/]*\/.*([[\]^|{} ]|%(?![\da-f]{2}))/i.test(url);
    if (isRefused) throw new Error(`Illegal character in path: ${url}`);
    const response = await fetch(url, { headers, credentials: Platform.OS === 'android' ? 'omit' : 'include' });
    if (!response.ok) throw new Error(`Unable to download a file: HTTP ${response.status}`);
    to.create({ overwrite: true });
    to.write(new Uint8Array(await response.arrayBuffer()));
    return to.uri;
  }
}

export const fileSystemModule = { ...expoFake, FileSystemFile, FileSystemDownloadTask };

export const contentNamesModule = { displayName: async (uri: string) => displayNames.get(uri) ?? null };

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
