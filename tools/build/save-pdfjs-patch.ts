// Saves edits to the generated copy of pdf.js as the patch named, which may be new. Its reason, above the diff, is kept.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createPatch, FILE_HEADERS_ONLY } from 'diff';
import { PATCHED, patchedSources, PATCHES } from './pdfjs.ts';

const [name] = process.argv.slice(2);
if (!name) throw new Error('Usage: npm run save-pdfjs-patch -- NAME');

const path = `${PATCHES}/${name}.patch`;
const [reason] = existsSync(path) ? readFileSync(path, 'utf8').split(/^--- /m) : ['Why:\nShown by:\n\n'];
const edited = (file: string): string => readFileSync(`${PATCHED}/${file}`, 'utf8');
const diffs = [...patchedSources(name)]
  .filter(([file, source]) => source !== edited(file))
  .map(([file, source]) =>
    createPatch(file, source, edited(file), undefined, undefined, { context: 2, headerOptions: FILE_HEADERS_ONLY }),
  );
writeFileSync(path, reason + diffs.join(''));

for (const [file, source] of patchedSources()) {
  if (source !== edited(file)) throw new Error(`${name} is saved, but the patches together do not give ${file}`);
}
