import { describe, expect, it } from 'vitest';
import { syncLimits } from '../api/sync.ts';
import { rowKeyOf } from '../library/catalogue-rows.ts';
import { arrivalToIso, isoToArrival } from './arrival.ts';
import { synchronise } from './engine.ts';
import type { SyncTransport } from './ports.ts';
import type { Synced } from './synced.ts';
import {
  bookTagItem,
  editOf,
  folderItem,
  memoryBackend,
  MemoryStore,
  noteItem,
  summaryItem,
  tagItem,
} from './test/index.ts';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;

function twoDevices() {
  const connect = memoryBackend(() => NOW, 3);
  const device = (name: string) => {
    const store = new MemoryStore();
    const link = connect(name);
    return {
      store,
      link,
      sync: (changes: Partial<SyncTransport> = {}) => synchronise(store, { ...link, ...changes }),
      write: (item: Synced) => store.put(editOf(store.get(item.type, item.record.id), item)),
      note: () => store.get('annotation', 'n')?.text,
      recovered: () => store.live('recoveredText').map(({ text }) => text),
    };
  };
  const [a, b] = [device('a'), device('b')];
  const settle = async (order = [a, b]) => {
    for (const each of [...order, ...order]) await each.sync();
  };
  return { a, b, settle };
}

it('writes an arrival as an ISO time and reads it back', () => {
  expect(arrivalToIso(NOW * 1000 + 7)).toBe('2027-01-06T12:00:00.000007Z');
  expect(isoToArrival('2027-01-06T12:00:00.000007Z')).toBe(NOW * 1000 + 7);
  expect(isoToArrival('2027-01-06T13:00:00+01:00')).toBe(NOW * 1000);
});

