import { fromUtf8, joinBytes } from '../bytes.ts';
import { decodeSegment } from '../http/http.ts';
import type { Connection } from '../net/connection.ts';

const MAX_HEAD_BYTES = 16 * 1024;
const BODY_PIECE_BYTES = 1024 * 1024;
const REQUEST_LINE = /^([A-Z]{1,20}) (\/[^\s?]*)(?:\?\S*)? HTTP\/1\.[01]$/;
const HEADER_LINE = /^([\w!#$%&'*+.^`|~-]+):([^\0\r\n]*)$/;
const [CR, LF] = [0x0d, 0x0a];

/** Answered with its status and its message. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export interface Request {
  method: string;
  /** The path's parts, decoded. They are looked up or shown, and never made into a file's path. */
  segments: string[];
  /** Names are in lower case. */
  headers: Map<string, string>;
  bodyBytes: number;
  /** The next piece of the body, or null after the last. */
  nextPiece(): Promise<Uint8Array | null>;
}

async function readHead(connection: Connection): Promise<string> {
  const pieces: Uint8Array[] = [];
  let lineEndBytes = 0;
  for (let room = MAX_HEAD_BYTES; room > 0; room -= pieces.at(-1)!.length) {
    const piece = await connection.read(room);
    for (let index = 0; index < piece.length; index++) {
      const expected = lineEndBytes % 2 === 0 ? CR : LF;
      lineEndBytes = piece[index] === expected ? lineEndBytes + 1 : Number(piece[index] === CR);
      if (lineEndBytes < 4) continue;
      connection.unread(piece.subarray(index + 1));
      return fromUtf8(joinBytes([...pieces, piece.subarray(0, index + 1)])).slice(0, -4);
    }
    pieces.push(piece);
  }
  throw new Refusal(431, 'The request’s headers are too long.');
}

function parseHeaders(lines: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (const line of lines) {
    const [, name, value] = HEADER_LINE.exec(line) ?? [];
    if (name === undefined || value === undefined) throw new Refusal(400, 'A header is malformed.');
    const earlier = headers.get(name.toLowerCase());
    headers.set(name.toLowerCase(), earlier === undefined ? value.trim() : `${earlier}, ${value.trim()}`);
  }
  return headers;
}

/** Reads one HTTP/1.1 request up to its body. `beforeBody` runs when the body is first wanted. */
export async function readRequest(connection: Connection, beforeBody: () => Promise<void>): Promise<Request> {
  const [requestLine = '', ...headerLines] = (await readHead(connection)).split('\r\n');
  const [, method, path] = REQUEST_LINE.exec(requestLine) ?? [];
  if (method === undefined || path === undefined) throw new Refusal(400, 'This is not an HTTP request.');
  const segments = path.split('/').slice(1).map(decodeSegment);
  if (!segments.every((segment) => segment !== null)) throw new Refusal(400, 'The address is not UTF-8.');

  const headers = parseHeaders(headerLines);
  if (headers.has('transfer-encoding')) throw new Refusal(411, 'Send the file with a Content-Length.');
  const length = headers.get('content-length') ?? '0';
  if (!/^\d{1,15}$/.test(length)) throw new Refusal(400, 'The Content-Length is not a number.');

  let missing = Number(length);
  let clientWaits = headers.get('expect')?.toLowerCase() === '100-continue';
  async function nextPiece(): Promise<Uint8Array | null> {
    if (missing === 0) return null;
    if (clientWaits) await beforeBody();
    clientWaits = false;
    const piece = await connection.read(Math.min(missing, BODY_PIECE_BYTES));
    missing -= piece.length;
    return piece;
  }
  return { method, segments, headers, bodyBytes: Number(length), nextPiece };
}
