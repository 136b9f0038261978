import { encode } from 'js-base64';
import { StorageError, type StorageFailure } from '../errors.ts';
import type { LocalFile, Transfer } from '../files.ts';
import { expectSuccess, failureOfStatus, type Http, type HttpReply } from '../http/http.ts';
import { addEntries, freeName, type RemoteEntry, type RemoteSource, TOP_FOLDER } from '../remote.ts';
import type { Account } from '../smb/ntlm.ts';
import { parseMembers, PROPFIND_BODY } from './multistatus.ts';

export interface WebDavShare extends RemoteSource {
  /** Puts a copy in the top folder, under a free name, which it returns. */
  upload(from: LocalFile, name: string, transfer?: Transfer): Promise<string>;
}

function failureOf(reply: HttpReply): StorageFailure {
  // A web server with no WebDAV at this address.
  if (reply.status === 405 || reply.status === 501) return 'unsupported';
  if (reply.status !== 401) return failureOfStatus(reply);
  return /\bbasic\b/i.test(reply.headers['www-authenticate'] ?? 'basic') ? 'wrong-password' : 'unsupported';
}

const basic = ({ username, password }: Account): string => `Basic ${encode(`${username}:${password}`)}`;

export function webDavShare(http: Http, origin: string, top: string[], account: Account): WebDavShare {
  const headers: Record<string, string> = account.username === '' ? {} : { Authorization: basic(account) };
  const urlOf = (path: string): string =>
    [origin, ...[...top, ...path.split('/').filter(Boolean)].map(encodeURIComponent)].join('/');

  const listFiles: WebDavShare['listFiles'] = async (folder, signal) => {
    const request = {
      method: 'PROPFIND',
      url: `${urlOf(folder)}/`,
      headers: { ...headers, Depth: '1', 'Content-Type': 'application/xml; charset=utf-8' },
      body: PROPFIND_BODY,
    };
    const members = parseMembers(expectSuccess(await http.send(request, signal), failureOf).text);
    const entries: RemoteEntry[] = [];
    addEntries(
      entries,
      members.map((member) => ({ ...member, path: `${folder}/${member.name}` })),
    );
    return entries;
  };

  return {
    listFiles,

    async download(path, to, transfer = {}) {
      expectSuccess(await http.download({ url: urlOf(path), headers }, to, transfer), failureOf);
    },

    // Some servers keep what they got of a broken upload, so the book gets its name only once it is whole.
    async upload(from, wantedName, transfer = {}) {
      const draft = `upload-${Date.now()}-${Math.random().toString(36).slice(2)}.tmp`;
      const url = urlOf(draft);
      // Also tries the password before a large file is sent.
      const name = freeName(wantedName, await listFiles(TOP_FOLDER, transfer.signal));
      try {
        const reply = await http.upload({ method: 'PUT', url, headers }, from, transfer);
        // To a PUT, 405 means that the share is read-only.
        expectSuccess(reply, ({ status }) => (status === 405 ? 'denied' : failureOf(reply)));
        const copy = (await listFiles(TOP_FOLDER, transfer.signal)).find((entry) => entry.name === draft);
        if (copy?.size !== (await from.size())) throw new StorageError('mismatch');
        const rename = { method: 'MOVE', url, headers: { ...headers, Destination: urlOf(name), Overwrite: 'F' } };
        expectSuccess(await http.send(rename), failureOf);
        return name;
      } catch (error) {
        await http.send({ method: 'DELETE', url, headers }).catch(() => undefined);
        throw error;
      }
    },
  };
}
