import { type Page, type Place, type ReflowedBlock } from '@reader/pages';
import type { OpenBook, PageText } from '../../engine/open-book.ts';
import type { Emit, Mark, PageColours, SheetRects, SurfaceText, surfaceEvents } from '../../protocol/index.ts';
import { cover, element, setData } from '../dom.ts';
import type { ShownPages } from '../layout/shown-pages.ts';
import type { PageView } from '../page-view.ts';
import { enlargeButton, smallBlocksOf } from '../reflow/small-blocks.ts';
import type { Stage } from '../stage.ts';
import { drawMarks, type Ground, type MarkActions, rectsOn, wash } from './marks.ts';
import { drawText } from './page-text.ts';
import { Selection } from './selection.ts';

const NO_TEXT: PageText = { words: [], passages: [], links: [] };

export interface OverlayActions {
  text: SurfaceText;
  showInk(place: Place): void;
  enlarge(page: number, block: ReflowedBlock): void;
}

/** Everything that lies over the pictures: saved marks, the spotlight, the selection, links and unseen text. */
export class Overlays {
  readonly selection: Selection;
  spotlight: SheetRects | null = null;
  private readonly marks = new Map<number, Mark[]>();
  private readonly book: OpenBook;
  private readonly emit: Emit<typeof surfaceEvents>;

  private readonly actions: OverlayActions;

  constructor(book: OpenBook, emit: Overlays['emit'], actions: OverlayActions) {
    this.actions = actions;
    this.book = book;
    this.emit = emit;
    this.selection = new Selection(book, emit);
  }

  setMarks(sheets: readonly number[], marks: readonly Mark[]): void {
    for (const sheet of [...sheets, ...marks.map((mark) => mark.sheet)]) this.marks.set(sheet, []);
    for (const mark of marks) this.marks.get(mark.sheet)?.push(mark);
  }

  /** Whether anything was saved on this page's sheet. */
  hasMarks({ sheet }: Page): boolean {
    return this.marks.get(sheet)?.[0] !== undefined;
  }

  draw(stage: Stage, frames: ShownPages, colours: PageColours, isTurning: boolean): void {
    const { selection } = this;
    for (const { page } of stage.visible) {
      if (!frames.isSettled(page)) continue;
      const view = stage.viewOf(page);
      const ground = this.groundOf(view, frames);
      const marks = this.marks.get(view.source.sheet);
      const lit = this.spotlight?.sheet === view.source.sheet ? this.spotlight.rects : null;
      const selected = selection.rectsOn(page);
      const bareSpot = selection.page === page ? selection.bareSpot : null;
      const { text, showInk, enlarge } = this.actions;
      const actions: MarkActions = {
        onTap: (id) => this.emit('markTapped', { id }),
        onShowInk: (at) => showInk({ sheet: view.source.sheet, ...at }),
        inkLabel: text.showDrawing,
      };
      view.draw('blocks', [ground.frame], () =>
        smallBlocksOf(ground.frame)
          .filter(({ rect }) => rect.y < ground.range.bottom && rect.y + rect.h > ground.range.top)
          .map((block) => enlargeButton(block, text.enlarge, () => enlarge(page, block))),
      );
      const blocks = frames.blocksOf(page);
      view.draw('marks', [marks, ground.frame, blocks, colours.paper, colours.ink], () =>
        drawMarks(ground, marks ?? [], blocks, colours, actions),
      );
      view.draw('spotlight', [lit], () => wash('lit', rectsOn(ground, lit ?? [])));
      view.draw('selection', [selected, bareSpot], () =>
        bareSpot
          ? [cover(element('div', 'ring'), { ...bareSpot, w: 0, h: 0 })]
          : wash('chosen', rectsOn({ ...ground, side: 'whole' }, selected ?? [])),
      );
    }
    selection.follow(isTurning ? [] : stage.visible);
  }

  /** Bad text never hides the picture: a page whose words or links can't be read simply has none. */
  async readText(view: PageView, frames: ShownPages, signal: AbortSignal): Promise<void> {
    await frames.settle(view.page, signal);
    const ground = this.groundOf(view, frames);
    const text = await this.book.pageText({ ...view.source, cut: ground.cut }, signal).catch(() => NO_TEXT);
    signal.throwIfAborted();
    view.words = text.words;
    view.draw('text', [text], () =>
      drawText(ground, text, (target) =>
        'comments' in target ? this.emit('commentTapped', target) : this.emit('linkTapped', target),
      ),
    );
    setData(view.face, 'words', text.words.length);
  }

  private groundOf({ page, source }: PageView, frames: ShownPages): Ground {
    return {
      frame: frames.at(page),
      sheet: this.book.sheets[source.sheet]!,
      side: source.side,
      cut: frames.cutOf(source.sheet),
      range: frames.rangeOf(page),
    };
  }
}
