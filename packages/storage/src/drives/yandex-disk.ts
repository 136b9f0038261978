import { z } from 'zod';
import { StorageError } from '../errors.ts';
import { expectSuccess, parseJson, withQuery } from '../http/http.ts';
import { addEntries, type Drive, freeName, type Receipt, type RemoteEntry, TOP_FOLDER } from '../remote.ts';
import { apiClient, APP_FOLDER, type DriveAccess } from './api-client.ts';

export const YANDEX_DISK_ORIGIN = 'https://cloud-api.yandex.net';

const ROOT = 'disk:/';
const PAGE_SIZE = 500;
const CONFLICT = 409;
/** With doubling waits this is about a minute. */
const MAX_RECEIPT_TRIES = 7;

const linkSchema = z.object({ href: z.string() });
const itemSchema = z.object({
  name: z.string(),
  path: z.string(),
  type: z.enum(['dir', 'file']),
  size: z.number().optional(),
});
const folderSchema = z.object({ _embedded: z.object({ items: z.array(itemSchema), total: z.number() }) });
const storedSchema = z.object({ size: z.number(), md5: z.string() });
const LISTED_FIELDS = ['total', ...Object.keys(itemSchema.shape).map((field) => `items.${field}`)];

/** The Disk REST API. Paths are its own, such as `disk:/Books/a.pdf`. */
export function yandexDisk(access: DriveAccess): Drive {
  const api = apiClient(access, 'OAuth');
  const resources = `${access.origin}/v1/disk/resources`;

  const listFiles: Drive['listFiles'] = async (folder, signal) => {
    const entries: RemoteEntry[] = [];
    const query = {
      path: folder === TOP_FOLDER ? ROOT : folder,
      fields: LISTED_FIELDS.map((field) => `_embedded.${field}`).join(','),
      limit: PAGE_SIZE,
    };
    for (;;) {
      const url = withQuery(resources, { ...query, offset: entries.length });
      const { items, total } = (await api.get(url, folderSchema, signal))._embedded;
      addEntries(
        entries,
        items.map(({ name, path, type, size = null }) => ({
          name,
          path,
          kind: type === 'dir' ? 'folder' : 'file',
          size,
        })),
      );
      if (items.length === 0 || entries.length >= total) return entries;
    }
  };

  /** After a 202 the file is still on its way from the uploader to the Disk. */
  async function receiptFor(path: string, signal?: AbortSignal): Promise<Receipt> {
    const request = { method: 'GET', url: withQuery(resources, { path, fields: 'size,md5' }) };
    for (let tries = 1; ; tries++) {
      const reply = await api.attempt(request, signal);
      if (reply.status !== 404) {
        const { size, md5 } = parseJson(expectSuccess(reply), storedSchema);
        return { path, size, checksum: { algorithm: 'md5', value: md5 } };
      }
      if (tries === MAX_RECEIPT_TRIES) throw new StorageError('busy', 'The upload has not reached the Disk');
      await api.backOff(tries, signal);
    }
  }

  return {
    listFiles,

    async download(path, to, transfer = {}) {
      const { href } = await api.get(withQuery(`${resources}/download`, { path }), linkSchema, transfer.signal);
      await api.download(href, to, transfer);
    },

    async upload(from, name, transfer = {}) {
      const { signal } = transfer;
      const folder = ROOT + APP_FOLDER;
      const made = await api.attempt({ method: 'PUT', url: withQuery(resources, { path: folder }) }, signal);
      if (made.status !== CONFLICT) expectSuccess(made);
      const path = `${folder}/${freeName(name, await listFiles(folder, signal))}`;
      const link = withQuery(`${resources}/upload`, { path, overwrite: 'false' });
      const { href } = await api.get(link, linkSchema, signal);
      // The uploader's address is its own proof, and takes no token.
      expectSuccess(await access.http.upload({ method: 'PUT', url: href }, from, transfer));
      return receiptFor(path, signal);
    },

    // By default a deleted file goes to the Disk's trash.
    remove: (path) => api.removeWith({ method: 'DELETE', url: withQuery(resources, { path }) }),
  };
}
