import { ViewerFailure } from '../protocol/failure.ts';
import { PACK_PATH, type ReadRange } from './open-book.ts';

/** Baked into the page by the build. */
declare const PACK_INDEX: Record<string, [offset: number, length: number]>;
declare const PACK_HASH: string;

/** Changes with any of the workers' code. */
export const packHash = (): string => PACK_HASH;

/** One file of the viewer's pack: a worker's code, a font, a character map or an image decoder. */
export async function readPacked(read: ReadRange, name: string): Promise<Uint8Array> {
  if (!Object.hasOwn(PACK_INDEX, name)) throw new ViewerFailure('internal', `The pack has no ${name}`);
  return read(PACK_PATH, ...PACK_INDEX[name]!);
}
