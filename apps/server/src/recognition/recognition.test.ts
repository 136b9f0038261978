import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { backendCaller, recognitionApi, recognitionLimits } from '@reader/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findProgram } from '../../../../e2e/support/browser.ts';
import { SAMPLES } from '../../../../tools/paths.ts';
import { BUNDLED_RECOGNITION_DATA } from '../paths.ts';
import { startBackend } from '../test/backend.ts';
import { recognitionLanguages } from './languages.ts';
import { legibilityOf } from './legibility.ts';

const absent = !findProgram('pdftoppm') && !process.env['CI'];

describe.skipIf(absent)(`recognition${absent ? ' (pdftoppm is not installed)' : ''}`, async () => {
  const backend = await startBackend();
  afterAll(backend.close);
  let page: Buffer;
  beforeAll(() => {
    const topOfPage3 = ['-f', '3', '-l', '3', '-r', '200', '-H', '600'];
    page = execFileSync('pdftoppm', ['-png', '-gray', ...topOfPage3, SAMPLES.pdf]);
  });

  const call = (signal?: AbortSignal) => backendCaller(backend.address, { ...recognitionLimits, signal });
  const recognise = async (image: Buffer, language = 'eng', signal?: AbortSignal) =>
    (await call(signal)(recognitionApi.recognise, { base64: image.toString('base64'), language })).words;

  it('gives words in reading order, with their places and line ends', async () => {
    const words = await recognise(page);
    const at = words.findIndex(({ text }) => text === 'Calculus');
    const [first, next] = [words[at]!, words[at + 1]!];
    expect(first.rect.x + first.rect.w).toBeLessThan(next.rect.x);
    expect(first.rect.y).toBe(next.rect.y);
    expect(words.every(({ rect }) => rect.x + rect.w <= 1 && rect.y + rect.h <= 1.0001)).toBe(true);
    expect([first.endsLine, words.at(-1)?.endsLine]).toEqual([false, true]);
  });

  it('refuses what is no image, is damaged or is too large, and carries on', async () => {
    const vast = Buffer.from(page);
    vast.writeUInt32BE(100_000, 16);
    await expect(recognise(Buffer.from('%PDF-1.7'))).rejects.toMatchObject({ code: 'invalid' });
    await expect(recognise(vast)).rejects.toMatchObject({ code: 'too-large' });
    await expect(recognise(page.subarray(0, 100))).rejects.toThrow('The image could not be read.');
    await expect(recognise(page, 'eng', AbortSignal.timeout(50))).rejects.toThrow();
    expect(await recognise(page)).not.toEqual([]);
  });

  it('ships German and French, and takes more languages from the data folder', async () => {
    expect(await recognise(page, 'fra')).toContainEqual(expect.objectContaining({ text: 'Calculus' }));
    await expect(recognise(page, 'zul')).rejects.toMatchObject({ code: 'not-set-up' });
    const folder = join(backend.dataDir, 'tessdata');
    mkdirSync(folder);
    copyFileSync(BUNDLED_RECOGNITION_DATA[0]!, join(folder, 'zul.traineddata.gz'));
    writeFileSync(join(folder, 'chi_sim.traineddata'), 'damaged');
    const { languages } = await call()(recognitionApi.languages, {});
    const names = ['English', 'German', 'French', 'Zulu', 'Chinese (sim)'];
    expect(languages.map(({ name }) => name)).toEqual(expect.arrayContaining(names));
    await expect(recognise(page, 'chi_sim')).rejects.toMatchObject({ code: 'not-set-up' });
    expect(await recognise(page, 'zul')).toContainEqual(expect.objectContaining({ text: 'Calculus' }));
  });

  it('offers the languages that are installed, and prefers its own', () => {
    const installed = join(backend.dataDir, 'system', '5');
    mkdirSync(installed, { recursive: true });
    for (const code of ['rus', 'eng', 'osd']) writeFileSync(join(installed, `${code}.traineddata`), '');
    const found = recognitionLanguages(join(backend.dataDir, 'absent'), [join(backend.dataDir, 'system', '*')]);
    expect(found.map(({ code }) => code).sort()).toEqual(['deu', 'eng', 'fra', 'rus']);
    expect(found.filter(({ file }) => file.startsWith(installed))).toMatchObject([{ code: 'rus' }]);
  });
});

it.each([
  ['prose among badly read formulas', { theorem: [20, 95], 'x²+y': [200, 20] }, 'legible'],
  ['another script', { Kpyrna: [60, 30], cop: [10, 90] }, 'illegible'],
  ['Chinese', { 定: [100, 92] }, 'legible'],
  ['a picture', { wiii: [5, 10] }, 'sparse'],
  ['a blank page', {}, 'sparse'],
] as [string, Record<string, number[]>, string][])('judges %s', (_, kinds, expected) => {
  const words = Object.entries(kinds).flatMap(([text, [count, confidence]]) => Array(count).fill({ text, confidence }));
  expect(legibilityOf(words)).toBe(expected);
});
