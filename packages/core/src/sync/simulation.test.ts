import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { survivorOf } from '../library/survivor.ts';
import { type Book, newStamp } from '../records/index.ts';
import { synchronise } from './engine.ts';
import type { SyncStore, SyncTransport } from './ports.ts';
import type { Synced } from './synced.ts';
import { Device } from './test/device.ts';
import { bookTagItem, folderItem, memoryBackend, noteItem, summaryItem, tagItem } from './test/index.ts';

const DAY = 86_400_000;
const few = fc.nat(2);

/** Single-field edits. Each writes a number that no other edit does, so a value names the edit that made it. */
const FIELDS = {
  place: { type: 'book', write: (n) => ({ place: { sheet: n, x: 0, y: 0 } }), read: (record) => record.place?.sheet },
  shelfOrder: { type: 'book', write: (n) => ({ shelfOrder: n }), read: (record) => record.shelfOrder },
  year: { type: 'metadata', write: (n) => ({ year: n }), read: (record) => record.year },
  number: { type: 'metadata', write: (n) => ({ sequenceNo: n }), read: (record) => record.sequenceNo },
  ...Object.fromEntries(
    ['1', '2'].map((sheet): [string, Field] => [
      `cut of sheet ${sheet}`,
      {
        type: 'readingPrefs',
        write: (n, { sheetOverrides }) => ({
          sheetOverrides: { ...sheetOverrides, [sheet]: { kind: 'split', cut: { top: n / 1024, bottom: 0 } } },
        }),
        read: (record) => (record.sheetOverrides?.[sheet]?.cut.top ?? 0) * 1024,
      },
    ]),
  ),
} as Record<string, Field>;

interface Fields {
  place?: { sheet: number };
  shelfOrder?: number;
  year?: number;
  sequenceNo?: number;
  sheetOverrides?: Record<string, { cut: { top: number } }>;
}
interface Field {
  type: 'book' | 'metadata' | 'readingPrefs';
  write(n: number, record: Fields): object;
  read(record: Fields): number | undefined;
}

const KINDS = ['import', 'import', 'field', 'field', 'field', 'move', 'move', 'note', 'note', 'summary'] as const;
const edit = fc.record({
  kind: fc.constantFrom(...KINDS, 'delete', 'tag', 'bookTag', 'folder'),
  field: fc.constantFrom(...Object.keys(FIELDS)),
  target: few,
  other: few,
  deletes: fc.nat(5).map((n) => n === 0),
});
type Edit = typeof edit extends fc.Arbitrary<infer Value> ? Value : never;

/** A sync whose nth call to the store or the network is cut off, or meets an edit or another device's sync. */
const sync = fc.record({
  atCall: fc.nat(20),
  mishap: fc.constantFrom('none', 'cut before', 'cut after', 'edit', 'other sync'),
  edit,
});
const server = fc.constantFrom('back up' as const, 'restore' as const);
const action = fc.oneof(
  { arbitrary: edit, weight: 12 },
  { arbitrary: sync, weight: 8 },
  { arbitrary: server, weight: 1 },
);
const step = fc.record({ device: few, wait: fc.constantFrom(10, 60_000, 7 * DAY), action });
const skew = fc.constantFrom(0, 90_000, -90_000, DAY, -365 * DAY, 20_000 * DAY);
const skews = fc.oneof(fc.constant([0, 0, 0]), fc.tuple(skew, skew, skew));

class Outage extends Error {}

function textOf(record: object | undefined): string {
  const { text, markdown, deleted } = (record ?? {}) as { text?: string; markdown?: string; deleted?: boolean };
  return (deleted ? '' : (text ?? markdown)) ?? '';
}

function intercepted<Port extends object>(port: Port, around: (act: () => Promise<unknown>) => Promise<unknown>): Port {
  return new Proxy(port, {
    get:
      (target, name) =>
      (...args: unknown[]) =>
        around(() => Reflect.apply(Reflect.get(target, name) as () => Promise<unknown>, target, args)),
  });
}

