import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ENGLISH_RECOGNITION_DATA } from '../paths.ts';

export interface RecognitionLanguage {
  code: string;
  file: string;
}

/** English, and whatever the data folder holds. Its own English replaces ours. `osd` is no language. */
export function recognitionLanguages(folder: string): RecognitionLanguage[] {
  const files = new Map([['eng', ENGLISH_RECOGNITION_DATA]]);
  for (const name of existsSync(folder) ? readdirSync(folder).sort() : []) {
    const code = /^(\w+)\.traineddata(\.gz)?$/.exec(name)?.[1];
    if (code && code !== 'osd') files.set(code, join(folder, name));
  }
  return Array.from(files, ([code, file]) => ({ code, file }));
}
