import { tombstoneOf } from '../../library/deletion.ts';
import { survivorOf } from '../../library/survivor.ts';
import { bookRecords } from '../../library/test/library.ts';
import { type Book, newStamp, type RecordType } from '../../records/index.ts';
import { synchronise, type SyncReport } from '../engine.ts';
import type { SyncTransport } from '../ports.ts';
import { type Synced, versionOf } from '../synced.ts';
import { editOf } from './items.ts';
import { memoryBackend } from './memory-backend.ts';
import { MemoryStore } from './memory-store.ts';

/** A store with what the app does to it, and to its book files. */
export class Device extends MemoryStore {
  readonly link: SyncTransport;
  readonly now: () => number;

  constructor(link: SyncTransport, now: () => number) {
    super();
    this.link = link;
    this.now = now;
  }

  override edit: MemoryStore['edit'] = (type, id, changes, now = this.now()) => super.edit(type, id, changes, now);

  write(item: Synced): void {
    this.put(editOf(this.get(item.type, item.record.id), item));
  }

  import(id: string, sha256: string, fields: Partial<Book> = {}): void {
    const stamp = newStamp(id, this.now());
    this.put(...bookRecords(id, { ...stamp, addedAt: stamp.updatedAt, sha256, ...fields }, stamp));
    this.files.add(id);
  }

  turnTo(id: string, sheet: number): void {
    this.edit('book', id, { place: { sheet, x: 0, y: 0 }, currentPage: sheet + 1 });
  }

  /** Gives what went with it. */
  deleteBook(id: string): Synced[] {
    const doomed = [...this.items.values()].filter((item) => {
      const { bookId = item.record.id, deleted } = versionOf(item);
      return bookId === id && !deleted && item.type !== 'recoveredText';
    });
    this.put(...doomed.map(({ type, record }) => tombstoneOf(type as RecordType, record as never, this.now())));
    this.settleFiles();
    return doomed;
  }

  /** The file of a merged twin goes to the book that stays, and that of a deleted book is removed. */
  settleFiles(): void {
    for (const id of [...this.files]) {
      const survivor = survivorOf(id, (other) => this.get('book', other));
      if (survivor) this.files.delete(id);
      if (survivor?.deleted === false) this.files.add(survivor.id);
    }
  }

  recovered(): string[] {
    return this.live('recoveredText').map(({ text }) => text);
  }

  sync(changes: Partial<SyncTransport> = {}): Promise<SyncReport> {
    return synchronise(this, { ...this.link, ...changes }).finally(() => this.settleFiles());
  }
}

/** Three devices whose clock moves on a second whenever it is read, and a server that gives three records a page. */
export function devicesOfOneLibrary(start = Date.parse('2027-01-06T12:00:00Z')) {
  let time = start;
  const now = (): number => (time += 1000);
  const { connect, backUp } = memoryBackend(now, 3);
  const [a, b, c] = ['a', 'b', 'c'].map((name) => new Device(connect(name), now)) as [Device, Device, Device];
  async function settle(order = [a, b]): Promise<void> {
    for (const device of [...order, ...order]) await device.sync();
  }
  return { a, b, c, now, settle, backUp };
}