/** Three devices and a drive, with an account of what readers did to them. */
class World {
  now = Date.parse('2027-01-06');
  readonly backend = memoryBackend(() => this.now, 4);
  readonly devices: Device[];
  readonly drive = new Set<string>();
  /** Texts that someone wrote and nobody knowingly replaced. */
  readonly owed = new Set<string>();
  readonly fieldEdits: { n: number; bookId: string; field: string; replaced: number | undefined }[] = [];
  readonly deletedBooks = new Set<string>();
  #count = 0;

  constructor(offsets: readonly number[]) {
    this.devices = offsets.map(
      (offset, index) => new Device(this.backend.connect(`${index}`), () => this.now + offset),
    );
  }

  apply(device: Device, { kind, field, target, other, deletes }: Edit): void {
    this.now += 1000;
    device.settleFiles();
    const [n, now, own] = [++this.#count, device.now(), this.devices.indexOf(device)];
    const books = device.live('book');
    const book = books[target % books.length];
    const write = (item: Synced) =>
      this.#write(device, { ...item, record: { ...item.record, deleted: deletes } } as Synced);

    if (kind === 'import') this.#import(device, `book${n}`, `file ${target % 2}`);
    else if (kind === 'tag') write(tagItem(`t${own}${target}`, ['physics', 'Physics', 'maths'][other]!, now));
    else if (kind === 'folder')
      write(folderItem(`f${target}`, other === target ? null : `f${other}`, now, `name ${n % 2}`));
    else if (!book) return;
    else if (kind === 'bookTag') write(bookTagItem(book.id, `t${own}${other}`, now));
    else if (kind === 'summary') this.#write(device, summaryItem(book.id, `<${n}>`, now));
    else if (kind === 'note') {
      const [note] = device
        .live('annotation')
        .filter(({ bookId }) => bookId === book.id)
        .slice(other);
      write(noteItem(note?.id ?? `n${n}`, `<${n}>`, now, book.id));
    } else if (kind === 'field') this.#editField(device, book.id, field, n);
    else if (kind === 'move') this.#move(device, book, other === 0 ? null : `address ${n}`);
    else if (other === 0) {
      this.deletedBooks.add(book.id);
      this.drive.delete(book.remotePath ?? '');
      for (const { record } of device.deleteBook(book.id)) this.#release(record);
    }
  }

  #import(device: Device, id: string, sha256: string): void {
    const known = device.live('book').filter((book) => book.sha256 === sha256);
    const notDownloaded = known.find((book) => !device.files.has(book.id));
    if (notDownloaded) device.files.add(notDownloaded.id);
    else device.import(id, sha256, known.length > 0 ? { isCopy: true } : {});
  }

  #release(record: object | undefined): void {
    for (const text of textOf(record).split('\n\n')) this.owed.delete(text);
  }

  #write(device: Device, item: Synced): void {
    this.#release(device.get(item.type, item.record.id));
    this.owed.add(textOf(item.record));
    device.write(item);
  }

  #editField(device: Device, bookId: string, field: string, n: number): void {
    const { type, read, write } = FIELDS[field]!;
    if (!device.get(type, bookId)) {
      if (type !== 'readingPrefs') return;
      device.put({ type, record: { ...newStamp(bookId, device.now()), bookId } });
    }
    const record = device.get(type, bookId) as Fields;
    this.fieldEdits.push({ n, bookId, field, replaced: read(record) });
    device.edit(type, bookId, write(n, record));
  }

  /** To a drive, from one drive to another, or with no address to the device. */
  #move(device: Device, { id, remotePath }: Book, address: string | null): void {
    if (address === remotePath || !(device.files.has(id) || this.drive.has(remotePath ?? ''))) return;
    device.edit('book', id, { storage: address ? 'icloud' : 'local', remotePath: address });
    this.drive.delete(remotePath ?? '');
    if (address) this.drive.add(address);
    device.files[address ? 'delete' : 'add'](id);
  }

  async sync(device: Device, { atCall, mishap, edit: change }: typeof sync extends fc.Arbitrary<infer S> ? S : never) {
    let calls = 0;
    const around = async (act: () => Promise<unknown>) => {
      const now = calls++ === atCall ? mishap : 'none';
      if (now === 'cut before') throw new Outage();
      const result = await act();
      if (now === 'cut after') throw new Outage();
      if (now === 'edit') this.apply(device, change);
      if (now === 'other sync') await this.devices.filter((each) => each !== device)[change.target % 2]!.sync();
      return result;
    };
    await synchronise(intercepted<SyncStore>(device, around), intercepted<SyncTransport>(device.link, around)).catch(
      (error: unknown) => expect(error).toBeInstanceOf(Outage),
    );
    device.settleFiles();
  }
}

