import type { Book, ReadingChoices } from '@reader/core';
import type { Place } from '@reader/pages';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { takeWantedPlace } from '@/reader/request';
import type { Choose } from '@/reader/use-choices';
import { useView } from '@/reader/use-view';
import { viewBook, type ViewedBook } from '@/reader/viewed-book';
import { useObservable } from '@/ui';
import { ReadingProvider } from './reading-provider';
import { StatusScreen, Failure, Opening, PasswordForm } from './status-screens';

export interface OpenBookProps {
  book: Book;
  choices: ReadingChoices;
  choose: Choose;
  focused: boolean;
  showPlain: (() => void) | null;
}

export interface ViewedBookProps extends OpenBookProps {
  viewed: ViewedBook;
  /** Where the reader had been, if the book was opened at another place. */
  cameFrom: Place | null;
  originalColours: boolean;
  setOriginalColours(original: boolean): void;
}

export function OpenBook(props: OpenBookProps): ReactElement {
  const { book, choices, choose } = props;
  const [originalColours, setOriginalColours] = useState(false);
  const view = useView(choices, originalColours);
  const [started, setStarted] = useState<Pick<ViewedBookProps, 'viewed' | 'cameFrom'>>();

  const start = useEffectEvent(() => {
    const wanted = takeWantedPlace(book.id);
    const saveZoom = (zoom: number): void => choose({ zoom });
    const viewed = viewBook({ book, place: wanted ?? book.place, zoom: choices.zoom, view, saveZoom });
    setStarted({ viewed, cameFrom: wanted && book.lastOpenedAt ? book.place : null });
    return viewed.close;
  });
  useEffect(() => start(), []);
  useEffect(() => started?.viewed.setView(view), [started, view]);

  if (!started) return <Opening bookId={book.id} />;
  return <Phases {...props} {...started} originalColours={originalColours} setOriginalColours={setOriginalColours} />;
}

function Phases(props: ViewedBookProps): ReactElement {
  const { book, viewed, showPlain } = props;
  const phase = useObservable(viewed.phase);
  const shown = useObservable(viewed.shown);
  return (
    <>
      {/* It stays through a restart of the viewer, so that a half-typed note is not lost. */}
      {shown && phase.name !== 'failed' && <ReadingProvider {...props} shown={shown} />}
      {phase.name === 'opening' && <Opening bookId={book.id} />}
      {phase.name === 'password' && (
        <StatusScreen bookId={book.id}>
          <PasswordForm wrong={phase.wrong} onSubmit={viewed.retry} />
        </StatusScreen>
      )}
      {phase.name === 'failed' && (
        <StatusScreen bookId={book.id}>
          <Failure cause={phase.cause} onRetry={() => viewed.retry()} showPlain={showPlain} />
        </StatusScreen>
      )}
    </>
  );
}
