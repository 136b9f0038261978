import { decodeSegment, type Http } from '../http/http.ts';
import type { Network } from '../net/network.ts';
import type { RemoteSource } from '../remote.ts';
import { smbShare } from '../smb/smb-share.ts';
import { type WebDavShare, webDavShare } from './webdav-share.ts';

/** Its password is kept apart, in secure storage. */
export interface NetworkShare {
  id: string;
  name: string;
  protocol: 'smb' | 'webdav';
  /** A name or an IP address, with an optional port. For WebDAV it starts with `http://` or `https://`. */
  host: string;
  /** Plain names joined by `/`. For SMB the first is the share's. */
  path: string;
  /** Null for a guest. */
  username: string | null;
}

export type SharePlace = Pick<NetworkShare, 'protocol' | 'host' | 'path'>;
export type AddressProblem = 'bad-address' | 'wrong-scheme' | 'no-share-name';

const SMB_PORT = 445;
const ADDRESS = /^(?:([a-z]+):\/\/|\/\/)?([\w.-]+|\[[\da-f:.]+\])(?::(\d{1,5}))?(\/.*)?$/i;

const segmentsOf = (path: string): string[] => path.split('/').filter(Boolean);

/** Reads an address as people write it: `nas/Books`, `\\nas\Books`, `smb://nas/Books` or `https://nas:5006/dav`. */
export function parseShareAddress(protocol: NetworkShare['protocol'], address: string): SharePlace | AddressProblem {
  const [, written, name, port, rest = ''] = ADDRESS.exec(address.trim().replace(/\\/g, '/')) ?? [];
  if (!name || Number(port) === 0 || Number(port) > 65_535) return 'bad-address';
  const schemes = protocol === 'smb' ? ['smb'] : ['https', 'http'];
  const scheme = written?.toLowerCase() ?? schemes[0]!;
  if (!schemes.includes(scheme)) return 'wrong-scheme';
  // Only a URL has escapes. Elsewhere a percent sign is part of a name.
  const segments = segmentsOf(rest).map((segment) => (written && decodeSegment(segment)) || segment);
  const place = { protocol, host: port ? `${name}:${port}` : name, path: segments.join('/') };
  if (protocol === 'webdav') return { ...place, host: `${scheme}://${place.host}` };
  return segments.length > 0 ? place : 'no-share-name';
}

/** The address that `parseShareAddress` reads back as the same place. */
export function shareAddress({ protocol, host, path }: SharePlace): string {
  const segments = segmentsOf(path);
  return [host, ...(protocol === 'smb' ? segments : segments.map((name) => name.replace(/%/g, '%25')))].join('/');
}

export const openWebDav = (http: Http, { host, path, username }: NetworkShare, password: string): WebDavShare =>
  webDavShare(http, host, segmentsOf(path), { username: username ?? '', password });

export function openSmb(network: Network, { host, path, username }: NetworkShare, password: string): RemoteSource {
  const [, , name = host, port = SMB_PORT] = ADDRESS.exec(host) ?? [];
  const [share = '', ...folder] = segmentsOf(path);
  const address = { host: name.replace(/^\[|\]$/g, ''), port: Number(port), share, folder };
  return smbShare(network, address, { username: username ?? '', password });
}
