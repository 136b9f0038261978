import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { synchronise } from './engine.ts';
import type { SyncStore, SyncTransport } from './ports.ts';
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

const DAY = 86_400_000;
const few = fc.nat(2);
const edit = fc.record({
  kind: fc.constantFrom('note', 'summary', 'tag', 'bookTag', 'folder'),
  target: few,
  other: few,
  deletes: fc.nat(5).map((n) => n === 0),
});
type Edit = typeof edit extends fc.Arbitrary<infer Value> ? Value : never;

/** A sync whose nth call to the store or the network is cut off, before or after it acts, or meets an edit. */
const sync = fc.record({
  atCall: fc.nat(14),
  mishap: fc.constantFrom('none', 'cut before', 'cut after', 'edit'),
  edit,
});
const step = fc.record({ device: few, wait: fc.constantFrom(0, 1, 60_000, 7 * DAY), action: fc.oneof(edit, sync) });
const skew = fc.constantFrom(0, 0, 90_000, -90_000, DAY, -365 * DAY, 20_000 * DAY);

class Outage extends Error {}

function itemFor({ kind, target, other }: Edit, device: number, text: string, now: number): Synced {
  if (kind === 'note') return noteItem(`n${target}`, text, now);
  if (kind === 'summary') return summaryItem(`b${target}`, text, now);
  if (kind === 'tag') return tagItem(`t${device}${target}`, ['physics', 'Physics', 'maths'][other]!, now);
  if (kind === 'bookTag') return bookTagItem(`b${other}`, `t${device}${target}`, now);
  return folderItem(`f${target}`, other === target ? null : `f${other}`, now);
}

function textOf(record: object | undefined): string | undefined {
  const { text, markdown, deleted } = (record ?? {}) as { text?: string; markdown?: string; deleted?: boolean };
  return deleted ? undefined : (text ?? markdown);
}

function intercepted<Port extends object>(port: Port, around: (act: () => Promise<unknown>) => Promise<unknown>): Port {
  return new Proxy(port, {
    get:
      (target, name) =>
      (...args: unknown[]) =>
        around(() => Reflect.apply(Reflect.get(target, name) as () => Promise<unknown>, target, args)),
  });
}

it('brings three devices with random edits, outages and skewed clocks to one state, with no text lost', async () => {
  const scenario = [fc.tuple(skew, skew, skew), fc.array(step, { minLength: 10, maxLength: 80, size: 'max' })] as const;
  const property = fc.asyncProperty(...scenario, async (skews, steps) => {
    let now = Date.parse('2027-01-06');
    const connect = memoryBackend(() => now, 4);
    const devices = skews.map((_, index) => ({ store: new MemoryStore(), link: connect(`device-${index}`) }));
    /** Texts that someone wrote and nobody knowingly replaced. */
    const owed = new Set<string | undefined>();
    let written = 0;

    function apply(device: number, change: Edit): void {
      const { store } = devices[device]!;
      const fresh = itemFor(change, device, `text ${++written}`, now + skews[device]!);
      const item = { ...fresh, record: { ...fresh.record, deleted: change.deletes } } as Synced;
      const earlier = store.get(item.type, item.record.id);
      owed.delete(textOf(earlier));
      owed.add(textOf(item.record));
      store.put(editOf(earlier, item));
    }

    for (const { device, wait, action } of steps) {
      now += wait;
      if ('kind' in action) {
        apply(device, action);
        continue;
      }
      let calls = 0;
      const around = async (act: () => Promise<unknown>) => {
        const mishap = calls++ === action.atCall ? action.mishap : 'none';
        if (mishap === 'cut before') throw new Outage();
        const result = await act();
        if (mishap === 'cut after') throw new Outage();
        if (mishap === 'edit') apply(device, action.edit);
        return result;
      };
      const { store, link } = devices[device]!;
      await synchronise(intercepted<SyncStore>(store, around), intercepted<SyncTransport>(link, around)).catch(
        (error: unknown) => expect(error).toBeInstanceOf(Outage),
      );
    }

    for (let round = 0; round < 3; round++) for (const { store, link } of devices) await synchronise(store, link);
    const { store: first } = devices[0]!;
    for (const { store, link } of devices) {
      expect(await synchronise(store, link)).toEqual({ pushed: 0, pulled: 0, failed: [] });
      expect(store.items).toEqual(first.items);
    }

    const reachable = new Set([...first.items.values()].map(({ record }) => textOf(record)));
    expect([...owed].filter((text) => text !== undefined && !reachable.has(text))).toEqual([]);
    const names = first.live('tag').map(({ name }) => name.toLowerCase());
    expect(new Set(names).size).toBe(names.length);
    for (const folder of first.live('folder')) {
      let id: string | null = folder.id;
      for (let depth = 0; id !== null && depth < 4; depth++) id = first.get('folder', id)?.parentId ?? null;
      expect(id).toBeNull();
    }
  });
  await fc.assert(property, { numRuns: Number(process.env['SYNC_RUNS'] ?? 300) });
});
