// Changed copies of our own books must each give a result or a DjvuError. FUZZ_RUNS sets how many.
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { everyKindOfBook } from '../test/books.ts';
import { lacksDjvuLibre } from '../test/djvulibre.ts';
import { open } from '../test/files.ts';
import { DjvuError } from './index.ts';

const RUNS = Number(process.env['FUZZ_RUNS'] ?? 600);
const LONGEST_CPU_MS = 2000;
const LARGEST_MEMORY_BYTES = 512 * 2 ** 20;
/** Sizes, counts and flags sit this near a chunk's id. */
const HEADER_BYTES = 20;

const anyPlace = fc.noBias(fc.nat());
const change = fc.record({
  kind: fc.constantFrom('header', 'header', 'header', 'anywhere', 'anywhere', 'flip', 'flip', 'smear', 'copy', 'cut'),
  place: anyPlace,
  other: anyPlace,
  byte: fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.noBias(fc.nat(255))),
});
type Change = typeof change extends fc.Arbitrary<infer T> ? T : never;

function changed(file: Buffer, { kind, place, other, byte }: Change): Buffer {
  const at = place % file.length;
  if (kind === 'cut') return file.subarray(0, at + 1);
  const copy = Buffer.from(file);
  if (kind === 'header') {
    const ids = [...file.toString('latin1').matchAll(/[A-Z][A-Za-z]\w\w\0\0/g)];
    copy[(ids[place % ids.length]?.index ?? 0) + (other % HEADER_BYTES)] = byte;
  } else if (kind === 'anywhere') copy[at] = byte;
  else if (kind === 'flip') copy[at]! ^= 1 << (other % 8);
  else if (kind === 'smear') copy.fill(byte, at, Math.min(file.length, at + (other % 400)));
  else file.copy(copy, at, other % file.length, (other % file.length) + byte);
  return copy;
}

function rethrowUntyped(error: unknown): null {
  if (error instanceof DjvuError) return null;
  throw error;
}

/** Returns how many sheets were drawn. */
async function useEverything(file: Buffer): Promise<number> {
  const book = await open(file).catch(rethrowUntyped);
  if (!book) return 0;
  const sheets = Array.from({ length: Math.min(book.sheetCount, 3) }, (_, sheet) => sheet);
  await Promise.all([book.sheetSizes(), book.outline(), book.metadata(), Array.fromAsync(book.texts(sheets))]);
  let drawn = 0;
  for (const sheet of sheets) {
    const boxed = [...(await book.words(sheet)), ...(await book.links(sheet))];
    for (const { rect } of boxed)
      expect(Object.values(rect).every((part) => part > -1e-9 && part < 1 + 1e-9)).toBe(true);
    const decoded = await book.decode(sheet).catch(rethrowUntyped);
    decoded?.draw({ size: { width: 45, height: 60 } });
    const zoomed = { width: 2 * (decoded?.width ?? 0) + 40, height: 2 * (decoded?.height ?? 0) + 40 };
    if (decoded?.draw({ size: zoomed, region: { x: zoomed.width - 40, y: 0, w: 40, h: 40 } })) drawn++;
  }
  return drawn;
}

it.skipIf(lacksDjvuLibre)('survives changed files', { timeout: 120_000 + 50 * RUNS }, async () => {
  const books = everyKindOfBook();
  let [drawn, slowestMs] = [0, 0];
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(books.length - 1)),
      fc.array(change, { minLength: 1, maxLength: 3 }),
      async (book, changes) => {
        const before = process.threadCpuUsage();
        if ((await useEverything(changes.reduce(changed, books[book]!))) > 0) drawn++;
        const { user, system } = process.threadCpuUsage(before);
        slowestMs = Math.max(slowestMs, (user + system) / 1000);
        expect(slowestMs).toBeLessThan(LONGEST_CPU_MS);
      },
    ),
    { numRuns: RUNS, endOnFailure: true },
  );
  const peakBytes = process.resourceUsage().maxRSS * 1024;
  console.info(`${RUNS} inputs, ${drawn} drawn; slowest ${slowestMs.toFixed(0)} ms; peak ${peakBytes >> 20} MB`);
  expect(peakBytes).toBeLessThan(LARGEST_MEMORY_BYTES);
  // Otherwise the changes are too coarse to reach the decoders.
  expect(drawn).toBeGreaterThan(RUNS / 5);
});
