import { describe, expect, it } from 'vitest';
import { parseMembers } from './multistatus.ts';
import { parseShareAddress, shareAddress, type SharePlace } from './network-share.ts';

describe('a share’s address', () => {
  it.each([
    ['smb', 'nas/Books', 'nas', 'Books'],
    ['smb', ' \\\\nas.local\\Books\\100%20 ', 'nas.local', 'Books/100%20'],
    ['smb', 'SMB://10.0.0.2:4450/My%20Books/', '10.0.0.2:4450', 'My Books'],
    ['webdav', 'nas', 'https://nas', ''],
    ['webdav', 'http://[fd00::1]:8080/dav/%D0%AF #1/50%', 'http://[fd00::1]:8080', 'dav/Я #1/50%'],
  ] as const)('reads %s %s, and reads back what it writes', (protocol, address, host, path) => {
    const place: SharePlace = { protocol, host, path };
    expect(parseShareAddress(protocol, address)).toEqual(place);
    expect(parseShareAddress(protocol, shareAddress(place))).toEqual(place);
  });

  it.each([
    ['smb', 'nas', 'no-share-name'],
    ['smb', 'https://nas/Books', 'wrong-scheme'],
    ['webdav', 'ftp://nas', 'wrong-scheme'],
    ['webdav', 'https://me:secret@nas/dav', 'bad-address'],
    ['webdav', 'nas:70000', 'bad-address'],
    ['webdav', '', 'bad-address'],
  ] as const)('refuses %s "%s"', (protocol, address, problem) => {
    expect(parseShareAddress(protocol, address)).toBe(problem);
  });
});

describe('a WebDAV listing', () => {
  it('takes full URLs, any prefix, character references and properties that are missing', () => {
    const response = (href: string, ...props: string[]) =>
      `<d:response><d:href>${href}</d:href>${props.map((p) => `<d:propstat><d:prop>${p}</d:prop></d:propstat>`).join('')}</d:response>`;
    const folder = '<lp1:resourcetype xmlns:lp1="DAV:"><d:collection/></lp1:resourcetype>';
    const xml = `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:">
      ${response('/inner/dav/Euler&#39;s%20A&amp;B.pdf', '<d:resourcetype/><d:getcontentlength>12</d:getcontentlength>')}
      ${response('https://nas/inner/dav/', folder)}
      ${response('https://nas/inner/dav/2024', folder, '<d:getcontentlength/>')}
      ${response('/inner/dav/unsized.djvu', '')}</d:multistatus>`;
    expect(parseMembers(xml)).toEqual([
      { name: "Euler's A&B.pdf", kind: 'file', size: 12 },
      { name: '2024', kind: 'folder', size: null },
      { name: 'unsized.djvu', kind: 'file', size: null },
    ]);
  });

  it('refuses a web page', () => {
    expect(() => parseMembers('<html><p>Sign in</html>')).toThrow(expect.objectContaining({ reason: 'bad-reply' }));
  });
});
