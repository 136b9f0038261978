import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { backendCaller, recognitionApi, recognitionLimits } from '@reader/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findProgram } from '../../../../e2e/support/browser.ts';
import { SAMPLES } from '../../../../tools/paths.ts';
import { ENGLISH_RECOGNITION_DATA } from '../paths.ts';
import { startBackend } from '../test/backend.ts';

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

  it('takes more languages from the data folder', async () => {
    await expect(recognise(page, 'deu')).rejects.toMatchObject({ code: 'not-set-up' });
    const folder = join(backend.dataDir, 'tessdata');
    mkdirSync(folder);
    copyFileSync(ENGLISH_RECOGNITION_DATA, join(folder, 'deu.traineddata.gz'));
    writeFileSync(join(folder, 'chi_sim.traineddata'), 'damaged');
    const { languages } = await call()(recognitionApi.languages, {});
    expect(languages.map(({ name }) => name)).toEqual(['English', 'Chinese (sim)', 'German']);
    await expect(recognise(page, 'chi_sim')).rejects.toMatchObject({ code: 'not-set-up' });
    expect(await recognise(page, 'deu')).toContainEqual(expect.objectContaining({ text: 'Calculus' }));
  });
});
