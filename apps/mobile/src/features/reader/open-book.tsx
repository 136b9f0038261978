import type { Book, ReadingChoices } from '@reader/core';
import type { Place } from '@reader/pages';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useObservable } from '@/ui';
import { Cover, Failure, Opening, PasswordForm } from './covers';
import { ReadingProvider } from './reading-provider';
import { takeWantedPlace } from './request';
import { openSession, type Session } from './session/session';
import type { Choose } from './session/use-choices';
import { useView } from './session/use-view';

export interface OpenBookProps {
  book: Book;
  choices: ReadingChoices;
  choose: Choose;
  focused: boolean;
  showPlain: (() => void) | null;
}

export interface SessionProps extends OpenBookProps {
  session: Session;
  /** Where the reader had been, if the book was opened at another place. */
  cameFrom: Place | null;
  originalColours: boolean;
  setOriginalColours(original: boolean): void;
}

export function OpenBook(props: OpenBookProps): ReactElement {
  const { book, choices, choose } = props;
  const [originalColours, setOriginalColours] = useState(false);
  const view = useView(choices, originalColours);
  const [started, setStarted] = useState<Pick<SessionProps, 'session' | 'cameFrom'>>();

  const start = useEffectEvent(() => {
    const wanted = takeWantedPlace(book.id);
    const saveZoom = (zoom: number): void => choose({ zoom });
    const session = openSession({ book, place: wanted ?? book.place, zoom: choices.zoom, view, saveZoom });
    setStarted({ session, cameFrom: wanted && book.lastOpenedAt ? book.place : null });
    return session.close;
  });
  useEffect(() => start(), []);
  useEffect(() => started?.session.setView(view), [started, view]);

  if (!started) return <Opening bookId={book.id} />;
  return <Phases {...props} {...started} originalColours={originalColours} setOriginalColours={setOriginalColours} />;
}

function Phases(props: SessionProps): ReactElement {
  const { book, session, showPlain } = props;
  const phase = useObservable(session.phase);
  const shown = useObservable(session.shown);
  return (
    <>
      {/* It stays through a restart of the viewer, so that a half-typed note is not lost. */}
      {shown && phase.name !== 'failed' && <ReadingProvider {...props} shown={shown} />}
      {phase.name === 'opening' && <Opening bookId={book.id} />}
      {phase.name === 'password' && (
        <Cover bookId={book.id}>
          <PasswordForm wrong={phase.wrong} onSubmit={session.retry} />
        </Cover>
      )}
      {phase.name === 'failed' && (
        <Cover bookId={book.id}>
          <Failure cause={phase.cause} onRetry={() => session.retry()} showPlain={showPlain} />
        </Cover>
      )}
    </>
  );
}
