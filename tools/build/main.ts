import { dictionaryStep } from './dictionary.ts';
import { kernelsStep } from './kernels.ts';
import { pdfjsStep } from './pdfjs.ts';
import { type BuildStep, runIfStale } from './step.ts';
import { viewerStep } from './viewer.ts';
import { webStep } from './web.ts';

/** What the app's bundle is made from, in order. Phone builds need these too. */
const generated: BuildStep[] = [kernelsStep('djvu'), kernelsStep('viewer'), pdfjsStep, viewerStep, dictionaryStep];

for (const step of process.argv.includes('--no-web') ? generated : [...generated, webStep]) await runIfStale(step);
