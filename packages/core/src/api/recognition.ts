import { z } from 'zod';
import { rect } from '../records/fields.ts';
import { endpoint, noInput } from './endpoint.ts';
import { languageSchema } from './language.ts';

export const recognitionLimits = { imageBytes: 12 * 1024 ** 2, pixels: 25_000_000, timeoutMs: 120_000 } as const;

export const recognisedWordSchema = z.object({ text: z.string(), rect, endsLine: z.boolean() });

export const recognitionApi = {
  languages: endpoint('GET', '/ocr/languages', noInput, z.object({ languages: z.array(languageSchema) })),
  /** Takes a PNG or JPEG. The words' rectangles are in fractions of the image. An illegible page has none. */
  recognise: endpoint(
    'POST',
    '/ocr/page',
    z.object({ base64: z.string(), language: languageSchema.shape.code }),
    z.object({ words: z.array(recognisedWordSchema), isLegible: z.boolean().default(true) }),
  ),
};
