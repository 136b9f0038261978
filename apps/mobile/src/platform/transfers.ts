import { messageOf } from '@reader/core';
import { fetchDownload, fetchSend, type Http, type HttpReply, StorageError, transferError } from '@reader/storage';
import { DownloadTask, File, UploadTask } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from './files';

/** A background session on iOS would wait days for a server that is not there. */
const sessionType = 'foreground';

const nativeFile = async (path: string): Promise<File> => new File(await files.uri(path));

/** Browsers leave these as they are, but Android's `java.net.URI` throws. An IPv6 host keeps its brackets. */
const strictUrl = (url: string): string =>
  url.replace(/^(\w+:\/\/[^/?#]*)([^#]*).*/s, (_, origin: string, rest: string) =>
    origin.concat(rest.replace(/[\s"<>[\\\]^`{|}]|%(?![\da-f]{2})/gi, encodeURIComponent)),
  );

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
    const task = new DownloadTask(strictUrl(url), await nativeFile(to.location), {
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
    const task = new UploadTask(await nativeFile(from.location), strictUrl(url), {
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

/** With the in-app browser's cookies. On Android only `fetch` shares them, each with its own host across redirects. */
export const downloadFromSite: Http['download'] = Platform.OS === 'android' ? fetchDownload('include') : http.download;
