import { globSync } from 'node:fs';
import { basename } from 'node:path';
import { fromRoot } from '../paths.ts';

const PATTERNS = [
  'pdfjs-dist/cmaps/*.bcmap',
  'pdfjs-dist/standard_fonts/Foxit{Symbol,Dingbats}.pfb',
  'pdfjs-dist/wasm/{jbig2,openjpeg}.wasm',
  '@expo-google-fonts/{arimo,cousine,tinos}/{400Regular,700Bold}{,_Italic}/*.ttf',
];

/** The paths of the character maps, fonts and image decoders that a PDF may need, by file name. */
export function pdfDataFiles(): Map<string, string> {
  const paths = globSync(PATTERNS, { cwd: fromRoot('node_modules') }).sort();
  return new Map(paths.map((path) => [basename(path), fromRoot('node_modules', path)]));
}
