import { expect, it } from 'vitest';
import { endsInBrokenWord, withWordJoined } from './page-end';

const said = (text: string) => ({ text, spot: null });

it('says a word whole that a page end breaks', () => {
  expect(['a compu-', 'a sum -', 'a sum'].map((text) => endsInBrokenWord(said(text)))).toEqual([true, false, false]);
  expect(withWordJoined(said('a compu-'), [said('tation, as here.'), said('Next.')])).toEqual([
    said('a computation,'),
    [said('as here.'), said('Next.')],
  ]);
  expect(withWordJoined(said('a compu-'), [said('Figure 2.')])).toEqual([said('a compu-'), [said('Figure 2.')]]);
});
