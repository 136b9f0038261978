import { utf8 } from '../bytes.ts';
import { StorageError } from '../errors.ts';
import type { LocalFile } from '../files.ts';
import type { Connection } from '../net/connection.ts';

const FILE_PIECE_BYTES = 256 * 1024;

const COMMON_HEADERS = {
  Connection: 'close',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
  'Content-Security-Policy':
    "default-src 'none'; script-src 'self'; connect-src 'self'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
};

export interface Response {
  status: number;
  headers: Record<string, string>;
  body: string | { file: LocalFile; size: number };
}

const typed =
  (type: string) =>
  (status: number, body: string): Response => ({
    status,
    headers: { 'Content-Type': `${type}; charset=utf-8` },
    body,
  });
export const html = typed('text/html');
export const script = typed('text/javascript');
export const text = (status: number, message: string): Response => typed('text/plain')(status, `${message}\n`);

/** RFC 6266: the real name, escaped, and an ASCII one for clients that know no other. */
export function attachment(fileName: string): string {
  const escaped = [...utf8(fileName)].map((byte) => `%${byte.toString(16).padStart(2, '0')}`).join('');
  return `attachment; filename="${fileName.replace(/[^\w .()#-]/g, '_')}"; filename*=UTF-8''${escaped}`;
}

export const sendContinue = (connection: Connection): Promise<void> =>
  connection.write(utf8('HTTP/1.1 100 Continue\r\n\r\n'));

function sendHead(connection: Connection, { status, headers }: Response, length: number): Promise<void> {
  const fields = Object.entries({ ...COMMON_HEADERS, ...headers, 'Content-Length': length });
  const lines = [`HTTP/1.1 ${status} `, ...fields.map(([name, value]) => `${name}: ${value}`)];
  return connection.write(utf8(`${lines.join('\r\n')}\r\n\r\n`));
}

export async function sendResponse(connection: Connection, response: Response): Promise<void> {
  const { body } = response;
  if (typeof body === 'string') {
    const bytes = utf8(body);
    await sendHead(connection, response, bytes.length);
    if (bytes.length > 0) await connection.write(bytes);
    return;
  }
  await sendHead(connection, response, body.size);
  for (let offset = 0; offset < body.size;) {
    const piece = await body.file.read(offset, Math.min(FILE_PIECE_BYTES, body.size - offset));
    if (piece.length === 0) throw new StorageError('mismatch', 'The file shrank while it was being sent');
    await connection.write(piece);
    offset += piece.length;
  }
}
