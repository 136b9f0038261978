import { type ReactElement, useEffect, useMemo } from 'react';
import { useReading } from '@/reader/reading';
import { useObservable } from '@/ui';
import { RunProgress } from './run-progress';
import { useRecognition } from './use-recognition';

/** Keeps the viewer supplied with the open book's recognised words, and shows a run over the page. */
export function RecognitionCompanion(): ReactElement | null {
  const { pages, position, search, showing } = useReading();
  const recognition = useRecognition();
  const run = useObservable(recognition.run);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const supplying = recognition.supply(position.get().place.sheet, signal);
    search.waitFor(supplying.catch((error) => void (signal.aborted || console.warn(error))));
    return () => controller.abort();
  }, [recognition, position, search, showing]);

  // A run names its pages by number, so it ends when the book is closed or split another way.
  const numbering = useMemo(() => pages.pages.map(({ side }) => side).join(), [pages]);
  useEffect(() => () => recognition.run.get()?.cancel(), [recognition, numbering]);

  return run && <RunProgress run={run} floating />;
}
