import { type Bookmark, type ByteSource, type DecodedSheet, openDjvu, type Target } from '@reader/djvu';
import { isSpreadShaped, type SheetText, sheetTextOf, WHOLE } from '@reader/pages';
import pLimit from 'p-limit';
import type { LinkTarget, OutlineEntry } from '../../protocol/index.ts';
import { type BookDocument, wholeSheet } from './document.ts';
import { findHeading } from './heading-place.ts';
import { fileMetadata } from './metadata.ts';
import { createRecent } from './recent.ts';

const DECODED_BYTES = 12 * 2 ** 20;
const NOTE_YELLOW = '#ffd100';

const targetOf = (target: Target): LinkTarget =>
  'url' in target ? target : { place: { sheet: target.sheet, x: 0, y: 0 } };

const entriesOf = (bookmarks: Bookmark[], depth: number): OutlineEntry[] =>
  bookmarks.flatMap(({ title, target, children }) => {
    const link = target && targetOf(target);
    return [{ title, depth, place: link && 'place' in link ? link.place : null }, ...entriesOf(children, depth + 1)];
  });

export async function openDjvuDocument(source: ByteSource): Promise<BookDocument> {
  const djvu = await openDjvu(source);
  const bitonal = new Set<number>();
  const decoded = createRecent<DecodedSheet>({
    maxBytes: DECODED_BYTES,
    bytesOf: ({ bytes }) => bytes,
  });

  const draw: BookDocument['draw'] = ({ sheet, size, region }, signal, into) =>
    decoded.use(
      sheet,
      () => djvu.decode(sheet),
      (layers) => {
        signal.throwIfAborted();
        if (layers.kind === 'bitonal') bitonal.add(sheet);
        return layers.draw({ size, region }, into);
      },
    );

  let sizes: Awaited<ReturnType<BookDocument['sizes']>> | undefined;
  const readSizes = async (signal?: AbortSignal): ReturnType<BookDocument['sizes']> =>
    (sizes ??= await djvu.sheetSizes(signal));

  /** A bookmark names only a sheet. On a spread, its title says which half is meant. */
  async function onItsHalf(entry: OutlineEntry): Promise<OutlineEntry> {
    const { title, place } = entry;
    const size = place && (await readSizes())[place.sheet];
    if (!size || !isSpreadShaped(size)) return entry;
    return { ...entry, place: { ...place, ...findHeading(title, await djvu.words(place.sheet)) } };
  }

  return {
    sheetCount: djvu.sheetCount,
    sizes: readSizes,
    labels: async () => djvu.labels,
    outline: async () => pLimit(1).map(entriesOf(await djvu.outline(), 0), onItsHalf),
    async metadata() {
      const { fields, xmp } = await djvu.metadata();
      return fileMetadata(fields, xmp);
    },
    links: async (sheet) => [
      ...(await djvu.comments(sheet)).map(({ rect, text, colour }) => ({
        rect,
        target: { comments: text ? [{ author: '', text }] : [] },
        tint: colour ?? NOTE_YELLOW,
      })),
      ...(await djvu.links(sheet)).map(({ rect, target }) => ({ rect, target: targetOf(target) })),
    ],
    words: (sheet) => djvu.words(sheet),
    async texts(sheets, signal) {
      const texts: SheetText[] = [];
      for await (const { phrases, size } of djvu.texts(sheets, signal)) texts.push(sheetTextOf(phrases, size));
      return texts;
    },
    draw,
    overview: async (sheet, size, signal) => ({
      picture: await draw(wholeSheet(sheet, size), signal),
      images: [WHOLE],
    }),
    isScan: async () => true,
    isClean: (sheet) => bitonal.has(sheet),
    close: decoded.clear,
  };
}
