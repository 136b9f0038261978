import type { FromViewer, KeptText, Question, Reply } from '../protocol/index.ts';
import { ViewerFailure } from '../protocol/failure.ts';

export interface Questions {
  keptText: KeptText;
  answer(id: number, reply: Reply): void;
}

/** The host's `KeptText`, from across the bridge. */
export function createQuestions(post: (message: FromViewer) => void): Questions {
  const waiting = new Map<number, (reply: Reply) => void>();
  let nextId = 0;

  const ask = <Result>(path: string, question: Question): Promise<Result> =>
    new Promise((resolve, reject) => {
      const id = nextId++;
      waiting.set(id, (reply) =>
        'error' in reply ? reject(new ViewerFailure('unreadable', reply.error)) : resolve(reply.result as Result),
      );
      post({ kind: 'question', id, path, question });
    });

  return {
    keptText: {
      recognisedStamps: (path) => ask(path, { name: 'recognisedStamps' }),
      recognisedWords: (path, sheets) => ask(path, { name: 'recognisedWords', sheets }),
      loadIndex: (path, part) => ask(path, { name: 'loadIndex', part }),
      saveIndex: (path, part, data) => ask(path, { name: 'saveIndex', part, data }),
    },
    answer(id, reply) {
      waiting.get(id)?.(reply);
      waiting.delete(id);
    },
  };
}
