import { chunksAtStart, contentOf, findChunk } from './container/chunks.ts';
import { allChunks, ComponentReader } from './container/components.ts';
import { type Component, type Directory, readDirectory } from './container/directory.ts';
import { mapRanges } from './container/ranges.ts';
import { unlessDamaged } from './errors.ts';
import { displayedSize, sheetInfo } from './image/info.ts';
import { decodeSheet } from './image/sheet.ts';
import { loadKernels } from './kernels.ts';
import { linksOf, metadataOf } from './text/annotations.ts';
import { findTextChunk, tailOf, TEXT_IDS } from './text/find-layer.ts';
import { readOutline } from './text/outline.ts';
import { type Resolve, resolverFor } from './text/targets.ts';
import { plainText, wordsOf } from './text/words.ts';
import type {
  Bookmark,
  ByteSource,
  DecodedSheet,
  DjvuDocument,
  Link,
  Metadata,
  SheetSize,
  SheetText,
  Word,
} from './types.ts';

/** A form's header and the chunk that gives its size, which ought to be the first. */
const SIZE_BYTES = 32;

class Document implements DjvuDocument {
  readonly sheetCount: number;
  readonly labels: readonly (string | undefined)[];
  readonly #source: ByteSource;
  readonly #directory: Directory;
  readonly #sheets: Component[];
  readonly #reader: ComponentReader;
  #resolver: Resolve | undefined;

  constructor(source: ByteSource, directory: Directory) {
    this.#source = source;
    this.#directory = directory;
    this.#sheets = directory.components.filter(({ role }) => role === 'sheet');
    this.#reader = new ComponentReader(source, directory.components);
    this.sheetCount = this.#sheets.length;
    this.labels = this.#sheets.map(({ id, title }) => (title === id || title === '' ? undefined : title));
  }

  #sheet(index: number): Component {
    const sheet = this.#sheets[index];
    if (!sheet) throw new RangeError(`There is no page ${index + 1}: the book has ${this.sheetCount}`);
    return sheet;
  }

  get #resolve(): Resolve {
    return (this.#resolver ??= resolverFor(this.#sheets));
  }

  async sheetSizes(signal?: AbortSignal): Promise<(SheetSize | null)[]> {
    const heads = this.#sheets.map(({ offset }) => ({ offset, length: SIZE_BYTES }));
    const sizeOf = (head: Uint8Array, index: number): Promise<SheetSize | null> =>
      unlessDamaged(async () => {
        const first = chunksAtStart(head);
        const chunks = findChunk(first, 'INFO') ? first : await this.#reader.chunksOf(this.#sheet(index));
        return displayedSize(sheetInfo(chunks));
      }, null);
    const sizes = [];
    for await (const size of mapRanges(this.#source, heads, sizeOf, signal)) sizes.push(size);
    return sizes;
  }

  async outline(): Promise<Bookmark[]> {
    const offset = this.#directory.outlineOffset;
    return offset === null ? [] : unlessDamaged(() => readOutline(this.#source, offset, this.#resolve), []);
  }

  metadata(): Promise<Metadata> {
    // A book without shared annotations may keep its metadata on the first sheet.
    const holder = this.#directory.components.find(({ role }) => role === 'annotations') ?? this.#sheet(0);
    return unlessDamaged(async () => metadataOf(allChunks(await this.#reader.formOf(holder))), metadataOf([]));
  }

  links(sheet: number): Promise<Link[]> {
    return unlessDamaged(async () => {
      const form = await this.#reader.formOf(this.#sheet(sheet));
      return linksOf(allChunks(form), displayedSize(sheetInfo(form.chunks)), (href) => this.#resolve(href, sheet));
    }, []);
  }

  words(sheet: number): Promise<Word[]> {
    return unlessDamaged(async () => {
      const chunks = await this.#reader.chunksOf(this.#sheet(sheet));
      const layer = findChunk(chunks, ...TEXT_IDS);
      return layer ? wordsOf(contentOf(layer), sheetInfo(chunks)) : [];
    }, []);
  }

  texts(sheets: readonly number[], signal?: AbortSignal): AsyncGenerator<SheetText> {
    const components = sheets.map((sheet) => this.#sheet(sheet));
    const textOf = async (tail: Uint8Array, index: number): Promise<SheetText> => ({
      sheet: sheets[index]!,
      text: await unlessDamaged(async () => {
        const layer = await findTextChunk(this.#source, components[index]!, tail);
        return layer ? plainText(contentOf(layer)) : '';
      }, ''),
    });
    return mapRanges(this.#source, components.map(tailOf), textOf, signal);
  }

  async decode(sheet: number, signal?: AbortSignal): Promise<DecodedSheet> {
    signal?.throwIfAborted();
    const form = await this.#reader.formOf(this.#sheet(sheet));
    signal?.throwIfAborted();
    return decodeSheet(form).catch((error: unknown) => Promise.reject(form.loss ?? error));
  }
}

/** Reads only the book's directory. */
export async function openDjvu(source: ByteSource): Promise<DjvuDocument> {
  await loadKernels();
  return new Document(source, await readDirectory(source));
}
