import type { Engine } from '../engine/open-book.ts';
import { ViewerFailure } from '../protocol/failure.ts';
import type { Emit, Handlers, surfaceCalls, surfaceEvents } from '../protocol/index.ts';
import { addTurningButtons, listenToKeys, listenToWheel } from './input/keys-and-wheel.ts';
import { listenToPointers } from './input/pointers.ts';
import { pageImage } from './page-image.ts';
import { Session } from './session.ts';
import './surface.css';

/** The pages that a reader sees and touches. It shows one book at a time, and fills the viewport. */
export function createSurface(
  root: HTMLElement,
  engine: Engine,
  emit: Emit<typeof surfaceEvents>,
): Handlers<typeof surfaceCalls> {
  let session: Session | null = null;
  let opening = new AbortController();
  addEventListener('resize', () => session?.remeasure());

  function hide(): null {
    opening.abort();
    session?.close();
    session = null;
    return null;
  }

  function shown(): Session {
    if (!session) throw new ViewerFailure('cancelled', 'No book is on show');
    return session;
  }

  /** An order that crosses with the closing of its book has nothing left to do. */
  const order =
    <Params>(act: (session: Session, params: Params) => void) =>
    (params: Params): null => {
      if (session) act(session, params);
      session?.render();
      return null;
    };

  return {
    async show(params, signal) {
      hide();
      const attempt = (opening = new AbortController());
      signal.addEventListener('abort', () => attempt.abort());
      const book = await engine.open(params.file, params.known.sheets, attempt.signal);
      if (attempt.signal.aborted) {
        book.release();
        throw new ViewerFailure('cancelled');
      }
      session = new Session(root, book, engine.parallelism, params, emit);
      listenToPointers(session);
      listenToKeys(session);
      listenToWheel(session);
      addTurningButtons(session, params.text);
      return { sheets: [...book.sheets] };
    },
    hide,
    setView: order((open, view) => open.setView(view)),
    goTo: order((open, destination) => open.arrive(destination)),
    turn: order((open, { by }) => open.turn(by)),
    setMarks: order((open, { sheets, marks }) => open.overlays.setMarks(sheets, marks)),
    spotlight: order((open, target) => open.spotlight(target)),
    clearSelection: order((open) => open.overlays.selection.clear()),
    rereadText: order((open) => open.stage.forgetWords()),
    pageImage: (params, signal) => pageImage(shown(), params, signal),
    findSplit: ({ sheet }, signal) => shown().findings.split(sheet, signal),
    pagesOnScreen() {
      const open = shown();
      open.halt();
      return open.stage.visible.map(({ page, box }) => ({ page, box, frame: open.frames.at(page) }));
    },
  };
}
