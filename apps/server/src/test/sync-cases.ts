import { bookRecords, editOf, noteItem, summaryItem, tagItem } from '@reader/core/test-sync';
import { expect, it } from 'vitest';
import type { TestBackend } from './backend.ts';
import { signedInDevice } from './device.ts';

export function syncCases(backend: TestBackend): void {
  async function twoDevices() {
    const a = await signedInDevice(backend.address);
    return [a, await signedInDevice(backend.address, a.secret)] as const;
  }

  it('carries several pages of records, and any character, to another device', async () => {
    const [a, b] = await twoDevices();
    for (let i = 0; i < 1200; i++) a.store.put(tagItem(`t${i}`, `tag ${i}`));
    a.store.put(noteItem('odd', "NUL \0, half a pair \ud800, 𝔼, кириллица'); --"));
    expect(await a.sync()).toMatchObject({ pushed: 1201, failed: [] });
    expect(await b.link().pull(null)).toMatchObject({ changes: { length: 500 }, more: true });
    await b.sync();
    expect(b.store.items).toEqual(a.store.items);
  });

  it('closes a page early when its records are large', async () => {
    const [a, b] = await twoDevices();
    for (let i = 0; i < 3; i++) a.store.put(summaryItem(`book${i}`, 'x'.repeat(600_000)));
    await a.sync();
    expect(await b.link().pull(null)).toMatchObject({ changes: { length: 1 }, more: true });
    expect(await b.sync()).toMatchObject({ pulled: 3 });
  });

  it('keeps the later edit and the losing text', async () => {
    const [a, b] = await twoDevices();
    const start = noteItem('n', 'start', Date.now() - 9000);
    a.store.put(start);
    for (const device of [a, b]) await device.sync();
    a.store.put(editOf(start.record, noteItem('n', 'later')));
    b.store.put(editOf(start.record, noteItem('n', 'earlier', Date.now() - 5000)));
    for (const device of [a, b, a]) await device.sync();
    expect(b.store.get('annotation', 'n')?.text).toBe('later');
    expect(a.store.live('recoveredText')).toMatchObject([{ text: 'earlier' }]);
  });

  it('pulls by the time of arrival, not of the edit', async () => {
    const [a] = await twoDevices();
    const before = new Date(Date.now() - 60_000).toISOString();
    a.store.put(noteItem('n', 'last week', Date.now() - 7 * 86_400_000));
    await a.sync();
    const { changes } = await a.link().pull(before);
    expect(changes).toHaveLength(1);
    expect((await a.link().pull(changes[0]!.arrivedAt)).changes).toEqual([]);
    await expect(a.link().pull('yesterday')).rejects.toMatchObject({ code: 'invalid' });
  });

  it('answers 422 or 409 for one record and stores the rest', async () => {
    const [a] = await twoDevices();
    const items = [{ type: 'poem', record: {} }, noteItem('n', 'fine'), noteItem('n', 'unaware of it')];
    const outcomes = await a.link().push(items.map((item) => ({ ...item, base: null })));
    expect(outcomes.map(({ status }) => status)).toEqual([422, 200, 409]);
  });

  it('keeps the later record, whole, of two that name no base', async () => {
    const [a] = await twoDevices();
    const versions = [2000, 1000, 3000].map((age) => noteItem('n', `${age} ms old`, Date.now() - age));
    for (const version of versions) await a.link().push([version]);
    expect((await a.link().pull(null)).changes.map(({ item }) => item)).toEqual([versions[1]]);
  });

  it('keeps the fields that three devices edit and push at once', async () => {
    const [a, b] = await twoDevices();
    const devices = [a, b, await signedInDevice(backend.address, a.secret)];
    a.store.put(...bookRecords('book'));
    for (const device of devices) await device.sync();
    const edits = [{ authors: ['Gödel'] }, { year: 1931 }, { publisher: 'Mir' }];
    devices.forEach(({ store }, index) => store.edit('metadata', 'book', edits[index]!));
    for (const { failed } of await Promise.all(devices.map((device) => device.sync()))) expect(failed).toEqual([]);
    await a.sync();
    expect(a.store.get('metadata', 'book')).toMatchObject(Object.assign({}, ...edits));
  });

  it('tells the first release to update, in a refusal that it can show', async () => {
    const [a] = await twoDevices();
    const headers = { Authorization: `Bearer ${a.token}`, 'Content-Type': 'application/json' };
    const body = JSON.stringify({ device: 'old', records: [{ ...noteItem('n', 'text'), base: null }] });
    for (const answer of [
      await fetch(`${backend.address}/sync/push`, { method: 'POST', headers, body }),
      await fetch(`${backend.address}/sync/pull`, { headers }),
    ]) {
      expect(await answer.json()).toEqual({ error: 'invalid', message: expect.stringContaining('Update this app') });
    }
    expect((await a.link().pull(null)).changes).toEqual([]);
  });

  it('lets a pull miss nothing while other devices push', async () => {
    const [a, b] = await twoDevices();
    const offer = (i: number) => [{ ...noteItem(`n${i}`, 'text'), base: null }];
    const pushes = Promise.all(Array.from({ length: 40 }, (_, i) => a.link().push(offer(i))));
    for (let i = 0; i < 5; i++) await b.sync();
    await pushes;
    await b.sync();
    expect(b.store.items.size).toBe(40);
  });

  it('keeps libraries apart, even where their ids meet', async () => {
    const [mine, theirs] = [await signedInDevice(backend.address), await signedInDevice(backend.address)];
    mine.store.put(noteItem('n', 'mine', Date.now() - 5000));
    theirs.store.put(noteItem('n', 'theirs'), tagItem('t', 'private'));
    for (const device of [mine, theirs, mine]) await device.sync();
    expect([...mine.store.items.values()]).toMatchObject([{ record: { text: 'mine' } }]);
  });
}
