import { extensionOf, MAX_BOOK_BYTES } from '@reader/core';
import { fromUtf8, joinBytes } from '../bytes.ts';
import { failedWith } from '../errors.ts';
import { fillFile } from '../files.ts';
import type { Gate } from './gate.ts';
import { pinPage, shelfPage, UPLOAD_SCRIPT } from './pages.ts';
import { Refusal, type Request } from './request.ts';
import { attachment, html, type Response, script, text } from './response.ts';
import type { Shelf } from './shelf.ts';

const MAX_NAME_LENGTH = 255;
const MAX_FORM_BYTES = 256;
const BOOK_TYPES: Record<string, string> = { '.pdf': 'application/pdf', '.djvu': 'image/vnd.djvu' };
const PIN_REFUSALS = {
  wrong: { status: 401, message: 'Wrong PIN.' },
  locked: { status: 429, message: 'Too many wrong PINs. Turn the server off and on again on the phone.' },
};

async function signIn(request: Request, gate: Gate): Promise<Response> {
  if (request.bodyBytes > MAX_FORM_BYTES) throw new Refusal(413, 'The form is too long.');
  const pieces: Uint8Array[] = [];
  for (let piece = await request.nextPiece(); piece; piece = await request.nextPiece()) pieces.push(piece);
  const verdict = gate.tryPin(new URLSearchParams(fromUtf8(joinBytes(pieces))).get('pin') ?? '');
  if (verdict === 'right') return { status: 303, headers: { Location: '/', 'Set-Cookie': gate.setCookie }, body: '' };
  return html(PIN_REFUSALS[verdict].status, pinPage(PIN_REFUSALS[verdict].message));
}

/** A browser shows its cookie. A script sends the PIN with each request. */
function isAdmitted({ headers }: Request, gate: Gate): boolean {
  const pin = headers.get('x-pin');
  if (pin === undefined) return gate.admits(headers.get('cookie'));
  const verdict = gate.tryPin(pin);
  if (verdict !== 'right') throw new Refusal(PIN_REFUSALS[verdict].status, PIN_REFUSALS[verdict].message);
  return true;
}

function download(id: string, shelf: Shelf): Response {
  const book = shelf.books().find((candidate) => candidate.id === id);
  if (!book) throw new Refusal(404, 'There is no such book.');
  const headers = {
    'Content-Type': BOOK_TYPES[extensionOf(book.fileName)] ?? 'application/octet-stream',
    'Content-Disposition': attachment(book.fileName),
  };
  return { status: 200, headers, body: book };
}

async function upload(request: Request, path: string, shelf: Shelf): Promise<Response> {
  const name = path.replace(/^.*[/\\]/s, '').replace(/\p{Cc}/gu, '');
  if (name.length > MAX_NAME_LENGTH) throw new Refusal(400, 'The file’s name is too long.');
  if (request.bodyBytes > MAX_BOOK_BYTES) throw new Refusal(413, 'The file is larger than 2 GB.');
  let diskFull = false;
  const problem = await shelf.accept({
    name,
    size: request.bodyBytes,
    saveTo: (file, transfer = {}) =>
      fillFile(file, request.nextPiece, request.bodyBytes, transfer).catch((error: unknown) => {
        diskFull = failedWith(error, 'device-full');
        throw error;
      }),
  });
  return problem === null ? text(201, 'Added to the library.') : text(diskFull ? 507 : 422, problem);
}

export async function respond(request: Request, gate: Gate, shelf: Shelf): Promise<Response> {
  const [section, item, ...deeper] = request.segments;
  const route = `${request.method} /${section}${item === undefined ? '' : '/*'}`;
  if (route === 'POST /pin') return signIn(request, gate);
  const admitted = isAdmitted(request, gate);
  if (route === 'GET /') return html(200, admitted ? shelfPage(shelf.books()) : pinPage());
  if (!admitted) throw new Refusal(401, 'Enter the PIN first.');
  if (route === 'GET /upload.js') return script(200, UPLOAD_SCRIPT);
  if (item !== undefined && deeper.length === 0) {
    if (route === 'GET /books/*') return download(item, shelf);
    if (route === 'PUT /upload/*') return upload(request, item, shelf);
  }
  throw new Refusal(404, 'There is no such page.');
}
