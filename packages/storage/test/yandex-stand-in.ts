// Written from the Disk REST API reference. It shows how we handle its answers, not that Yandex gives them.
import type { LocalFile } from '../src/index.ts';
import { type Answer, type Call, type StandIn, startStandIn } from './stand-in.ts';

const ROOT = 'disk:/';
const PAGE_SIZE = 3;

const refuse = (status: number, error: string): Answer => ({ status, json: { error, description: error } });

export function startYandexStandIn(): Promise<StandIn> {
  /** A folder has no file. */
  const items = new Map<string, LocalFile | null>([[ROOT, null]]);
  /** Uploads that were answered with 202, and appear only after they have been asked for once. */
  const arriving = new Map<string, LocalFile>();

  const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
  const folderOf = (path: string): string => path.slice(0, Math.max(path.lastIndexOf('/'), ROOT.length));

  async function describe(path: string): Promise<object> {
    const file = items.get(path);
    const facts = file ? { type: 'file', size: await file.size(), md5: await file.hash('md5') } : { type: 'dir' };
    return { name: nameOf(path), path, ...facts };
  }

  async function resource(path: string, offset: number): Promise<Answer> {
    const members = [...items.keys()].filter((other) => other !== ROOT && folderOf(other) === path);
    const page = await Promise.all(members.slice(offset, offset + PAGE_SIZE).map(describe));
    const _embedded = items.get(path) ? undefined : { items: page, offset, limit: PAGE_SIZE, total: members.length };
    return { status: 200, json: { ...(await describe(path)), _embedded } };
  }

  async function answer({ method, url, request, moods, saveBody }: Call): Promise<Answer> {
    const path = url.searchParams.get('path') ?? '';
    const route = `${method} ${url.pathname.replace('/v1/disk', '')}`;
    const link = (to: string, verb: string): Answer => ({
      status: 200,
      json: { href: `${url.origin}${to}?path=${encodeURIComponent(path)}`, method: verb, templated: false },
    });
    if (route === 'PUT /uploader') {
      const file = await saveBody();
      if (!moods.full) arriving.set(path, file);
      return { status: moods.full ? 507 : 202 };
    }
    if (route === 'GET /storage') return { status: 200, file: items.get(path)! };
    if (request.headers.authorization !== `OAuth ${moods.token}`) return refuse(401, 'UnauthorizedError');
    if (moods.busyCalls-- > 0) return refuse(429, 'TooManyRequestsError');
    if (route === 'GET /resources/upload' || route === 'PUT /resources') {
      if (items.has(path)) return refuse(409, 'DiskPathPointsToExistentDirectoryError');
      if (!items.has(folderOf(path))) return refuse(409, 'DiskPathDoesntExistsError');
      if (method === 'GET') return link('/uploader', 'PUT');
      items.set(path, null);
      return { status: 201, json: {} };
    }
    if (!items.has(path)) {
      if (arriving.has(path)) items.set(path, arriving.get(path)!);
      arriving.delete(path);
      return refuse(404, 'DiskNotFoundError');
    }
    if (route === 'GET /resources/download') return link('/downloader', 'GET');
    if (route === 'GET /downloader') return { status: 302, headers: { Location: `/storage${url.search}` } };
    if (route === 'GET /resources') return resource(path, Number(url.searchParams.get('offset')));
    items.delete(path);
    return { status: 204 };
  }

  return startStandIn(answer, (name, file) => items.set(ROOT + name, file));
}
