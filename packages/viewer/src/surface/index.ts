import type { Engine } from '../engine/open-book.ts';
import { ViewerFailure } from '../protocol/failure.ts';
import type { Emit, Handlers, surfaceCalls, surfaceEvents } from '../protocol/index.ts';
import { keepClearOfBars } from './bars.ts';
import { excerptImage } from './excerpt.ts';
import { addTurningButtons, listenToKeys, listenToWheel } from './input/keys-and-wheel.ts';
import { listenToPointers } from './input/pointers.ts';
import { rectIn } from './layout/camera.ts';
import { pageImage } from './page-image.ts';
import { printedTypeSize } from './reflow/type-size.ts';
import { ShownBook } from './shown-book.ts';
import './surface.css';

/** The pages that a reader sees and touches. It shows one book at a time, and fills the viewport. */
export function createSurface(
  root: HTMLElement,
  engine: Engine,
  emit: Emit<typeof surfaceEvents>,
): Handlers<typeof surfaceCalls> {
  let shown: ShownBook | null = null;
  let opening = new AbortController();
  addEventListener('resize', () => shown?.remeasure());

  function hide(): null {
    opening.abort();
    shown?.close();
    shown = null;
    return null;
  }

  function required(): ShownBook {
    if (!shown) throw new ViewerFailure('cancelled', 'No book is on show');
    return shown;
  }

  /** An order that crosses with the closing of its book has nothing left to do. */
  const order =
    <Params>(act: (shown: ShownBook, params: Params) => void) =>
    (params: Params): null => {
      if (shown) act(shown, params);
      shown?.render();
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
      shown = new ShownBook(root, book, engine.parallelism, params, emit);
      listenToPointers(shown);
      listenToKeys(shown);
      listenToWheel(shown);
      addTurningButtons(shown, params.text);
      return { sheets: [...book.sheets] };
    },
    hide,
    setView: order((open, view) => open.setView(view)),
    goTo: order((open, destination) => open.navigation.goTo(destination)),
    turn: order((open, { by }) => open.navigation.turn(by)),
    setCovered: order(keepClearOfBars),
    showPrinted: order(({ reflow }, isHeld) => (isHeld ? reflow.holdPrinted() : reflow.returnToText())),
    printedTypeSize: (_, signal) => printedTypeSize(required(), signal),
    setMarks: order((open, { sheets, marks }) => open.overlays.setMarks(sheets, marks)),
    spotlight: order((open, target) => open.navigation.spotlight(target)),
    clearSelection: order((open) => open.overlays.selection.clear()),
    rereadText: order((open) => open.stage.forgetWords()),
    pageImage: (params, signal) => pageImage(required(), params, signal),
    excerpt: (params, signal) => excerptImage(required(), params, signal),
    setPageNames: order((open, names) => open.stage.setPageNames(names)),
    findSplit: ({ sheet }, signal) => required().findings.split(sheet, signal),
    firstPlaceInView: () => required().navigation.firstPlaceInView,
    pagesOnScreen() {
      const open = required();
      open.halt();
      return open.stage.visible.map(({ page, box }) => {
        const range = open.frames.rangeOf(page);
        const [top, bottom] = [Math.max(0, range.top), Math.min(1, range.bottom)];
        const shown = rectIn(box, { x: 0, y: top, w: 1, h: bottom - top });
        return { page: Math.floor(page), box, shown, frame: open.frames.at(page) };
      });
    },
  };
}
