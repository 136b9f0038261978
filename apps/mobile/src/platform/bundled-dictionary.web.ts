import { keptAsset } from './kept-asset';

const AFTER_START_MS = 3000;

const archive = keptAsset(require('../../generated/dictionary.zip'), 'low');

export const readBundledDictionary = async (): Promise<Uint8Array> =>
  new Uint8Array(await (await archive()).arrayBuffer());

// Fetched, but not opened, once the app has started: Define must work if the network goes later.
setTimeout(() => archive().catch(console.warn), AFTER_START_MS);
