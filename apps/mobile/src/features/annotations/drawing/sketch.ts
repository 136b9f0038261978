import {
  type Annotation,
  boxOnSheet,
  hasRoom,
  newAnnotation,
  partsInside,
  revised,
  splitStroke,
  type Stroke,
  strokeOnSheet,
  strokesLeft,
  withStrokes,
} from '@reader/core';
import type { Rect, Size } from '@reader/pages';
import type { CallResult } from '@reader/viewer/client';
import pLimit from 'p-limit';
import { annotationsOnSheets, loadRecords } from '@/data';
import { newId } from '@/platform/ids';
import { saveAnnotations } from '@/services/annotations';
import { failureText } from '@/services/viewer/failure-text';
import { type Observable, observable, toast } from '@/ui';
import * as strings from '@/ui/strings';

const MAX_UNDOS = 50;
/** In screen pixels. Anything smaller was a tap. */
const LEAST_BOX = 12;

type Pages = Promise<CallResult<'pagesOnScreen'>>;

/** How to undo what one touch did to each annotation. */
type Step = Map<string, (now: Annotation) => Annotation>;

/** One visit to drawing mode. Strokes come in screen pixels, and are saved one by one, in order. */
export interface Sketch {
  draw(stroke: Stroke, colour: string, pages: Pages): Promise<void>;
  /** Keeps a box of the page as a scrap. */
  scrap(box: Rect, colour: string, pages: Pages): Promise<void>;
  /** Starts one sweep of the eraser, and gives the function to call whenever `path` has grown. */
  erase(path: Stroke, pages: Pages): () => void;
  undo(): void;
  steps: Observable<Step[]>;
}

export function createSketch(bookId: string, sheets: readonly Size[]): Sketch {
  const steps = observable<Step[]>([]);
  /** Strokes of one page, tool and colour go into one drawing. */
  const drawingIds = new Map<string, string>();
  const oneAtATime = pLimit(1);

  const inTurn = (task: () => Promise<void>): Promise<void> =>
    oneAtATime(task).catch((error: unknown) =>
      toast(strings.annotations.drawing.notSaved(failureText(error)), { tone: 'error' }),
    );

  function save(step: Step, annotation: Annotation, undone: (now: Annotation) => Annotation): void {
    if (step.size === 0) steps.set([...steps.get(), step].slice(-MAX_UNDOS));
    if (!step.has(annotation.id)) step.set(annotation.id, undone);
    saveAnnotations([annotation]);
  }

  const change = (step: Step, drawing: Annotation, strokes: Stroke[]): void =>
    save(step, withStrokes(drawing, strokes), (now) => withStrokes(now, drawing.strokes));

  const blank = (type: Annotation['type'], color: string, sheet: number): Annotation =>
    newAnnotation({ id: newId(), bookId, type, color }, { text: '', place: { sheet, x: 0, y: 0 }, rects: [] });

  async function draw(stroke: Stroke, colour: string, pages: Pages): Promise<void> {
    const step: Step = new Map();
    for (const page of await pages) {
      const [sheet, parts] = [sheets[page.frame.sheet], partsInside(stroke, page.box)];
      if (!sheet || parts.length === 0) continue;
      const key = `${page.page} ${stroke.tool} ${colour}`;
      const [begun] = await loadRecords('annotation', { ids: [drawingIds.get(key) ?? ''] });
      const drawing = begun && hasRoom(begun) ? begun : blank('drawing', colour, page.frame.sheet);
      drawingIds.set(key, drawing.id);
      change(step, drawing, [
        ...drawing.strokes,
        ...parts.flatMap((part) => splitStroke(strokeOnSheet(part, page, sheet))),
      ]);
    }
  }

  async function scrap(box: Rect, colour: string, pages: Pages): Promise<void> {
    const taken = Math.min(box.w, box.h) >= LEAST_BOX ? boxOnSheet(box, await pages) : null;
    if (!taken) return toast(strings.annotations.drawing.scrapHint);
    save(new Map(), { ...blank('scrap', colour, taken.sheet), rect: taken.rect }, (now) =>
      revised(now, { deleted: true }),
    );
    toast(strings.annotations.drawing.scrapKept, { tone: 'success' });
  }

  function erase(path: Stroke, pages: Pages): () => void {
    const step: Step = new Map();
    let done = 0;
    async function catchUp(): Promise<void> {
      if (done === path.points.length) return;
      const swept = { ...path, points: path.points.slice(Math.max(0, done - 1)) };
      done = path.points.length;
      for (const page of await pages) {
        const [sheet, parts] = [sheets[page.frame.sheet], partsInside(swept, page.box)];
        if (!sheet || parts.length === 0) continue;
        const erasers = parts.map((part) => strokeOnSheet(part, page, sheet));
        for (const drawing of await annotationsOnSheets(bookId, [page.frame.sheet])) {
          const left = erasers.reduce((strokes, eraser) => strokesLeft(strokes, eraser, sheet), drawing.strokes);
          if (left.length < drawing.strokes.length) change(step, drawing, left);
        }
      }
    }
    return () => void inTurn(catchUp);
  }

  async function undo(): Promise<void> {
    const step = steps.get().at(-1);
    if (!step) return;
    const changed = await loadRecords('annotation', { ids: [...step.keys()], withTombstones: true });
    saveAnnotations(changed.map((now) => step.get(now.id)?.(now) ?? now));
    steps.set(steps.get().slice(0, -1));
  }

  return {
    draw: (...given) => inTurn(() => draw(...given)),
    scrap: (...given) => inTurn(() => scrap(...given)),
    erase,
    undo: () => void inTurn(undo),
    steps,
  };
}
