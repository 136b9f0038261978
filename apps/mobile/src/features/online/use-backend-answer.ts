import { type OnlineHelpers, onlineHelpersOver } from '@reader/core';
import { useEffect, useMemo, useState } from 'react';
import { callBackend } from '@/features/sync/backend';

export const onlineHelpers = (signal?: AbortSignal): OnlineHelpers => onlineHelpersOver(callBackend({ signal }));

export type Answer<Value> =
  { state: 'waiting' } | { state: 'answered'; value: Value } | { state: 'failed'; error: unknown; retry(): void };

/** Asks again whenever `ask` changes, and drops the question before. */
export function useBackendAnswer<Value>(ask: (signal: AbortSignal) => Promise<Value>): Answer<Value> {
  const [attempt, setAttempt] = useState(0);
  const question = useMemo(() => ({ ask, attempt }), [ask, attempt]);
  const [last, setLast] = useState<{ question: object; answer: Answer<Value> }>();

  useEffect(() => {
    const controller = new AbortController();
    const settle = (answer: Answer<Value>) => controller.signal.aborted || setLast({ question, answer });
    question.ask(controller.signal).then(
      (value) => settle({ state: 'answered', value }),
      (error: unknown) => settle({ state: 'failed', error, retry: () => setAttempt(question.attempt + 1) }),
    );
    return () => controller.abort();
  }, [question]);

  return last?.question === question ? last.answer : { state: 'waiting' };
}
