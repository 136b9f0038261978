import { useEffect, useId } from 'react';
import { tellViewer } from '@/services/viewer/viewer';
import { useReading } from './reading';

/** In CSS pixels. */
interface Covered {
  top?: number;
  bottom?: number;
  /** Shifts the page out from under the top bar. */
  movesPage?: boolean;
}

const bars = new Map<string, Required<Covered>>();
let isDue = false;

/** Once for all the changes of one render, so that the page is not moved to and fro. */
function report(): void {
  if (isDue) return;
  isDue = true;
  queueMicrotask(() => {
    isDue = false;
    const all = [...bars.values()];
    tellViewer('setCovered', {
      top: Math.max(0, ...all.map(({ top }) => top)),
      bottom: Math.max(0, ...all.map(({ bottom }) => bottom)),
      movesPage: all.some(({ movesPage }) => movesPage),
    });
  });
}

/** Tells the viewer which edges of the screen a bar hides, so that it keeps what is being worked on clear of them. */
export function useCovered({ top = 0, bottom = 0, movesPage = false }: Covered): void {
  const id = useId();
  const { showing } = useReading();
  useEffect(() => {
    if (top === 0 && bottom === 0) return;
    bars.set(id, { top, bottom, movesPage });
    report();
    return () => {
      bars.delete(id);
      report();
    };
  }, [id, top, bottom, movesPage, showing]);
}
