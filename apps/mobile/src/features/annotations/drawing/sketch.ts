import {
  type Annotation,
  hasRoom,
  newAnnotation,
  pageUnder,
  splitStroke,
  type Stroke,
  strokeOnSheet,
  strokesLeft,
  withStrokes,
} from '@reader/core';
import type { Size } from '@reader/pages';
import type { CallResult } from '@reader/viewer/client';
import pLimit from 'p-limit';
import { annotationsOnSheets, loadRecords } from '@/data';
import { newId } from '@/platform/ids';
import { saveAnnotations } from '@/services/annotations';
import { failureText } from '@/services/viewer/failure-text';
import { type Observable, observable, toast } from '@/ui';
import * as strings from '@/ui/strings';

const MAX_UNDOS = 50;

type Pages = Promise<CallResult<'pagesOnScreen'>>;

/** The strokes that each drawing had before one touch changed it. */
type Step = Map<string, Stroke[]>;

/** One visit to drawing mode. Strokes come in screen pixels, and are saved one by one, in order. */
export interface Sketch {
  draw(stroke: Stroke, colour: string, pages: Pages): Promise<void>;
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

  function change(step: Step, drawing: Annotation, strokes: Stroke[]): void {
    if (step.size === 0) steps.set([...steps.get(), step].slice(-MAX_UNDOS));
    if (!step.has(drawing.id)) step.set(drawing.id, drawing.strokes);
    saveAnnotations([withStrokes(drawing, strokes)]);
  }

  async function draw(stroke: Stroke, color: string, pages: Pages): Promise<void> {
    const page = pageUnder(await pages, stroke);
    const sheet = page && sheets[page.frame.sheet];
    if (!sheet) return;
    const key = `${page.page} ${stroke.tool} ${color}`;
    const [begun] = await loadRecords('annotation', { ids: [drawingIds.get(key) ?? ''] });
    const place = { sheet: page.frame.sheet, x: 0, y: 0 };
    const drawing =
      begun && hasRoom(begun)
        ? begun
        : newAnnotation({ id: newId(), bookId, type: 'drawing', color }, { text: '', place, rects: [] });
    drawingIds.set(key, drawing.id);
    change(new Map(), drawing, [...drawing.strokes, ...splitStroke(strokeOnSheet(stroke, page, sheet))]);
  }

  function erase(path: Stroke, pages: Pages): () => void {
    const step: Step = new Map();
    let done = 0;
    async function catchUp(): Promise<void> {
      if (done === path.points.length) return;
      const swept = { ...path, points: path.points.slice(Math.max(0, done - 1)) };
      done = path.points.length;
      for (const page of await pages) {
        const sheet = sheets[page.frame.sheet];
        if (!sheet || !pageUnder([page], swept)) continue;
        const eraser = strokeOnSheet(swept, page, sheet);
        for (const drawing of await annotationsOnSheets(bookId, [page.frame.sheet])) {
          const left = strokesLeft(drawing.strokes, eraser, sheet);
          if (left.length < drawing.strokes.length) change(step, drawing, left);
        }
      }
    }
    return () => void inTurn(catchUp);
  }

  async function undo(): Promise<void> {
    const step = steps.get().at(-1);
    if (!step) return;
    const drawings = await loadRecords('annotation', { ids: [...step.keys()], withTombstones: true });
    saveAnnotations(drawings.map((drawing) => withStrokes(drawing, step.get(drawing.id) ?? [])));
    steps.set(steps.get().slice(0, -1));
  }

  return { draw: (...given) => inTurn(() => draw(...given)), erase, undo: () => void inTurn(undo), steps };
}
