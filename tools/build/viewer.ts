import { createHash } from 'node:crypto';
import { globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { fromRoot } from '../paths.ts';
import { pdfDataFiles } from './pdf-data.ts';
import type { BuildStep } from './step.ts';

const SOURCE = fromRoot('packages', 'viewer', 'src');

const BUNDLING = {
  bundle: true,
  write: false,
  minify: true,
  format: 'iife',
  target: ['safari16.4', 'chrome117'],
  outdir: fromRoot('generated'),
  // Libraries reach for these only under Node.
  external: ['node:*', 'crypto'],
  logOverride: { 'empty-import-meta': 'silent' },
} satisfies BuildOptions;

export interface Pack {
  bytes: Buffer;
  index: Record<string, [offset: number, length: number]>;
}

/** esbuild leaves the letters in a regular expression as they are, and one of them doubles a script's size in memory. */
const asAscii = (script: string): Buffer =>
  Buffer.from(script.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`));

/** Everything that the page loads on demand, end to end in one file: a phone then has one asset to find. */
export async function buildPack(): Promise<Pack> {
  const entryPoints = globSync(`${SOURCE}/**/*.worker.ts`).sort();
  const workers = await build({ ...BUNDLING, entryPoints, entryNames: '[name]' });
  const files = [
    ...workers.outputFiles.map(({ path, text }) => ({ name: basename(path), contents: asAscii(text) })),
    ...[...pdfDataFiles()].map(([name, path]) => ({ name, contents: readFileSync(path) })),
  ];
  const index: Pack['index'] = {};
  let offset = 0;
  for (const { name, contents } of files) {
    index[name] = [offset, contents.length];
    offset += contents.length;
  }
  return { bytes: Buffer.concat(files.map(({ contents }) => contents)), index };
}

/** One self-contained page that can reach no network, and runs no script but its own and its workers. */
export async function buildPage(entry: string, pack: Pack): Promise<string> {
  const define = {
    PACK_INDEX: JSON.stringify(pack.index),
    PACK_HASH: JSON.stringify(createHash('sha256').update(pack.bytes).digest('base64')),
  };
  const { outputFiles } = await build({ ...BUNDLING, entryPoints: [entry], define });
  const output = (extension: string): string => outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? '';
  // esbuild escapes "</script" itself. An HTML comment opener would also upset the parser.
  const script = output('.js').replaceAll('<!--', '\\x3C!--');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval' blob:`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src blob: data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">',
    `<style>${output('.css')}</style></head><body><script>${script}</script></body></html>`,
  ].join('');
}

export const viewerStep: BuildStep = {
  name: 'viewer',
  inputs: ['packages/{viewer,djvu,pages}/{src,generated}/**', 'tools/build/{viewer,pdf-data}.ts'],
  output: 'apps/mobile/generated/viewer.pack',
  async run() {
    const pack = await buildPack();
    const html = await buildPage(`${SOURCE}/main.ts`, pack);
    const folder = fromRoot('apps', 'mobile', 'generated');
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${folder}/viewer-html.ts`, `export const viewerHtml: string = ${JSON.stringify(html)};\n`);
    writeFileSync(`${folder}/viewer.pack`, pack.bytes);
  },
};