function expectEditsKept({ devices, fieldEdits, deletedBooks }: World, clocksAgree: boolean): void {
  const final = devices[0]!;
  const survivor = (id: string) => survivorOf(id, (other) => final.get('book', other))!;
  for (const book of final.live('book')) {
    for (const [field, { type, read }] of Object.entries(FIELDS)) {
      const edits = fieldEdits.filter((each) => each.field === field && survivor(each.bookId) === book);
      // The edits of a twin that its own reader deleted may or may not have been passed on before that.
      if (edits.length === 0 || edits.some(({ bookId }) => deletedBooks.has(bookId))) continue;
      const value = read(final.get(type, book.id) as Fields);
      const standing = edits.filter(({ n }) => !edits.some(({ replaced }) => replaced === n));
      expect(
        (clocksAgree ? edits.slice(-1) : standing).map(({ n }) => n),
        field,
      ).toContain(value);
    }
  }
}

function expectLibraryWhole({ devices, drive, owed, deletedBooks }: World): void {
  const final = devices[0]!;
  const books = final.live('book');
  for (const { id, remotePath } of books) {
    expect(drive.has(remotePath ?? '') || devices.some(({ files }) => files.has(id)), `the file of ${id}`).toBe(true);
    expect([deletedBooks.has(id), final.get('metadata', id)?.deleted]).toEqual([false, false]);
  }
  for (const { type, record } of final.items.values()) {
    if (type === 'book' && record.deleted && !record.mergedInto) expect(deletedBooks).toContain(record.id);
  }
  const notes = [...final.live('annotation'), ...final.live('summary')];
  expect(notes.filter(({ bookId }) => final.get('book', bookId)?.deleted !== false)).toEqual([]);
  const readable = [...notes.map(textOf), ...final.recovered()].join();
  expect([...owed].filter((text) => !readable.includes(text))).toEqual([]);

  const expectDistinct = (keys: unknown[]) => expect([...new Set(keys)]).toEqual(keys);
  expectDistinct(books.filter(({ isCopy }) => !isCopy).map(({ sha256 }) => sha256));
  expectDistinct(final.live('tag').map(({ name }) => name.toLowerCase()));
  expectDistinct(final.live('folder').map(({ name, parentId }) => `${name} in ${parentId}`));
  for (const folder of final.live('folder')) {
    let id: string | null = folder.id;
    for (let depth = 0; id !== null && depth < 4; depth++) id = final.get('folder', id)?.parentId ?? null;
    expect(id).toBeNull();
  }
}

it('brings three devices to one state through edits, outages, restores and wrong clocks, and loses nothing', async () => {
  const steps = fc.array(step, { minLength: 10, maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(skews, steps, async (offsets, script) => {
    const world = new World(offsets);
    let restore = world.backend.backUp();
    for (const { device, wait, action: next } of script) {
      world.now += wait;
      if (next === 'back up') restore = world.backend.backUp();
      else if (next === 'restore') restore();
      else if ('kind' in next) world.apply(world.devices[device]!, next);
      else await world.sync(world.devices[device]!, next);
    }

    for (let round = 0; round < 4; round++) {
      world.now += 1000;
      for (const device of world.devices) await device.sync();
    }
    for (const device of world.devices) {
      expect(await device.sync()).toEqual({ pushed: 0, pulled: 0, failed: [] });
      expect(device.items).toEqual(world.devices[0]!.items);
    }
    expectEditsKept(
      world,
      offsets.every((offset) => offset === 0),
    );
    expectLibraryWhole(world);
  });
  await fc.assert(property, { numRuns: Number(process.env['SYNC_RUNS'] ?? 300) });
});
