import { LRUCache } from 'lru-cache';
import { damaged, DjvuError, overLimit } from '../errors.ts';
import { LIMITS } from '../limits.ts';
import type { ByteSource } from '../types.ts';
import { textOf } from './byte-reader.ts';
import { CHUNK_HEADER_BYTES, type Chunk, chunkHeader, chunksAtStart } from './chunks.ts';
import type { Component } from './directory.ts';
import { readAvailable, readWhole } from './ranges.ts';

/** A component's chunks, and the components that it includes. */
export interface Form {
  chunks: Chunk[];
  included: Form[];
  /** Why an included file, here or further down, could not be read. The sheet may not need it. */
  loss?: DjvuError;
}

function lostForm(error: unknown): Form {
  if (error instanceof DjvuError) return { chunks: [], included: [], loss: error };
  throw error;
}

/** Reads a book's components, keeping the last few: a sheet's picture, words and links are asked for together. */
export class ComponentReader {
  readonly #source: ByteSource;
  readonly #byId: Map<string, Component>;
  readonly #recentSheets = new LRUCache<Component, Promise<Chunk[]>>({ max: 3 });
  readonly #recentShared = new LRUCache<Component, Promise<Chunk[]>>({ max: 6 });

  constructor(source: ByteSource, components: readonly Component[]) {
    this.#source = source;
    this.#byId = new Map(components.map((component) => [component.id, component]));
  }

  async #read({ offset, length, role }: Component): Promise<Chunk[]> {
    const subject = role === 'sheet' ? 'this page' : 'data that this page shares';
    let bytes = await readAvailable(this.#source, { offset, length: Math.min(length, LIMITS.componentBytes) });
    if (bytes.length < CHUNK_HEADER_BYTES) {
      bytes = await readWhole(this.#source, { offset, length: CHUNK_HEADER_BYTES }, subject);
    }
    // The directory has only 24 bits for a length, and may count a padding byte, so the form's own has the last word.
    const form = chunkHeader(bytes, 0);
    if (form.id === 'FORM' && CHUNK_HEADER_BYTES + form.length > bytes.length) {
      bytes = await readWhole(this.#source, { offset, length: CHUNK_HEADER_BYTES + form.length }, subject);
    }
    const chunks = chunksAtStart(bytes);
    if (chunks[0]?.isWhole === false) throw damaged('a chunk is longer than its page');
    return chunks;
  }

  chunksOf(component: Component): Promise<Chunk[]> {
    const recent = component.role === 'sheet' ? this.#recentSheets : this.#recentShared;
    let chunks = recent.get(component);
    if (!chunks) {
      chunks = this.#read(component);
      recent.set(component, chunks);
      chunks.catch(() => recent.delete(component));
    }
    return chunks;
  }

  /** An included file that is unknown or empty is left out, and so is one that would include itself. */
  formOf(root: Component): Promise<Form> {
    let count = 0;
    const visit = async (component: Component, above: Component[]): Promise<Form> => {
      if (count++ > LIMITS.includedFiles) throw overLimit('a page includes too many files');
      const chunks = await this.chunksOf(component);
      const path = [...above, component];
      const included = chunks
        .filter(({ id }) => id === 'INCL')
        .flatMap(({ data }) => this.#byId.get(textOf(data).replace(/^\n+|[\n\0]+$/g, '')) ?? [])
        .filter((other) => other.length > 0 && !path.includes(other));
      const forms = await Promise.all(included.map((other) => visit(other, path).catch(lostForm)));
      return { chunks, included: forms, loss: forms.find(({ loss }) => loss)?.loss };
    };
    return visit(root, []);
  }
}

/** The included files' chunks, then the form's own. */
export const allChunks = ({ chunks, included }: Form): Chunk[] => [...included.flatMap(allChunks), ...chunks];
