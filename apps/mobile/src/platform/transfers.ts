import { messageOf } from '@reader/core';
import { fetchSend, type Http, type HttpReply, StorageError, transferError } from '@reader/storage';
import { DownloadTask, File, UploadTask } from 'expo-file-system';
import { files } from './files';

/** A background session on iOS would wait days for a server that is not there. */
const sessionType = 'foreground';

const nativeFile = async (path: string): Promise<File> => new File(await files.uri(path));

const bareReply = (status: number): HttpReply => ({ status, headers: {}, text: '' });

/** On Android, a download that is cancelled between two reads never settles. */
const orCancelled = <T>(work: Promise<T>, signal?: AbortSignal): Promise<T> =>
  new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new StorageError('cancelled')), { once: true });
    work.then(resolve, reject);
  });

/** A file's bytes go between the network and the disk natively, and never enter JavaScript. */
export const http: Http = {
  send: fetchSend,

  async download({ url, headers }, to, { signal, onProgress }) {
    let started = false;
    const task = new DownloadTask(url, await nativeFile(to.location), {
      headers,
      sessionType,
      signal,
      onProgress({ bytesWritten, totalBytes }) {
        started = true;
        onProgress?.(bytesWritten, totalBytes > 0 ? totalBytes : null);
      },
    });
    try {
      await orCancelled(task.downloadAsync(), signal);
      return bareReply(200);
    } catch (error) {
      await to.remove();
      // Both platforms give a refusal's status only in the error's text.
      const [, status] = /\bHTTP (\d{3})\b/.exec(messageOf(error)) ?? [];
      if (status) return bareReply(Number(status));
      throw transferError(error, started ? 'dropped' : 'unreachable', signal);
    }
  },

  async upload({ method, url, headers }, from, { signal, onProgress }) {
    const task = new UploadTask(await nativeFile(from.location), url, {
      httpMethod: method,
      headers,
      sessionType,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent, totalBytes),
    });
    try {
      const { status, body } = await orCancelled(task.uploadAsync(), signal);
      return { ...bareReply(status), text: body };
    } catch (error) {
      throw transferError(error, 'dropped', signal);
    }
  },
};
