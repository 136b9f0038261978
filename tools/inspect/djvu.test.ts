import { expect, it } from 'vitest';
import { SAMPLES } from '../paths.ts';
import { openBook } from './open.ts';

const outlineOf = async (path: string) => (await openBook({ path, rest: [], options: {} })).outline();

it('puts each bookmark of a book of spreads on the half that holds its heading', async () => {
  const [single, spreads] = [await outlineOf(SAMPLES.djvu), await outlineOf(SAMPLES.scanWithText)];
  const pages = spreads.map(({ place }) => 2 * place!.sheet + (place!.x < 0.5 ? 0 : 1));
  expect(pages).toEqual(single.map(({ place }) => place!.sheet));
  expect(pages.filter((page) => page % 2 === 1).length).toBeGreaterThan(2);
});
