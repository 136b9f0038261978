import { globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { applyPatch, parsePatch } from 'diff';
import { fromRoot } from '../paths.ts';
import type { BuildStep } from './step.ts';

export const PATCHES = fromRoot('patches', 'pdfjs');
export const PATCHED = fromRoot('packages', 'viewer', 'generated', 'pdfjs');
const FILES = ['pdf.mjs', 'pdf.worker.mjs'];

/** pdf.js's two files, by name, with every patch applied but the one named. No patch depends on another's lines. */
export function patchedSources(leftOut?: string): Map<string, string> {
  const stock = fromRoot('node_modules', 'pdfjs-dist', 'legacy', 'build');
  const sources = new Map(FILES.map((file) => [file, readFileSync(`${stock}/${file}`, 'utf8')]));
  for (const path of globSync(`${PATCHES}/*.patch`).sort()) {
    if (basename(path, '.patch') === leftOut) continue;
    for (const patch of parsePatch(readFileSync(path, 'utf8'))) {
      const file = patch.newFileName ?? '';
      const patched = applyPatch(sources.get(file) ?? '', patch);
      if (patched === false) throw new Error(`${basename(path)} does not apply to ${file}`);
      sources.set(file, patched);
    }
  }
  return sources;
}

/** pnpm takes one patch for a package. These are one for each reason, so they are applied to a copy. */
export const pdfjsStep: BuildStep = {
  name: 'pdfjs',
  inputs: ['patches/pdfjs/*.patch', 'tools/build/pdfjs.ts'],
  output: 'packages/viewer/generated/pdfjs/pdf.mjs',
  run() {
    mkdirSync(PATCHED, { recursive: true });
    for (const [file, source] of patchedSources()) writeFileSync(`${PATCHED}/${file}`, source);
  },
};
