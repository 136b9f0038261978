// Written from the Drive API v3 reference. It shows how we handle its answers, not that Google gives them.
import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import type { LocalFile } from '../src/index.ts';
import { type Answer, type Call, type StandIn, startStandIn } from './stand-in.ts';

interface Item {
  id: string;
  name: string;
  mimeType: string;
  parents: string[];
  appProperties?: Record<string, string>;
  trashed?: boolean;
  file?: LocalFile;
}

/** The reference lets a page be shorter than was asked for. */
const PAGE_SIZE = 3;

const refuse = (code: number, reason: string): Answer => ({
  status: code,
  json: { error: { code, message: reason, errors: [{ domain: 'global', reason, message: reason }] } },
});

const newItem = (fields: Partial<Item>): Item => ({
  id: randomUUID(),
  name: 'Untitled',
  mimeType: 'application/octet-stream',
  parents: ['root'],
  ...fields,
});

/** Size and checksum come only when `fields` asks for them. */
async function describe({ id, name, mimeType, file }: Item, fields: string | null): Promise<object> {
  const size = file && fields?.includes('size') ? String(await file.size()) : undefined;
  const md5Checksum = file && fields?.includes('md5Checksum') ? await file.hash('md5') : undefined;
  return { id, name, mimeType, size, md5Checksum };
}

function meets(item: Item, condition: string): boolean {
  const [, parent] = /^'(.+)' in parents$/.exec(condition) ?? [];
  if (parent) return item.parents.includes(parent);
  const [, key, value] = /^appProperties has \{ key='(\w+)' and value='(\w+)' \}$/.exec(condition) ?? [];
  return key !== undefined && item.appProperties?.[key] === value;
}

export function startGoogleStandIn(): Promise<StandIn> {
  const items = [newItem({ name: 'Lecture notes.pdf', mimeType: 'application/vnd.google-apps.document' })];
  const sessions = new Map<string, { item: Item; fields: string | null }>();

  async function list(query: URLSearchParams): Promise<Answer> {
    const [condition, withoutTrash] = query.get('q')!.split(/( and trashed = false)$/);
    const found = items.filter((item) => meets(item, condition!) && !(withoutTrash && item.trashed));
    const start = Number(query.get('pageToken'));
    const files = await Promise.all(found.slice(start, start + PAGE_SIZE).map((i) => describe(i, query.get('fields'))));
    const more = start + PAGE_SIZE < found.length && query.get('fields')?.includes('nextPageToken');
    return { status: 200, json: { files, nextPageToken: more ? String(start + PAGE_SIZE) : undefined } };
  }

  async function answer({ method, url, request, moods, saveBody }: Call): Promise<Answer> {
    const { pathname, searchParams: query } = url;
    if (request.headers.authorization !== `Bearer ${moods.token}`) return refuse(401, 'authError');
    const session = sessions.get(query.get('upload_id') ?? '');
    if (method === 'PUT' && session) {
      const file = await saveBody();
      if (moods.full) return refuse(403, 'storageQuotaExceeded');
      items.push({ ...session.item, file });
      return { status: 200, json: await describe(items.at(-1)!, session.fields) };
    }
    if (moods.busyCalls-- > 0) return refuse(403, 'userRateLimitExceeded');
    if (method === 'POST') {
      const item = newItem((await json(request)) as Partial<Item>);
      if (pathname === '/upload/drive/v3/files' && query.get('uploadType') === 'resumable') {
        sessions.set(item.id, { item, fields: query.get('fields') });
        return { status: 200, headers: { Location: `${url}&upload_id=${item.id}` } };
      }
      items.push(item);
      return { status: 200, json: await describe(item, null) };
    }
    if (pathname === '/drive/v3/files') return list(query);
    const item = items.find(({ id }) => pathname === `/drive/v3/files/${id}`);
    if (!item) return refuse(404, 'notFound');
    if (method === 'PATCH') Object.assign(item, await json(request));
    return query.get('alt') === 'media'
      ? { status: 200, file: item.file }
      : { status: 200, json: await describe(item, null) };
  }

  return startStandIn(answer, (name, file) => items.push(newItem({ name, file })));
}
