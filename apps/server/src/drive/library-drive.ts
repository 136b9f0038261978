import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { type FileHandle, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_DRIVE_FILE_BYTES, type PlatformFile } from '@reader/core';
import { z } from 'zod';
import { lockLibrary } from '../auth/libraries.ts';
import type { Config } from '../config.ts';
import type { Sql, Tables } from '../database/tables.ts';
import { flush } from '../flush.ts';
import { Refusal } from '../http/refusal.ts';

const ABANDONED_AFTER_MS = 24 * 3_600_000;

const describe = ({ id, name, size, sha256, uploaded_at }: Tables['drive_file']): PlatformFile => ({
  id,
  name,
  size,
  sha256,
  uploadedAt: uploaded_at.toISOString(),
});

/** One library's files. On disk each is named by an id of ours, so no name from a request becomes a path. */
export class LibraryDrive {
  readonly #db: Sql;
  readonly #libraryId: string;
  readonly #dataDir: string;
  readonly #folder: string;
  readonly #uploads: string;
  readonly #quota: number;

  constructor(db: Sql, libraryId: string, { DATA_DIR, DRIVE_QUOTA_MB }: Config) {
    this.#db = db;
    this.#libraryId = libraryId;
    this.#dataDir = DATA_DIR;
    this.#folder = join(DATA_DIR, 'drive', libraryId);
    this.#uploads = join(DATA_DIR, 'drive', 'uploads');
    this.#quota = DRIVE_QUOTA_MB * 1024 ** 2;
  }

  async list(): Promise<PlatformFile[]> {
    return (await this.#rows().selectAll().orderBy('name').orderBy('uploaded_at').execute()).map(describe);
  }

  async read(id: string): Promise<{ file: PlatformFile; handle: FileHandle }> {
    const file = await this.#find(id);
    return { file, handle: await open(join(this.#folder, file.id)) };
  }

  async remove(id: string): Promise<void> {
    const file = await this.#find(id);
    await this.#db.deleteFrom('drive_file').where('id', '=', file.id).execute();
    await rm(join(this.#folder, file.id), { force: true });
  }

  /** The file is listed only once all of it is on disk. */
  async store(name: string, size: number, content: AsyncIterable<Uint8Array>): Promise<PlatformFile> {
    if (size > MAX_DRIVE_FILE_BYTES) throw new Refusal('too-large', 'The drive takes files of up to 2 GB.');
    await this.#needRoom(this.#db, size);
    const id = randomUUID();
    const [partial, whole] = [join(this.#uploads, id), join(this.#folder, id)];
    try {
      for (const folder of [this.#folder, this.#uploads]) await mkdir(folder, { recursive: true, mode: 0o700 });
      await this.#dropAbandonedUploads();
      const sha256 = await writeHashed(content, partial);
      const row = { id, library_id: this.#libraryId, name, size, sha256, uploaded_at: new Date() };
      await this.#db.transaction().execute(async (transaction) => {
        await lockLibrary(transaction, this.#libraryId);
        await this.#needRoom(transaction, size);
        await transaction.insertInto('drive_file').values(row).execute();
        await rename(partial, whole);
        // The file's name, and its folders', reach the disk before the row that lists it.
        for (const folder of [this.#folder, dirname(this.#folder), this.#dataDir]) await flush(folder);
      });
      return describe(row);
    } catch (error) {
      await rm(partial, { force: true });
      const { code } = error as NodeJS.ErrnoException;
      if (code === 'ECONNRESET') throw new Refusal('invalid', 'The upload was cut short.');
      throw code === 'ENOSPC' ? new Refusal('storage-full', "The server's disk is full.") : error;
    }
  }

  #rows(db = this.#db) {
    return db.selectFrom('drive_file').where('library_id', '=', this.#libraryId);
  }

  async #find(id: string): Promise<PlatformFile> {
    const row =
      z.uuid().safeParse(id).success && (await this.#rows().selectAll().where('id', '=', id).executeTakeFirst());
    if (!row) throw new Refusal('not-found', 'The drive has no such file.');
    return describe(row);
  }

  async #needRoom(db: Sql, size: number): Promise<void> {
    const { used } = await this.#rows(db)
      .select(({ fn }) => fn.sum('size').as('used'))
      .executeTakeFirstOrThrow();
    if (Number(used) + size > this.#quota) throw new Refusal('storage-full', "This library's drive is full.");
  }

  /** What a killed instance left behind. Another instance may be finishing any of these right now. */
  async #dropAbandonedUploads(): Promise<void> {
    for (const name of await readdir(this.#uploads)) {
      const path = join(this.#uploads, name);
      const stats = await stat(path).catch(() => undefined);
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
    }
  }
}

async function writeHashed(content: AsyncIterable<Uint8Array>, path: string): Promise<string> {
  const hash = createHash('sha256');
  async function* hashed(): AsyncIterable<Uint8Array> {
    for await (const chunk of content) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(hashed, createWriteStream(path, { flush: true }));
  return hash.digest('hex');
}