describe('sync', () => {
  it('carries records over several pages, and then has nothing to do', async () => {
    const { a, b } = twoDevices();
    for (let i = 0; i < 10; i++) a.write(noteItem(`n${i}`, `text ${i}`, NOW));
    expect(await a.sync()).toEqual({ pushed: 10, pulled: 0, failed: [] });
    expect(await b.sync()).toEqual({ pushed: 0, pulled: 10, failed: [] });
    expect(b.store.items).toEqual(a.store.items);
    expect(await b.sync()).toEqual({ pushed: 0, pulled: 0, failed: [] });
  });

  it('stores the page before one that fails to come, and goes on from there', async () => {
    const { a, b } = twoDevices();
    for (let i = 0; i < 10; i++) a.write(noteItem(`n${i}`, `text ${i}`, NOW));
    await a.sync();
    const cutOff = b.sync({ pull: (since) => (since ? Promise.reject(new Error('timeout')) : b.link.pull(since)) });
    await expect(cutOff).rejects.toThrow('timeout');
    expect(b.store.items.size).toBe(3);
    expect(await b.sync()).toMatchObject({ pulled: 7 });
  });

  it('sends the catalogue first, with the records of each row together', async () => {
    const { a, b, settle } = twoDevices();
    for (let i = 0; i < 300; i++) a.store.put(noteItem(`${i}`, 'text', NOW), tagItem(`${i}`, `tag ${i}`, NOW));
    await settle();
    const first = [...b.store.items.values()].slice(0, 300);
    expect(first.every(({ type }) => type === 'tag')).toBe(true);
    const rows = first.map(({ record }) => rowKeyOf(record.id));
    expect(rows.filter((row, at) => row !== rows[at - 1])).toEqual([...new Set(rows)]);
  });

  it('delivers an edit made offline last week to a device that has synced since', async () => {
    const { a, b, settle } = twoDevices();
    b.write(tagItem('t', 'today', NOW));
    await b.sync();
    a.write(noteItem('n', 'on the train', NOW - WEEK));
    await settle();
    expect(b.note()).toBe('on the train');
  });

  it('carries a deletion as a tombstone, and keeps no text for an ordinary edit', async () => {
    const { a, b, settle } = twoDevices();
    a.write(noteItem('n', 'first', NOW));
    await settle();
    b.write(noteItem('n', 'second', NOW));
    await settle();
    const note = noteItem('n', 'second', NOW);
    a.write({ ...note, record: { ...note.record, deleted: true } });
    await settle();
    expect(b.store.get('annotation', 'n')?.deleted).toBe(true);
    expect(b.recovered()).toEqual([]);
  });

  it('keeps an edit made during a push dirty', async () => {
    const { a, b, settle } = twoDevices();
    a.write(noteItem('n', 'sent', NOW));
    await a.sync({ push: (records) => a.link.push(records).finally(() => a.write(noteItem('n', 'typed on', NOW))) });
    expect(a.note()).toBe('typed on');
    await settle();
    expect([b.note(), b.recovered()]).toEqual(['typed on', []]);
  });

  it('sends again after a lost answer, and sees no conflict with itself', async () => {
    const { a, b, settle } = twoDevices();
    a.write(noteItem('n', 'one', NOW));
    const lost = a.sync({ push: (records) => a.link.push(records).then(() => Promise.reject(new Error('timeout'))) });
    await expect(lost).rejects.toThrow('timeout');
    a.write(noteItem('n', 'two', NOW));
    await settle();
    expect([b.note(), b.recovered()]).toEqual(['two', []]);
  });

  it.each(['earlier', 'later'])('keeps the losing text when the %s edit arrives first', async (first) => {
    const { a, b, settle } = twoDevices();
    a.write(summaryItem('book', 'start', NOW - WEEK));
    await settle();
    a.write(summaryItem('book', 'earlier', NOW - 2 * MINUTE));
    b.write(summaryItem('book', 'later', NOW - MINUTE));
    await settle(first === 'earlier' ? [a, b] : [b, a]);
    for (const device of [a, b]) {
      expect([device.store.get('summary', 'book')?.markdown, device.recovered()]).toEqual(['later', ['earlier']]);
    }
  });

  it('settles equal times the same way in either order', async () => {
    const winners = [];
    for (const reversed of [false, true]) {
      const { a, b, settle } = twoDevices();
      a.write(noteItem('n', 'alpha', NOW));
      b.write(noteItem('n', 'beta', NOW));
      await settle(reversed ? [b, a] : [a, b]);
      winners.push(a.note(), b.note());
    }
    expect(winners).toEqual(['beta', 'beta', 'beta', 'beta']);
  });

  it('lets no clock in the future freeze a record', async () => {
    const { a, b, settle } = twoDevices();
    a.write(noteItem('n', 'from 2099', Date.parse('2099-01-01')));
    await a.sync();
    b.write(noteItem('n', 'a minute later', NOW + MINUTE));
    await settle([b, a]);
    expect([a.note(), b.note()]).toEqual(['a minute later', 'a minute later']);
  });

  it('fails a refused record alone', async () => {
    const { a, b } = twoDevices();
    b.write(noteItem('taken', 'x', NOW, 'other'));
    await b.sync();
    a.store.put(
      tagItem('nameless', ''),
      noteItem('taken', 'y', NOW),
      noteItem('huge', 'z'.repeat(syncLimits.recordLength), NOW),
      noteItem('n', 'fine', NOW),
    );
    const { failed } = await a.sync();
    expect(failed.map(({ id }) => id).sort()).toEqual(['huge', 'nameless', 'taken']);
    await b.sync();
    expect(b.note()).toBe('fine');
  });

  it('merges a tag that two devices made', async () => {
    const { a, b, settle } = twoDevices();
    a.store.put(tagItem('t1', 'Physics', NOW), bookTagItem('optics', 't1', NOW));
    b.store.put(tagItem('t2', 'physics', NOW), bookTagItem('waves', 't2', NOW));
    await settle();
    expect(a.store.live('tag').map(({ id }) => id)).toEqual(['t1']);
    expect(
      a.store
        .live('bookTag')
        .map(({ id }) => id)
        .sort(),
    ).toEqual(['optics:t1', 'waves:t1']);
    expect(b.store.items).toEqual(a.store.items);
  });

  it('undoes the earlier of two moves that form a ring', async () => {
    const { a, b, settle } = twoDevices();
    a.store.put(folderItem('x', null, NOW - WEEK), folderItem('y', null, NOW - WEEK));
    await settle();
    a.write(folderItem('x', 'y', NOW - 2 * MINUTE));
    b.write(folderItem('y', 'x', NOW - MINUTE));
    await settle();
    expect(['x', 'y'].map((id) => a.store.get('folder', id)?.parentId)).toEqual([null, 'x']);
  });
});
