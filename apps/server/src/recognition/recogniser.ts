import type { Block } from 'tesseract.js';
import { Refusal } from '../http/refusal.ts';
import type { RecognitionLanguage } from './languages.ts';
import { startTesseract, type Tesseract } from './tesseract.ts';

const MAX_QUEUED_PAGES = 4;
const PAGE_TIMEOUT_MS = 100_000;
const IDLE_MS = 60_000;

/** Runs Tesseract on one page at a time. Its thread is kept between the pages of a book, and ended when idle. */
export class Recogniser {
  #engine: Tesseract | undefined;
  #lastInQueue: Promise<unknown> = Promise.resolve();
  #queued = 0;
  #idleTimer: NodeJS.Timeout | undefined;

  async read(image: Buffer, language: RecognitionLanguage, cancelled: AbortSignal): Promise<Block[]> {
    if (this.#queued >= MAX_QUEUED_PAGES) throw new Refusal('busy', 'The server is busy. Try again in a minute.');
    this.#queued++;
    clearTimeout(this.#idleTimer);
    const reading = this.#lastInQueue.then(() => this.#readNow(image, language, cancelled));
    this.#lastInQueue = reading.catch(() => undefined);
    try {
      return await reading;
    } finally {
      if (--this.#queued === 0) this.#idleTimer = setTimeout(() => void this.close(), IDLE_MS).unref();
    }
  }

  async close(): Promise<void> {
    const engine = this.#engine;
    this.#engine = undefined;
    await engine?.stop();
  }

  async #readNow(image: Buffer, language: RecognitionLanguage, cancelled: AbortSignal): Promise<Block[]> {
    const stopped = new Refusal('busy', 'Recognition took too long on this page.');
    if (cancelled.aborted) throw stopped;
    if (this.#engine?.language.file !== language.file) await this.close();
    this.#engine ??= startTesseract(language);

    const { promise: interrupted, reject } = Promise.withResolvers<never>();
    const interrupt = (): void => reject(stopped);
    const timer = setTimeout(interrupt, PAGE_TIMEOUT_MS);
    cancelled.addEventListener('abort', interrupt);
    try {
      return await Promise.race([this.#engine.read(image), interrupted]);
    } catch (error) {
      await this.close();
      throw error;
    } finally {
      clearTimeout(timer);
      cancelled.removeEventListener('abort', interrupt);
    }
  }
}
