import { z } from 'zod';
import { StorageError, type StorageFailure } from '../errors.ts';
import { failureOfStatus, type HttpReply, type HttpRequest, parseJson, withQuery } from '../http/http.ts';
import { addEntries, type Drive, MAX_FOLDER_PAGES, type RemoteEntry, TOP_FOLDER } from '../remote.ts';
import { apiClient, APP_FOLDER, type DriveAccess } from './api-client.ts';

export const GOOGLE_DRIVE_ORIGIN = 'https://www.googleapis.com';

const FOLDER_TYPE = 'application/vnd.google-apps.folder';
/** Docs, Sheets and shortcuts, which have no bytes to download. */
const GOOGLE_TYPES = 'application/vnd.google-apps.';
const PAGE_SIZE = 1000;

/** Sizes are 64-bit, so the API writes them as strings. */
const size = z.string().regex(/^\d+$/).transform(Number);
const pageSchema = z.object({
  nextPageToken: z.string().optional(),
  files: z.array(z.object({ id: z.string(), name: z.string(), mimeType: z.string(), size: size.optional() })),
});
const createdSchema = z.object({ id: z.string() });
const uploadedSchema = z.object({ id: z.string(), size, md5Checksum: z.string() });

/** A 403 has many causes, which only the `reason` in its body tells apart. */
function failureOf(reply: HttpReply): StorageFailure {
  if (reply.text.includes('"storageQuotaExceeded"')) return 'remote-full';
  return /"(userR|r)ateLimitExceeded"/.test(reply.text) ? 'busy' : failureOfStatus(reply);
}

const quoted = (text: string): string => `'${text.replace(/['\\]/g, '\\$&')}'`;

const withJson = (method: string, url: string, body: object): HttpRequest => ({
  method,
  url,
  headers: { 'Content-Type': 'application/json; charset=UTF-8' },
  body: JSON.stringify(body),
});

/** Drive API v3. Paths are file ids. */
export function googleDrive(access: DriveAccess): Drive {
  const api = apiClient(access, 'Bearer', failureOf);
  const filesUrl = `${access.origin}/drive/v3/files`;
  const urlOf = (id: string): string => `${filesUrl}/${encodeURIComponent(id)}`;

  async function search(condition: string, signal?: AbortSignal): Promise<RemoteEntry[]> {
    const entries: RemoteEntry[] = [];
    const query = {
      q: `${condition} and trashed = false`,
      fields: 'nextPageToken,files(id,name,mimeType,size)',
      pageSize: PAGE_SIZE,
    };
    let pageToken: string | undefined;
    // A page may be short, or empty, before the end. Only the lack of a token ends the list.
    for (let pages = 0; pages < MAX_FOLDER_PAGES; pages++) {
      const page = await api.get(
        withQuery(filesUrl, { ...query, ...(pageToken && { pageToken }) }),
        pageSchema,
        signal,
      );
      addEntries(
        entries,
        page.files
          .filter(({ mimeType }) => mimeType === FOLDER_TYPE || !mimeType.startsWith(GOOGLE_TYPES))
          .map(({ id, name, mimeType, size = null }) => ({
            name,
            path: id,
            kind: mimeType === FOLDER_TYPE ? 'folder' : 'file',
            size,
          })),
      );
      pageToken = page.nextPageToken;
      if (!pageToken) return entries;
    }
    throw new StorageError('too-many-files');
  }

  async function appFolder(signal?: AbortSignal): Promise<string> {
    // The app may write only to a folder of its own making, so it marks that one.
    const [found] = await search(`appProperties has { key='role' and value='books' }`, signal);
    if (found) return found.path;
    const folder = { name: APP_FOLDER, mimeType: FOLDER_TYPE, appProperties: { role: 'books' } };
    return parseJson(await api.send(withJson('POST', filesUrl, folder), signal), createdSchema).id;
  }

  return {
    listFiles: (folder, signal) => search(`${quoted(folder === TOP_FOLDER ? 'root' : folder)} in parents`, signal),

    download: (id, to, transfer = {}) => api.download(withQuery(urlOf(id), { alt: 'media' }), to, transfer),

    async upload(from, name, transfer = {}) {
      const query = { uploadType: 'resumable', fields: 'id,size,md5Checksum' };
      const start = withJson('POST', withQuery(`${access.origin}/upload/drive/v3/files`, query), {
        name,
        parents: [await appFolder(transfer.signal)],
      });
      const session = (await api.send(start, transfer.signal)).headers['location'];
      if (!session) throw new StorageError('bad-reply', 'The drive gave no address to upload to');
      const stored = parseJson(await api.upload('PUT', session, from, transfer), uploadedSchema);
      return { path: stored.id, size: stored.size, checksum: { algorithm: 'md5', value: stored.md5Checksum } };
    },

    remove: (id) => api.removeWith(withJson('PATCH', urlOf(id), { trashed: true })),
  };
}
