import type { OpenBook, PageText } from '../../engine/open-book.ts';
import type { Emit, Mark, PageColours, SheetRects, surfaceEvents } from '../../protocol/index.ts';
import { cover, element, setData } from '../dom.ts';
import type { ShownPages } from '../layout/shown-pages.ts';
import type { PageView } from '../page-view.ts';
import type { Stage } from '../stage.ts';
import { drawMarks, type Ground, rectsOn, wash } from './marks.ts';
import { drawText } from './page-text.ts';
import { Selection } from './selection.ts';

const NO_TEXT: PageText = { words: [], passages: [], links: [] };

/** Everything that lies over the pictures: saved marks, the spotlight, the selection, links and unseen text. */
export class Overlays {
  readonly selection: Selection;
  spotlight: SheetRects | null = null;
  private readonly marks = new Map<number, Mark[]>();
  private readonly book: OpenBook;
  private readonly emit: Emit<typeof surfaceEvents>;

  constructor(book: OpenBook, emit: Overlays['emit']) {
    this.book = book;
    this.emit = emit;
    this.selection = new Selection(emit);
  }

  setMarks(sheets: readonly number[], marks: readonly Mark[]): void {
    for (const sheet of [...sheets, ...marks.map((mark) => mark.sheet)]) this.marks.set(sheet, []);
    for (const mark of marks) this.marks.get(mark.sheet)?.push(mark);
  }

  draw(stage: Stage, frames: ShownPages, colours: PageColours, isTurning: boolean): void {
    const { selection } = this;
    for (const { page } of stage.visible) {
      if (!frames.isSettled(page)) continue;
      const view = stage.viewOf(page);
      const ground = this.groundOf(view, frames);
      const marks = this.marks.get(view.source.sheet);
      const lit = this.spotlight?.sheet === view.source.sheet ? this.spotlight.rects : null;
      const selected = selection.page === page ? selection.rects : null;
      const onTap = (id: string): void => this.emit('markTapped', { id });
      const blocks = frames.blocksOf(page);
      view.draw('marks', [marks, blocks, colours.paper, colours.ink], () =>
        drawMarks(ground, marks ?? [], blocks, colours, onTap),
      );
      view.draw('spotlight', [lit], () => wash('lit', rectsOn(ground, lit ?? [])));
      view.draw('selection', [selected], () =>
        selected && selection.bareSpot
          ? [cover(element('div', 'ring'), { ...selection.bareSpot, w: 0, h: 0 })]
          : wash('chosen', rectsOn({ ...ground, side: 'whole' }, selected ?? [])),
      );
    }
    selection.follow((!isTurning && stage.visible.find(({ page }) => page === selection.page)?.box) || null);
  }

  /** Bad text never hides the picture: a page whose words or links can't be read simply has none. */
  async readText(view: PageView, frames: ShownPages, signal: AbortSignal): Promise<void> {
    await frames.settle(view.page, signal);
    const ground = this.groundOf(view, frames);
    const text = await this.book.pageText({ ...view.source, cut: ground.cut }, signal).catch(() => NO_TEXT);
    signal.throwIfAborted();
    view.words = text.words;
    view.draw('text', [text], () => drawText(ground, text, (target) => this.emit('linkTapped', target)));
    setData(view.face, 'words', text.words.length);
  }

  private groundOf({ page, source }: PageView, frames: ShownPages): Ground {
    return {
      frame: frames.at(page),
      sheet: this.book.sheets[source.sheet]!,
      side: source.side,
      cut: frames.cutOf(source.sheet),
    };
  }
}
