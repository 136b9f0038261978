// The app's own engine on a file, with no interface. Prints one JSON object a line.
import { parseArgs } from 'node:util';
import { kernelsStep } from '../build/kernels.ts';
import { runIfStale } from '../build/step.ts';
import { OPTIONS, type Verb } from './verb.ts';

// Imported late, since they need what the build generates.
const VERBS = new Map<string, () => Promise<Verb>>([
  ['info', async () => (await import('./info.ts')).info],
  ['render', async () => (await import('./render.ts')).render],
  ['show', async () => (await import('./show.ts')).show],
  ['spreads', async () => (await import('./spreads.ts')).spreads],
  ['search', async () => (await import('./search.ts')).search],
  ['words', async () => (await import('./words.ts')).words],
]);

try {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: OPTIONS });
  const [name = '', path, ...rest] = positionals;
  const load = VERBS.get(name);
  if (!load || !path) throw new Error(`Usage: inspect ${[...VERBS.keys()].join('|')} BOOK [options]`);
  await runIfStale(kernelsStep('djvu'));
  await runIfStale(kernelsStep('viewer'));
  const verb = await load();
  for await (const line of verb({ path, rest, options: values })) console.log(JSON.stringify(line));
} catch (error) {
  console.error((error instanceof Error ? error.message : String(error)).split('\n')[0]);
  process.exitCode = 1;
}
