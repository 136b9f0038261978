import { describe, expect, it } from 'vitest';
import { type Setting, typeset } from '../../test/words.ts';
import { WHOLE } from '../geometry.ts';
import { bookLabelsOf } from './book-labels.ts';
import { excerptAt } from './excerpt.ts';
import { sheetLabelsOf } from './sheet-labels.ts';

type Line = string | Setting;

const PROSE = 'Running text fills the measure from the left margin to the right';
const opens = (text: string, skip = 1): Setting => ({ text, skip });
const formula = (tag: string) => opens(`        a + b = c${tag.padStart(PROSE.length - 17)}`);

/** Each reference on the last sheet, with the sheet and the line that it leads to. */
function referencesIn(...sheets: Line[][]): string[] {
  const words = sheets.map((lines) => typeset(PROSE, ...lines, opens(PROSE)));
  const sizes = words.map(() => ({ width: 400, height: 600 }));
  const { referencesOn } = bookLabelsOf(sizes, words.map(sheetLabelsOf));
  return referencesOn(words.length - 1, words.at(-1)!).map(({ text, target: { place, label } }) => {
    const line = words[place.sheet]!.filter(({ rect }) => label && Math.abs(rect.y - label.y) < 0.001);
    return `${text} → ${place.sheet} ${line.map((word) => word.text).join(' ')}`.trim();
  });
}

describe('a reference is found', () => {
  it('to a formula, by its tag at the margin, however its dot was recognised', () => {
    expect(
      referencesIn([formula('(3.12)'), formula('(3*13)')], ['By (3.12) and (3.13), but not f(3.12) or (3.14).']),
    ).toEqual(['(3.12) → 0 a + b = c (3.12)', '(3.13) → 0 a + b = c (3*13)']);
  });

  it('to a statement, in any language, inflected, abbreviated or broken over lines', () => {
    const statements = [opens('Теорема 5. Пусть'), opens('Bemerkung 2.1 (Titel)'), opens('定理3.2 设')];
    expect(referencesIn(statements, ['по теореме 5 und Bem. 2.1 oder Bemer-', 'kung 2.1 gilt 由定理3.2'])).toEqual([
      'теореме 5 → 0 Теорема 5. Пусть',
      'Bem. 2.1 → 0 Bemerkung 2.1 (Titel)',
      'Bemerkung 2.1 → 0 Bemerkung 2.1 (Titel)',
      '由定理 3.2 → 0 定理3.2 设',
    ]);
  });

  it('to an item of a statement, and to each of a list', () => {
    const statements = [opens('Lemma 1.1 Let'), '(i) one', '(ii) two', opens('Lemma 1.2 If')];
    expect(referencesIn(statements, ['see Lemma 1.1(ii), and Lemmas 1.1 and 1.2.'])).toEqual([
      'Lemma 1.1 → 0 (ii) two',
      'Lemmas 1.1 → 0 Lemma 1.1 Let',
      'Lemmas 1.2 → 0 Lemma 1.2 If',
    ]);
  });

  it('to a bibliography, but not from an interval', () => {
    const entries = [opens('[1] A. Author, 1990.'), '[2] B. Writer, 1991.'];
    expect(referencesIn(entries, ['as in [1, 2], for x ∈ [1, 2] or on [0, 1] or [1, n]'])).toEqual([
      '[1] → 0 [1] A. Author, 1990.',
      '[2] → 0 [2] B. Writer, 1991.',
    ]);
  });

  it('to a section, by the word that the book uses for them', () => {
    const headings = [opens('2.1 Limits'), PROSE, opens('2.2 Slopes')];
    expect(referencesIn(headings, ['in oddíl 2.1 and oddílu 2.2, about 2.1 times or about 7.5'])).toEqual([
      'oddíl 2.1 → 0 2.1 Limits',
      'oddílu 2.2 → 0 2.2 Slopes',
    ]);
  });

  it('to a page by its printed number, but not to a page of another book', () => {
    const pages = ['83', '84', '85', '86'].map((number) => [opens(PROSE), opens(number)]);
    expect(referencesIn(...pages, ['as on p. 84, and not p. 300 or [7, p. 85]'])).toEqual(['p. 84 → 1']);
  });

  it('to the statement that stands in its turn, where a sentence ends with its label too', () => {
    const statements = [opens('Lemma 2.4 Let'), opens('Lemma 2.5 Let'), opens('Lemma 2.4. It follows')];
    expect(referencesIn(statements, ['by Lemma 2.4'])).toEqual(['Lemma 2.4 → 0 Lemma 2.4 Let']);
  });

  it('in the chapter’s own count, where numbers start again', () => {
    const chapter = (name: string) => [opens(`Theorem 1. ${name}`), opens(`Theorem 2. ${name}`)];
    expect(referencesIn(chapter('Old'), chapter('New'), ['by Theorem 2, and by Theorem 1 of Chapter 1'])).toEqual([
      'Theorem 2 → 1 Theorem 2. New',
    ]);
  });
});

describe('nothing is found', () => {
  it('where a line merely starts with the label', () => {
    expect(
      referencesIn(
        [PROSE, 'Lemma 1.4. Then it follows', opens('Lemma 1.5 shows that')],
        ['by Lemma 1.4 and Lemma 1.5'],
      ),
    ).toEqual([]);
  });

  it('from the end of one line of the contents and the start of the next', () => {
    expect(referencesIn([opens('2.1 Limits'), opens('2.2 Slopes')], ['Limits', '2.2 Slopes'])).toEqual([]);
  });

  it('between two equal claims, or for another book’s theorem', () => {
    const statements = [opens('Lemma 2.4 Let'), opens('Lemma 2.4 If'), opens('Lemma 2.5 Let')];
    expect(referencesIn(statements, ['by Lemma 2.4 and by Lemma 2.5 of [3]'])).toEqual([]);
  });
});

describe('an excerpt', () => {
  const words = typeset(PROSE, PROSE, opens('Figure 3. A curve', 10), opens(PROSE), opens('As Figure 3 shows'));

  it('holds a caption’s figure, at the width of its column', () => {
    const { referencesOn } = bookLabelsOf([{ width: 400, height: 600 }], [sheetLabelsOf(words)]);
    const { area, label } = excerptAt(words, WHOLE, referencesOn(0, words)[0]!.target)!;
    expect(label!.y).toBeCloseTo(0.29);
    expect(area.y).toBeCloseTo(0.08, 1);
    expect(area.y + area.h).toBeGreaterThan(0.305);
    expect([area.x, area.w]).toEqual([expect.closeTo(0.085), expect.closeTo(0.67)]);
  });

  it('passes over the end of the paragraph before, which a rough link aims into', () => {
    const rough = typeset(PROSE, PROSE.toLowerCase(), PROSE.toLowerCase(), opens('3.1 Tangents'), PROSE);
    expect(excerptAt(rough, WHOLE, { place: { sheet: 0, x: 0.1, y: 0.065 } })!.label!.y).toBeCloseTo(0.13);
  });

  it('marks the line that a link aims at, and passes on a target at the foot of a page', () => {
    expect(excerptAt(words, WHOLE, { place: { sheet: 0, x: 0.1, y: 0.28 } })!.label!.y).toBeCloseTo(0.29);
    expect(excerptAt(words, WHOLE, { place: { sheet: 0, x: 0.1, y: 0.1 } })!.label!.y).toBeCloseTo(0.29);
    expect(excerptAt(words, WHOLE, { place: { sheet: 0, x: 0.1, y: 0.9 } })).toBeNull();
  });
});
