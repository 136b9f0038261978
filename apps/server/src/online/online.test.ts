import { backendCaller, type OnlineHelpers, onlineHelpersOver } from '@reader/core';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { findProgram } from '../../../../e2e/support/browser.ts';
import { readConfig } from '../config.ts';
import { answerError } from '../http/refusal.ts';
import { startBackend } from '../test/backend.ts';
import { fixedHelpers } from '../test/fixed-helpers.ts';
import { serveOnLoopback, startUpstreams } from '../test/upstreams.ts';
import { onlineRoutes } from './routes.ts';

const upstreams = await startUpstreams();
afterAll(upstreams.close);
beforeEach(() => void upstreams.calls.splice(0));

async function helpersWith(env: Record<string, string>): Promise<OnlineHelpers> {
  const backend = await startBackend(env);
  onTestFinished(backend.close);
  return onlineHelpersOver(backendCaller(backend.address));
}

describe('translate', () => {
  it('runs Apertium, on text that stays text', async ({ skip }) => {
    skip(!findProgram('apertium') && !process.env['CI'], 'Apertium is not installed');
    const online = await helpersWith({});
    expect(await online.languagePairs()).toContainEqual({
      from: { code: 'eng', name: 'English' },
      to: { code: 'spa', name: 'Spanish' },
    });
    expect(await online.translate('The number is small. $(x) [^]', 'eng', 'spa')).toBe(
      'El número es pequeño. $(x) [^]',
    );
    await expect(online.translate('word', '-V', 'spa')).rejects.toMatchObject({ code: 'not-set-up' });
  });

  it('calls LibreTranslate where its address is set', async () => {
    const online = await helpersWith({ LIBRETRANSLATE_URL: upstreams.address, LIBRETRANSLATE_KEY: 'key' });
    expect(await online.languagePairs()).toMatchObject([{ from: { name: 'English' }, to: { name: 'Russian' } }]);
    expect(await online.translate('slope', 'en', 'ru')).toBe('slope from en to ru');
    await expect(online.translate('x'.repeat(5001), 'en', 'ru')).rejects.toMatchObject({ code: 'invalid' });
    await expect(online.translate('x'.repeat(70_000), 'en', 'ru')).rejects.toMatchObject({ code: 'too-large' });
  });
});

describe('lookupMetadata', () => {
  it('finds the book of an ISBN in Crossref, and not its chapters', async () => {
    expect(await (await helpersWith(upstreams.env)).lookupMetadata({ isbn: '978-0-306-40615-7' })).toEqual([
      {
        title: 'Sums, Slopes and Areas: A First Course',
        authors: ['Ada Gödel', 'The Slope Group'],
        subjects: ['Analysis'],
        sequence: 'Pebble Texts',
        publisher: 'Rise & Run',
        year: 1998,
        isbn: '9780306406157',
        language: 'en',
      },
    ]);
  });

  it('finds titles, and asks Open Library for what Crossref lacks', async () => {
    const online = await helpersWith(upstreams.env);
    expect(await online.lookupMetadata({ title: 'sums' })).toMatchObject([{ year: null }, { year: 1998 }]);
    expect(await online.lookupMetadata({ isbn: '0-8044-2957-x' })).toMatchObject([{ publisher: 'Night Press' }]);
  });

  it('asks Open Library when Crossref fails, and names the failure if that has nothing', async () => {
    const online = await helpersWith({ ...upstreams.env, CROSSREF_URL: `${upstreams.address}/throttled` });
    expect(await online.lookupMetadata({ title: 'owls' })).toMatchObject([{ title: 'Optics for Owls' }]);
    await expect(online.lookupMetadata({ title: 'zebras' })).rejects.toThrow('Crossref is busy');
  });

  it('gives the catalogues the operator’s address', async () => {
    const online = await helpersWith({ ...upstreams.env, CONTACT_EMAIL: 'ada@example.org' });
    await online.lookupMetadata({ title: 'zebras' });
    expect(upstreams.calls.map(({ agent }) => agent)).toEqual(
      Array(2).fill('djvu-pdf-reader (mailto:ada@example.org)'),
    );
  });

  it('sends no bad ISBN, and reads one with its label', async () => {
    const online = await helpersWith(upstreams.env);
    for (const isbn of ['none', '978-0'])
      await expect(online.lookupMetadata({ isbn })).rejects.toThrow('10 or 13 digits');
    expect(upstreams.calls).toEqual([]);
    expect(await online.lookupMetadata({ isbn: 'ISBN-13: 978-0-306-40615-7' })).toHaveLength(1);
  });
});

