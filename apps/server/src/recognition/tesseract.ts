import { dirname } from 'node:path';
import type { Worker as Thread } from 'node:worker_threads';
import tesseract, { type Block } from 'tesseract.js';
import { Refusal } from '../http/refusal.ts';
import type { RecognitionLanguage } from './languages.ts';

export interface Tesseract {
  language: RecognitionLanguage;
  /** After a failure, stop it and start another. */
  read(image: Buffer): Promise<Block[]>;
  /** Ends it at once, in the middle of a page if need be. */
  stop(): Promise<void>;
}

/**
 * tesseract.js has no handler for its thread's errors, never settles when language data fails to load, and then
 * throws on the thread's next message. Each would end or hang the backend, so we hold the thread ourselves.
 */
export function startTesseract(language: RecognitionLanguage): Tesseract {
  const { code, file } = language;
  const { promise: failed, reject: fail } = Promise.withResolvers<never>();
  failed.catch(() => undefined);
  let thread: Thread | undefined;
  const spawned = new Promise<Thread>((resolve) =>
    process.once('worker', (created) => resolve((thread = created.on('error', fail)))),
  );
  let loaded = false;

  function errorHandler(cause: unknown): void {
    thread?.removeAllListeners('message');
    if (loaded) fail(new Refusal('invalid', 'The image could not be read.', { cause }));
    else fail(new Refusal('not-set-up', `The server's data for "${code}" can't be loaded.`, { cause }));
  }

  const options = { langPath: dirname(file), gzip: file.endsWith('.gz'), cacheMethod: 'none', errorHandler };
  const ready = tesseract.createWorker(code, tesseract.OEM.LSTM_ONLY, options).then(async (worker) => {
    // Find columns: the library's default takes the page for one block of text.
    await worker.setParameters({ tessedit_pageseg_mode: tesseract.PSM.AUTO, user_defined_dpi: '300' });
    loaded = true;
    return worker;
  });

  return {
    language,
    async read(image) {
      const reading = ready.then((worker) => worker.recognize(image, {}, { text: false, blocks: true }));
      return (await Promise.race([failed, reading])).data.blocks ?? [];
    },
    stop: async () => void (await (await spawned).terminate()),
  };
}
