import {
  type ByteRange,
  type Encoding,
  MAX_BATCHES_IN_FLIGHT,
  PACK_PATH,
  type Question,
  type ReadAnswer,
  type Reply,
} from '../protocol/index.ts';
import type { ViewerHost } from './types.ts';

export interface BookServer {
  allow(path: string): void;
  answer(ranges: ByteRange[], encoding: Encoding): Promise<ReadAnswer[]>;
  reply(path: string, question: Question): Promise<Reply>;
}

const NOT_OPEN = { error: 'That file is not an open book' };

const failure = (error: unknown): { error: string } => ({
  error: error instanceof Error ? error.message : String(error),
});

/** Serves the pack and the books that the app has named in a call, and nothing else of the app's storage. */
export function createBookServer({ read, keptText }: ViewerHost): BookServer {
  const allowed = new Set([PACK_PATH]);
  let batches = 0;

  async function answerOne(range: ByteRange, encoding: Encoding): Promise<ReadAnswer> {
    if (!allowed.has(range.path)) return NOT_OPEN;
    try {
      return { bytes: await read(range, encoding) };
    } catch (error) {
      return failure(error);
    }
  }

  async function answer(ranges: ByteRange[], encoding: Encoding): Promise<ReadAnswer[]> {
    if (batches >= MAX_BATCHES_IN_FLIGHT) return ranges.map(() => ({ error: 'Too many reads at once' }));
    batches++;
    const answers = await Promise.all(ranges.map((range) => answerOne(range, encoding)));
    batches--;
    return answers;
  }

  async function resultOf(path: string, question: Question): Promise<unknown> {
    switch (question.name) {
      case 'recognisedStamps':
        return keptText.recognisedStamps(path);
      case 'recognisedWords':
        return keptText.recognisedWords(path, question.sheets);
      case 'loadIndex':
        return keptText.loadIndex(path, question.part);
      case 'saveIndex':
        return keptText.saveIndex(path, question.part, question.data);
    }
  }

  const reply = async (path: string, question: Question): Promise<Reply> =>
    allowed.has(path) && path !== PACK_PATH
      ? resultOf(path, question).then((result) => ({ result }), failure)
      : NOT_OPEN;

  return { allow: (path) => void allowed.add(path), answer, reply };
}
