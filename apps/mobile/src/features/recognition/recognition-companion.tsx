import { type ReactElement, useEffect, useMemo } from 'react';
import { useReading } from '@/reader/reading';
import { useObservable } from '@/ui';
import { RunProgress } from './run-progress';
import { useRecognition } from './use-recognition';

/** Shows a run of recognition over the page. */
export function RecognitionCompanion(): ReactElement | null {
  const { pages } = useReading();
  const recognition = useRecognition();
  const run = useObservable(recognition.run);

  // A run names its pages by number, so it ends when the book is closed or split another way.
  const numbering = useMemo(() => pages.pages.map(({ side }) => side).join(), [pages]);
  useEffect(() => () => recognition.run.get()?.cancel(), [recognition, numbering]);

  return run && <RunProgress run={run} floating />;
}
