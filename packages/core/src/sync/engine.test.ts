import { describe, expect, it } from 'vitest';
import { syncLimits } from '../api/sync.ts';
import { backendTransport } from './ports.ts';
import { arrivalToIso, isoToArrival } from './arrival.ts';
import { type Device, devicesOfOneLibrary } from './test/device.ts';
import { bookTagItem, folderItem, noteItem, summaryItem, tagItem } from './test/index.ts';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;

const twoDevices = () => devicesOfOneLibrary(NOW);
const noteOn = (device: Device) => device.get('annotation', 'n')?.text;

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
    expect(b.items).toEqual(a.items);
    expect(await b.sync()).toEqual({ pushed: 0, pulled: 0, failed: [] });
  });

  it('stores the page before one that fails to come, and goes on from there', async () => {
    const { a, b } = twoDevices();
    for (let i = 0; i < 10; i++) a.write(noteItem(`n${i}`, `text ${i}`, NOW));
    await a.sync();
    const cutOff = b.sync({ pull: (since) => (since ? Promise.reject(new Error('timeout')) : b.link.pull(since)) });
    await expect(cutOff).rejects.toThrow('timeout');
    expect(b.items.size).toBe(3);
    expect(await b.sync()).toMatchObject({ pulled: 7 });
  });

  it('delivers an edit made offline last week to a device that has synced since', async () => {
    const { a, b, settle } = twoDevices();
    b.write(tagItem('t', 'today', NOW));
    await b.sync();
    a.write(noteItem('n', 'on the train', NOW - WEEK));
    await settle();
    expect(noteOn(b)).toBe('on the train');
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
    expect(b.get('annotation', 'n')?.deleted).toBe(true);
    expect(b.recovered()).toEqual([]);
  });

  it('keeps an edit made during a push dirty', async () => {
    const { a, b, settle } = twoDevices();
    a.write(noteItem('n', 'sent', NOW));
    await a.sync({ push: (records) => a.link.push(records).finally(() => a.write(noteItem('n', 'typed on', NOW))) });
    expect(noteOn(a)).toBe('typed on');
    await settle();
    expect([noteOn(b), b.recovered()]).toEqual(['typed on', []]);
  });

  it('sends again after a lost answer, and sees no conflict with itself', async () => {
    const { a, b, settle } = twoDevices();
    a.write(noteItem('n', 'one', NOW));
    const lost = a.sync({ push: (records) => a.link.push(records).then(() => Promise.reject(new Error('timeout'))) });
    await expect(lost).rejects.toThrow('timeout');
    a.write(noteItem('n', 'two', NOW));
    await settle();
    expect([noteOn(b), b.recovered()]).toEqual(['two', []]);
  });

  it.each(['earlier', 'later'])('keeps the losing text when the %s edit arrives first', async (first) => {
    const { a, b, settle } = twoDevices();
    a.write(summaryItem('book', 'start', NOW - WEEK));
    await settle();
    a.write(summaryItem('book', 'earlier', NOW - 2 * MINUTE));
    b.write(summaryItem('book', 'later', NOW - MINUTE));
    await settle(first === 'earlier' ? [a, b] : [b, a]);
    for (const device of [a, b]) {
      expect([device.get('summary', 'book')?.markdown, device.recovered()]).toEqual(['later', ['earlier']]);
    }
  });

  it('settles equal times, and keeps the other text', async () => {
    const { a, b, settle } = twoDevices();
    a.write(noteItem('n', 'alpha', NOW));
    b.write(noteItem('n', 'beta', NOW));
    await settle();
    for (const device of [a, b]) expect([noteOn(device), ...device.recovered()]).toEqual(['alpha', 'beta']);
  });

  it('keeps both edits when the other device pushes between this one’s pull and push', async () => {
    const { a, b, c, settle } = twoDevices();
    a.import('book', 'hash');
    await settle();
    a.edit('metadata', 'book', { year: 1931 });
    b.edit('metadata', 'book', { authors: ['Gödel'] });
    expect(await b.sync({ push: (...sent) => a.sync().then(() => b.link.push(...sent)) })).toMatchObject({
      failed: [],
    });
    // The server has both, even if the first device never syncs again.
    await c.sync();
    expect(c.get('metadata', 'book')).toMatchObject({ year: 1931, authors: ['Gödel'] });
  });

  it('takes back an edit that was saved over from a stale copy of the record', async () => {
    const { a, b, settle } = twoDevices();
    a.import('book', 'hash');
    await settle();
    const stale = b.get('metadata', 'book')!;
    a.edit('metadata', 'book', { year: 1931 });
    await settle();
    b.put({ type: 'metadata', record: stale });
    b.edit('metadata', 'book', { authors: ['Gödel'] });
    await settle([b, a]);
    expect(b.get('metadata', 'book')).toMatchObject({ year: 1931, authors: ['Gödel'] });
  });

  it('refills a server that was restored from a backup, even once others have written to it', async () => {
    const { a, b, c, now, settle, backUp } = twoDevices();
    a.import('book', 'hash');
    a.write(summaryItem('book', 'old', now()));
    await settle([a, b, c]);
    const restore = backUp();
    a.write(summaryItem('book', 'new', now()));
    a.write(noteItem('n', 'since the backup', now()));
    a.edit('metadata', 'book', { year: 1931 });
    await a.sync();
    restore();
    b.edit('metadata', 'book', { authors: ['Gödel'] });
    await settle([b, a, c]);
    expect(c.get('metadata', 'book')).toMatchObject({ year: 1931, authors: ['Gödel'] });
    expect([c.get('summary', 'book')?.markdown, noteOn(c), c.recovered()]).toEqual(['new', 'since the backup', []]);
  });

  it('sends nothing to a server of the first release, which would drop the dates of edits', async () => {
    const { a } = twoDevices();
    a.write(noteItem('n', 'text', NOW));
    const link = backendTransport(async (route) => route.output.parse({ changes: [], more: false }) as never, 'a');
    await expect(a.sync(link)).rejects.toMatchObject({ code: 'old-server' });
  });

  it('lets no clock in the future freeze a record', async () => {
    const { a, b, settle } = twoDevices();
    a.write(noteItem('n', 'from 2099', Date.parse('2099-01-01')));
    await a.sync();
    b.write(noteItem('n', 'a minute later', NOW + MINUTE));
    await settle([b, a]);
    expect([noteOn(a), noteOn(b)]).toEqual(['a minute later', 'a minute later']);
  });

  it('fails a refused record alone', async () => {
    const { a, b } = twoDevices();
    a.put(
      tagItem('nameless', ''),
      noteItem('huge', 'z'.repeat(syncLimits.recordLength), NOW),
      noteItem('n', 'fine', NOW),
    );
    const { failed } = await a.sync();
    expect(failed.map(({ id }) => id).sort()).toEqual(['huge', 'nameless']);
    await b.sync();
    expect(noteOn(b)).toBe('fine');
  });

  it('merges a tag that two devices made', async () => {
    const { a, b, settle } = twoDevices();
    a.put(tagItem('t1', 'Physics', NOW), bookTagItem('optics', 't1', NOW));
    b.put(tagItem('t2', 'physics', NOW), bookTagItem('waves', 't2', NOW));
    await settle();
    expect(a.live('tag').map(({ id }) => id)).toEqual(['t1']);
    expect(
      a
        .live('bookTag')
        .map(({ id }) => id)
        .sort(),
    ).toEqual(['optics:t1', 'waves:t1']);
    expect(b.items).toEqual(a.items);
  });

  it('undoes the earlier of two moves that form a ring', async () => {
    const { a, b, settle } = twoDevices();
    a.put(folderItem('x', null, NOW - WEEK), folderItem('y', null, NOW - WEEK));
    await settle();
    a.write(folderItem('x', 'y', NOW - 2 * MINUTE));
    b.write(folderItem('y', 'x', NOW - MINUTE));
    await settle();
    expect(['x', 'y'].map((id) => a.get('folder', id)?.parentId)).toEqual([null, 'x']);
  });
});
