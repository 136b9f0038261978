import { extensionOf } from '@reader/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { contentNames } from './content-names';
import { files } from './files';
import type { IncomingFile } from './incoming-file';

/** iOS hands over a copy of its own making, in a folder named Inbox. Android hands over the original. */
const isOurCopy = (uri: string): boolean => uri.startsWith('file:') && /[/-]Inbox\/[^/]+$/.test(uri);

const incoming = (uri: string, name: string, size: number | null): IncomingFile => ({
  name,
  size,
  copyTo: (path, { onProgress }) => files.copyIn(uri, path, onProgress),
  release() {
    if (isOurCopy(uri)) new File(uri).delete();
  },
});

/** Empty when the reader cancels. */
export async function pickFiles(type: string, multiple: boolean): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name, size }) => incoming(uri, name, size ?? null));
}

/** A file that another app asked this one to open. That app need not answer when it is asked for the name. */
export async function openedFile(uri: string, fallbackName: string): Promise<IncomingFile> {
  const given = uri.startsWith('content:') ? await contentNames?.displayName(uri).catch(() => null) : null;
  const name = given?.replace(/^.*\//, '') || Paths.basename(uri).replace(/^.*[/:]/, '');
  const isNamed = uri.startsWith('file:') || ['.pdf', '.djvu', '.djv'].includes(extensionOf(name));
  return isNamed ? incoming(uri, name, null) : { ...incoming(uri, given ? name : fallbackName, null), unnamed: true };
}

export interface DropEvents {
  onHover(hovering: boolean): void;
  onDrop(dropped: IncomingFile[]): void;
}

/** Nothing can be dropped on a phone. Returns the function that stops watching. */
export const watchDrops: (events: DropEvents) => () => void = () => () => {};
