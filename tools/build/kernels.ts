import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fromRoot } from '../paths.ts';
import type { BuildStep } from './step.ts';

const OPTIONS = [
  '-O3',
  '--enable',
  'simd',
  '--runtime',
  'stub',
  '--noAssert',
  '--use',
  'abort=',
  '--debug',
  '--disableWarning',
];
/** In WebAssembly instructions. */
const LARGEST_HELPER = 400;

async function compile(folder: string): Promise<Uint8Array> {
  // Loaded only when needed: the compiler takes a second to start.
  const { main } = await import('assemblyscript/asc');
  let binary = new Uint8Array();
  const { error, stderr } = await main(
    ['index.ts', '--baseDir', fromRoot(folder), '--outFile', 'kernels.wasm', ...OPTIONS],
    { writeFile: (_name, contents) => void (binary = new Uint8Array(contents as Uint8Array)) },
  );
  if (error) throw new Error(`The kernels in ${folder} do not compile:\n${stderr.toString()}`);
  return binary;
}

/** Puts every helper that has no loop into its callers, which engines are slow to do, or never do, themselves. */
async function inlineHelpers(binary: Uint8Array): Promise<Uint8Array> {
  const { default: binaryen } = await import('assemblyscript/binaryen');
  const { SIMD128, BulkMemory, BulkMemoryOpt, SignExt, NontrappingFPToInt, MutableGlobals } = binaryen.Features;
  const module = binaryen.readBinary(binary);
  module.setFeatures(SIMD128 | BulkMemory | BulkMemoryOpt | SignExt | NontrappingFPToInt | MutableGlobals);
  binaryen.setOptimizeLevel(3);
  binaryen.setShrinkLevel(0);
  binaryen.setFlexibleInlineMaxSize(LARGEST_HELPER);
  // A function that is already running stays in its slow first compilation, so loops must keep calling out.
  binaryen.setOneCallerInlineMaxSize(0);
  binaryen.setDebugInfo(true);
  module.optimize();
  return module.emitBinary();
}

/** A package's WebAssembly, inside a module, so that it loads the same way in Node and in a worker. */
export function kernelsStep(name: 'djvu' | 'viewer'): BuildStep {
  const [folder, output] = [`packages/${name}/assembly`, `packages/${name}/generated/kernels.js`];
  return {
    name: `${name}-kernels`,
    inputs: [`${folder}/**`, 'tools/build/kernels.ts'],
    output,
    async run() {
      const base64 = Buffer.from(await inlineHelpers(await compile(folder))).toString('base64');
      mkdirSync(dirname(fromRoot(output)), { recursive: true });
      writeFileSync(fromRoot(output), `export default '${base64}';\n`);
    },
  };
}
