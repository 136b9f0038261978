import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Every file that ships with the backend is found here.

export const WEB_BUILD = join(import.meta.dirname, '../../mobile/dist');

const englishPackage = createRequire(import.meta.url).resolve('@tesseract.js-data/eng/package.json');
export const ENGLISH_RECOGNITION_DATA = join(dirname(englishPackage), '4.0.0_best_int', 'eng.traineddata.gz');
