import { chunksAtStart, contentOf, findChunk } from './container/chunks.ts';
import { allChunks, ComponentReader } from './container/components.ts';
import { type Component, type Directory, readDirectory } from './container/directory.ts';
import { mapRanges } from './container/ranges.ts';
import { unlessDamaged } from './errors.ts';
import { displayedSize, type SheetInfo, sheetInfo } from './image/info.ts';
import { decodeSheet } from './image/sheet.ts';
import { loadKernels } from './kernels.ts';
import { commentsOf, linksOf, metadataOf } from './text/annotations.ts';
import { findTextChunk, tailOf, TEXT_IDS } from './text/find-layer.ts';
import { readOutline } from './text/outline.ts';
import { type Resolve, resolverFor } from './text/targets.ts';
import { wordsOf } from './text/words.ts';
import type {
  Bookmark,
  ByteSource,
  Comment,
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

  async #infoOf(sheet: number, head: Uint8Array): Promise<SheetInfo> {
    const first = chunksAtStart(head.subarray(0, SIZE_BYTES));
    return sheetInfo(findChunk(first, 'INFO') ? first : await this.#reader.chunksOf(this.#sheet(sheet)));
  }

  async sheetSizes(signal?: AbortSignal): Promise<(SheetSize | null)[]> {
    const heads = this.#sheets.map(({ offset }) => ({ offset, length: SIZE_BYTES }));
    const sizeOf = (head: Uint8Array, index: number): Promise<SheetSize | null> =>
      unlessDamaged(async () => displayedSize(await this.#infoOf(index, head)), null);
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

  comments(sheet: number): Promise<Comment[]> {
    return unlessDamaged(async () => {
      const form = await this.#reader.formOf(this.#sheet(sheet));
      return commentsOf(allChunks(form), displayedSize(sheetInfo(form.chunks)));
    }, []);
  }

  words(sheet: number): Promise<Word[]> {
    return unlessDamaged(async () => {
      const chunks = await this.#reader.chunksOf(this.#sheet(sheet));
      const layer = findChunk(chunks, ...TEXT_IDS);
      return layer ? wordsOf(contentOf(layer), sheetInfo(chunks)) : [];
    }, []);
  }

  async *texts(sheets: readonly number[], signal?: AbortSignal): AsyncGenerator<SheetText> {
    const components = sheets.map((sheet) => this.#sheet(sheet));
    // A sheet's head lies just after the tail of the one before, so it costs no read of its own.
    const ranges = components.flatMap((component) => {
      const tail = tailOf(component);
      return [{ offset: component.offset, length: Math.min(SIZE_BYTES, tail.offset - component.offset) }, tail];
    });
    let start: Uint8Array = new Uint8Array();
    const finding = async (bytes: Uint8Array, at: number) => ({
      at,
      bytes,
      layer:
        at % 2 === 1 &&
        (await unlessDamaged(() => findTextChunk(this.#source, components[at >> 1]!, bytes), undefined)),
    });
    for await (const { at, bytes, layer } of mapRanges(this.#source, ranges, finding, signal)) {
      if (layer === false) {
        start = bytes;
        continue;
      }
      const sheet = sheets[at >> 1]!;
      const none = { sheet, phrases: [], size: { width: 1, height: 1 } };
      yield unlessDamaged(async () => {
        if (!layer) return none;
        const info = await this.#infoOf(sheet, start.length > 0 ? start : bytes);
        return { sheet, phrases: wordsOf(contentOf(layer), info, 'phrases'), size: displayedSize(info) };
      }, none);
    }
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
