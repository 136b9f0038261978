import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Every file that ships with the backend is found here.

export const WEB_BUILD = join(import.meta.dirname, '../../mobile/dist');

export const BUNDLED_RECOGNITION_DATA = ['eng', 'deu', 'fra'].map((code) => {
  const manifest = createRequire(import.meta.url).resolve(`@tesseract.js-data/${code}/package.json`);
  return join(dirname(manifest), '4.0.0_best_int', `${code}.traineddata.gz`);
});
