import { recognitionApi, recognitionLimits } from '@reader/core';
import { Hono } from 'hono';
import { imageSize } from 'image-size';
import type { Line } from 'tesseract.js';
import type { Config } from '../config.ts';
import { jsonRoute, SMALL_BODY_BYTES } from '../http/json-route.ts';
import { limitPerMinute } from '../http/rate-limit.ts';
import { Refusal } from '../http/refusal.ts';
import { named } from '../language-names.ts';
import { recognitionLanguages } from './languages.ts';
import { isSure, legibilityOf } from './legibility.ts';
import type { Recogniser } from './recogniser.ts';

const MAX_BODY_BYTES = (recognitionLimits.imageBytes * 4) / 3 + SMALL_BODY_BYTES;
const SIGNATURES = [Buffer.from('\x89PNG', 'latin1'), Buffer.from([0xff, 0xd8, 0xff])];

interface Size {
  width: number;
  height: number;
}

export function recognitionRoutes(config: Config, recogniser: Recogniser): Hono {
  const app = new Hono();
  app.use('/ocr/*', limitPerMinute(300, config));

  jsonRoute(app, recognitionApi.languages, async () => ({
    languages: recognitionLanguages(config.TESSDATA_DIR).map(({ code }) => named(code)),
  }));

  jsonRoute(
    app,
    recognitionApi.recognise,
    async ({ base64, language: wanted }, c) => {
      const language = recognitionLanguages(config.TESSDATA_DIR).find(({ code }) => code === wanted);
      if (!language) throw new Refusal('not-set-up', `Recognition of "${wanted}" is not set up on this server.`);
      const image = Buffer.from(base64, 'base64');
      const size = checkedSize(image);
      const blocks = await recogniser.read(image, language, c.req.raw.signal);
      const lines = blocks.flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
      const legibility = legibilityOf(lines.flatMap(({ words }) => words));
      if (legibility === 'illegible') return { words: [], isLegible: false };
      const kept =
        legibility === 'sparse' ? lines.map((line) => ({ ...line, words: line.words.filter(isSure) })) : lines;
      return { words: kept.flatMap((line) => wordsOf(line, size)), isLegible: true };
    },
    MAX_BODY_BYTES,
  );
  return app;
}

/** From the header alone, before anything is decoded. */
function checkedSize(image: Buffer): Size {
  const notAnImage = new Refusal('invalid', 'The page must be a PNG or JPEG image.');
  if (!SIGNATURES.some((signature) => signature.equals(image.subarray(0, signature.length)))) throw notAnImage;
  let size: Size;
  try {
    size = imageSize(image);
  } catch {
    throw notAnImage;
  }
  if (size.width * size.height > recognitionLimits.pixels) {
    throw new Refusal('too-large', `The page has more than ${recognitionLimits.pixels / 1e6} megapixels.`);
  }
  return size;
}

/** Words take the height of their line, so that a selection is an even band. */
function wordsOf({ words, bbox: line }: Line, { width, height }: Size) {
  const printed = words.filter(({ text }) => text.trim() !== '');
  return printed.map(({ text, bbox }, index) => ({
    text: text.trim(),
    rect: { x: bbox.x0 / width, y: line.y0 / height, w: (bbox.x1 - bbox.x0) / width, h: (line.y1 - line.y0) / height },
    endsLine: index === printed.length - 1,
  }));
}
