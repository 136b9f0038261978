import type { ReadingChoices } from '@reader/core';
import { type BookFile, ViewerFailure } from '@reader/viewer/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import { bookCache } from '@/data';
import { recognisedRevision, recognisedSheets } from '@/services/recognition/recognised-sheets';
import { viewer } from '@/services/viewer/viewer';
import { useObservable } from '@/ui';
import type { Choose } from './use-choices';

type FoundNumbers = ReadingChoices['foundNumbers'];

/** `stamp` is that of the recognised words that they were read from, if any. */
const labelCache = bookCache<{ labels: string; stamp?: string }>('labels');

/** The first pages are drawn first, and a run of recognition is left to go on. */
const WAIT_MS = { opening: 400, recognition: 3000 };

async function readLabels(bookId: string, file: BookFile, signal: AbortSignal): Promise<FoundNumbers> {
  const [kept, stamped] = await Promise.all([labelCache.load(bookId), recognisedSheets.stamps(bookId)]);
  const stamps = new Map(stamped);
  const fresh = [...kept].filter(([sheet, { stamp }]) => stamp === stamps.get(sheet));
  const known = Object.fromEntries(fresh.map(([sheet, { labels }]) => [sheet, labels]));
  const stop = viewer.on('labelsRead', ({ path, labels: added }) => {
    // After recognition has restarted the reading, what arrives is the next call's, with other stamps.
    if (path !== file.path || signal.aborted) return;
    const entries = Object.entries(added).map(
      ([key, labels]) => [Number(key), { labels, stamp: stamps.get(Number(key)) }] as const,
    );
    // What is not kept is simply read again.
    labelCache.save(bookId, entries).catch(console.warn);
  });
  return (await viewer.call('readLabels', { file, known }, signal).finally(stop)).pageNumbers;
}

interface OpenedBook {
  bookId: string;
  file: BookFile;
  showing: number;
  found: FoundNumbers;
  choose: Choose;
}

/** Has the viewer learn the book's references and page numbers, reading each sheet's text only once. */
export function useLabels({ bookId, file, showing, found, choose }: OpenedBook): void {
  const revision = useObservable(recognisedRevision);
  const keep = useEffectEvent((foundNumbers: FoundNumbers) => {
    // Another device may have recognised the pages, and so know more.
    if (foundNumbers && JSON.stringify(foundNumbers) !== JSON.stringify(found)) choose({ foundNumbers });
  });
  const [revisionAtOpening] = useState(revision);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const report = (error: unknown): void => void (error instanceof ViewerFailure || console.warn(error));
    const timer = setTimeout(
      () => void readLabels(bookId, file, signal).then((numbers) => signal.aborted || keep(numbers), report),
      revision === revisionAtOpening ? WAIT_MS.opening : WAIT_MS.recognition,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [bookId, file, showing, revision, revisionAtOpening]);
}
