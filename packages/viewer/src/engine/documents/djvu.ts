import { type Bookmark, type ByteSource, type DecodedSheet, openDjvu, type Target } from '@reader/djvu';
import { joinWords, WHOLE } from '@reader/pages';
import type { LinkTarget, OutlineEntry } from '../../protocol/index.ts';
import { type BookDocument, wholeSheet } from './document.ts';
import { fileMetadata } from './metadata.ts';
import { createRecent } from './recent.ts';

const DECODED_BYTES = 24 * 2 ** 20;

const targetOf = (target: Target): LinkTarget =>
  'url' in target ? target : { place: { sheet: target.sheet, x: 0, y: 0 } };

const entriesOf = (bookmarks: Bookmark[], depth: number): OutlineEntry[] =>
  bookmarks.flatMap(({ title, target, children }) => {
    const link = target && targetOf(target);
    return [{ title, depth, place: link && 'place' in link ? link.place : null }, ...entriesOf(children, depth + 1)];
  });

/** Joining whole lines gives the text that joining their words would, without decoding any box. */
const searchText = (layer: string): string =>
  // DjVu ends lines, paragraphs, regions and columns with these.
  joinWords(layer.split(/\s*[\n\v\x1d\x1f][\s\x1d\x1f]*/).map((text) => ({ text, rect: WHOLE, endsLine: true }))).text;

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

  return {
    sheetCount: djvu.sheetCount,
    sizes: (signal) => djvu.sheetSizes(signal),
    labels: async () => djvu.labels,
    outline: async () => entriesOf(await djvu.outline(), 0),
    async metadata() {
      const { fields, xmp } = await djvu.metadata();
      return fileMetadata(fields, xmp);
    },
    links: async (sheet) => (await djvu.links(sheet)).map(({ rect, target }) => ({ rect, target: targetOf(target) })),
    words: (sheet) => djvu.words(sheet),
    async texts(sheets, signal) {
      const texts: string[] = [];
      for await (const { text } of djvu.texts(sheets, signal)) texts.push(searchText(text));
      return texts;
    },
    draw,
    overview: async (sheet, size, signal) => ({
      picture: await draw(wholeSheet(sheet, size), signal),
      images: [WHOLE],
    }),
    isClean: (sheet) => bitonal.has(sheet),
    close: decoded.clear,
  };
}