describe('searchBooks', () => {
  it('reads the arXiv and Open Library formats', async () => {
    const online = await helpersWith(upstreams.env);
    expect(await online.searchBooks('preprints', '"Optics" (slopes')).toEqual([
      {
        title: 'Optics of slopes with n < 1',
        authors: ['Emmy Möbius'],
        year: 2027,
        url: `${upstreams.address}/abs/2701.00001v1`,
        fileUrl: `${upstreams.address}/pdf/2701.00001v1`,
      },
    ]);
    expect(await online.searchBooks('books', 'optics')).toMatchObject([
      { title: 'Optics for Owls', authors: ['Tawny Strix'], year: 1954, url: `${upstreams.address}/works/OL1W` },
      { authors: [], year: null, url: `${upstreams.address}/works/OL2W` },
    ]);
  });

  it('keeps the marks of C++ and C#, and no operator', async () => {
    const online = await helpersWith(upstreams.env);
    for (const provider of ['preprints', 'books'] as const)
      await online.searchBooks(provider, 'C++17, C# OR +linear+maps');
    expect(upstreams.calls.map(({ url }) => url.searchParams.get('search_query') ?? url.searchParams.get('q'))).toEqual(
      ['all:"c++17" AND all:"c#" AND all:or AND all:linear AND all:maps', '"c++17" "c#" or linear maps'],
    );
  });

  it('asks arXiv once in three seconds, and turns away what would wait too long', async () => {
    const online = await helpersWith(upstreams.env);
    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => online.searchBooks('preprints', 'zebras')),
    );
    expect(results).toContainEqual({ status: 'fulfilled', value: [] });
    expect(results).toContainEqual({ status: 'rejected', reason: expect.objectContaining({ code: 'busy' }) });
    const gaps = upstreams.calls.slice(1).map(({ at }, index) => at - upstreams.calls[index]!.at);
    expect(gaps.length).toBeGreaterThan(1);
    expect(Math.min(...gaps)).toBeGreaterThan(2990);
  });

  it.each([
    ['throttled', 'arXiv is busy. Try again in a minute.'],
    ['garbled', 'arXiv sent an answer that could not be read.'],
    ['malformed', 'arXiv refused the query.'],
  ])('names the cause of a %s call', async (query, message) => {
    const online = await helpersWith(upstreams.env);
    await expect(online.searchBooks('preprints', query)).rejects.toMatchObject({ code: 'upstream-failed', message });
  });
});

it('says what is not set up, and what to do', async () => {
  vi.stubEnv('PATH', '/nonexistent');
  onTestFinished(() => void vi.unstubAllEnvs());
  const online = await helpersWith({});
  await expect(online.languagePairs()).rejects.toThrow('Translation is not set up on this server.');
  await expect(online.lookupMetadata({ title: 'a' })).rejects.toThrow('Whoever runs it can set CROSSREF_URL');
  await expect(online.searchBooks('books', 'a')).rejects.toMatchObject({ code: 'not-set-up' });
});

it('carries each helper over its route, and limits the calls of a minute', async () => {
  const routes = onlineRoutes(readConfig({}), fixedHelpers).onError(answerError);
  const { address, close } = await serveOnLoopback(routes);
  onTestFinished(close);
  const callEach = ({ languagePairs, translate, lookupMetadata, searchBooks }: OnlineHelpers) =>
    Promise.all([languagePairs(), translate('a', 'en', 'es'), lookupMetadata({ isbn: '1' }), searchBooks('web', 'a')]);
  const online = onlineHelpersOver(backendCaller(address));
  for (let round = 0; round < 15; round++) expect(await callEach(online)).toEqual(await callEach(fixedHelpers));
  await expect(online.languagePairs()).rejects.toMatchObject({ code: 'too-many-requests' });
});
