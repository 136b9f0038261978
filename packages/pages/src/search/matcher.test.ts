import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { typeset } from '../../test/words.ts';
import { createMatcher, hitsOf, isInvalidPattern, joinWords, rectsOfHit, type SearchQuery } from '../index.ts';

function search(mode: SearchQuery['mode'], text: string, lines: string[], matchCase = false, limit?: number) {
  const words = typeset(...lines);
  const sheet = { text: joinWords(words).text, legibility: 'sound' as const, anchors: [] };
  const spans = createMatcher({ text, mode, matchCase })!(sheet.text, limit);
  return hitsOf(0, sheet, spans, [sheet.text]).map((hit) => ({ ...hit, rects: rectsOfHit(words, hit) }));
}
const matches = (...args: Parameters<typeof search>): string[] => search(...args).map((hit) => hit.match);

describe.each(['plain', 'fuzzy', 'regex'] as const)('%s search', (mode) => {
  it.each([
    ['derivative', ['the deriva-', 'tive of']],
    ['deriva', ['the deriva-', 'tive of']],
    ['well-known', ['a well-', 'known fact']],
    ['mean value', ['the mean', 'value theorem']],
    ['ПРОИЗВОДНАЯ', ['это произ¬', 'водная']],
    ['微分方程式', ['線形 微分 方', '程式 を解く']],
  ])('finds %s across a line end', (query, lines) => {
    expect(search(mode, query, lines)).toHaveLength(1);
  });

  it.each([
    ['efficient', 'an e\uFB03cient way'],
    ['\uFB02ow', 'the flow'],
    ['Poincaré', 'Poincare\u0301 maps'],
    ['sin', '𝑠𝑖𝑛 𝑥'],
    ['سلام', '\uFEB3\uFEFC\uFEE1'],
  ])('finds %s however it is spelt', (query, line) => {
    expect(search(mode, query, [line])).toHaveLength(1);
  });

  it('obeys the case toggle and the limit', () => {
    expect(matches(mode, 'SUM', ['sum SUM sum'], true)).toEqual(['SUM']);
    expect(matches(mode, 'SUM', ['sum SUM sum'], false, 2)).toEqual(['sum', 'SUM']);
    expect(matches(mode, '', ['sum'])).toEqual([]);
  });
});

describe.each(['plain', 'fuzzy'] as const)('%s search and optional marks', (mode) => {
  it.each([
    ['Schrodinger', 'Schrödinger'],
    ['theoreme general', 'théorème général'],
    ['Poincaré', 'POINCARE'],
    ['расчет жесткости', 'Расчёт жёсткости'],
    ['αριθμος', 'Ἀριθμὸς'],
    ['كتب', 'كَتَبَ'],
    ['الاعداد', 'الأعـــداد'],
    ['ספר', 'סֵפֶר'],
    ['Grosse', 'Größe'],
    ['Łukasiewicz oeuvre', 'Lukasiewicz œuvre'],
  ])('finds %s in %s', (query, printed) => {
    expect(matches(mode, query, [`1 ${printed} 2`])).toEqual([printed]);
  });

  it('is exact with Match case', () => {
    expect(matches(mode, 'hőmérő', ['homero hőmérő'], true)).toEqual(['hőmérő']);
    expect(matches(mode, 'كتب', ['كَتَبَ'], true)).toEqual([]);
  });
});

it('tells apart letters and signs whose marks are not optional', () => {
  expect([matches('plain', 'か', ['が']), matches('plain', '=', ['≠']), matches('plain', 'कल', ['कुल'])].flat()).toEqual(
    [],
  );
});

describe('plain search', () => {
  it('finds every word of any text, with a box on it', async () => {
    const line = fc.string({ unit: fc.constantFrom(...'ab Ж(.*\\[-é語\uFB01𝑥/|'), minLength: 1 });
    await fc.assert(
      fc.property(fc.array(line), (lines) => {
        for (const word of typeset(...lines)) {
          const hits = search('plain', word.text, lines);
          expect(hits.length).toBeGreaterThan(0);
          expect(hits.every((hit) => hit.rects.length > 0)).toBe(true);
        }
      }),
    );
  });

  it('takes typed quotes and dashes for printed ones', () => {
    expect(matches('plain', "Euler's 1-2", ['Euler’s 1–2'])).toEqual(['Euler’s 1–2']);
  });

  it('marks both parts of a broken word, and gives whole words around it', () => {
    const filler = 'several further words '.repeat(3).trim();
    const [hit] = search('plain', 'derivative', [filler, 'the deriva-', 'tive of', filler]);
    expect(hit!.rects).toHaveLength(2);
    expect(hit).toMatchObject({ before: 'words several further words the ', match: 'derivative' });
    expect(hit!.after).toBe(' of several further words several');
  });

  it('narrows the mark within a run of Chinese', () => {
    expect(search('plain', '方程', ['线性微分方程'])[0]!.rects[0]!.x).toBeCloseTo(0.14);
  });
});

describe('fuzzy search', () => {
  it('allows one edit up to five letters, and two beyond', () => {
    expect(matches('fuzzy', 'limit', ['limit limits lemit lemat limited'])).toEqual(['limit', 'limits', 'lemit']);
    expect(matches('fuzzy', 'series', ['serious sorias sarcas serie'])).toEqual(['serious', 'sorias', 'serie']);
  });

  it('gives each word of a phrase its own allowance', () => {
    expect(matches('fuzzy', 'mean value', ['rnean value, meen valve'])).toEqual(['meen valve']);
  });

  it('finds the closest stretch of unspaced text, and symbols as they are', () => {
    expect(matches('fuzzy', '微分方程式', ['線形微分万程式を解く'])).toEqual(['微分万程式']);
    expect(matches('fuzzy', '∑', ['a ∑ b'])).toEqual(['∑']);
  });
});

describe('regex search', () => {
  it('refuses only a pattern that does not compile', () => {
    const invalid = (text: string, mode: SearchQuery['mode'] = 'regex') =>
      isInvalidPattern({ text, mode, matchCase: false });
    expect([invalid('[a-'), invalid('('), invalid('a\\-b'), invalid('[a-', 'plain')]).toEqual([
      true,
      true,
      false,
      false,
    ]);
    expect(createMatcher({ text: '[a-', mode: 'regex', matchCase: false })).toBeNull();
  });

  it('knows the words of any script', () => {
    expect(matches('regex', '\\bтеор\\w+', ['метеорит и теорема'])).toEqual(['теорема']);
  });

  it('places matches that follow broken words, and skips empty ones', () => {
    expect(matches('regex', '\\d*', ['al-', 'pha 12 be-', 'ta 345'])).toEqual(['12', '345']);
  });
});
