import { getDocumentAsync } from 'expo-document-picker';
import { files } from './files';
import type { IncomingFile } from './incoming-file';
import type * as phone from './outside-files';

const incoming = (file: File): IncomingFile => ({
  name: file.name,
  size: file.size,
  copyTo: (path, { signal, onProgress }) =>
    files.copyIn(file, path, (bytes) => {
      signal.throwIfAborted();
      onProgress(bytes);
    }),
});

export const pickFiles: typeof phone.pickFiles = async (type, multiple) => {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  for (const { uri } of assets ?? []) URL.revokeObjectURL(uri);
  return (assets ?? []).flatMap(({ file }) => (file ? [incoming(file)] : []));
};

export const openedFile: typeof phone.openedFile = () => {
  throw new Error('No other app can hand a file to a browser tab');
};

export const watchDrops: typeof phone.watchDrops = ({ onHover, onDrop }) => {
  const stop = new AbortController();
  function on(name: 'dragover' | 'dragleave' | 'drop', react: (event: DragEvent, carried: File[]) => void): void {
    function listener(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser leaves the app to show the file.
      event.preventDefault();
      react(event, [...event.dataTransfer.files]);
    }
    window.addEventListener(name, listener, { signal: stop.signal });
  }
  on('dragover', () => onHover(true));
  on('dragleave', (event) => onHover(event.relatedTarget !== null));
  on('drop', (_, carried) => {
    onHover(false);
    onDrop(carried.map(incoming));
  });
  return () => stop.abort();
};
