import { OPS, type PDFPageProxy, type RenderTask } from '#pdfjs';
import { ViewerFailure } from '../../../protocol/failure.ts';
import { type CoveringImage, coveringImageOf } from './covering-image.ts';
import { toFractions } from './geometry.ts';
import { type Instructions, type OperatorList, readInstructions } from './instructions.ts';
import { joinText } from './joined-text.ts';
import { dropNeedlessClips } from './needless-clips.ts';
import type { PdfPlatform } from './platform.ts';

/** A scatter plot of half a million points. Much more would not fit in a phone's memory. */
const MOST_INSTRUCTIONS = 2_000_000;
/** As measured on a map and a scatter plot. */
const INSTRUCTION_BYTES = 160;

/** A page whose instructions pdf.js holds, ready to be drawn at any size. */
export interface InterpretedPage extends Instructions {
  page: PDFPageProxy;
  covering: CoveringImage | null;
  /** Its fonts and images, by id. Null for an image that could not be decoded. */
  objects: Map<string, object | null>;
}

export async function finishUnlessCancelled(task: RenderTask, signal: AbortSignal): Promise<void> {
  const cancel = (): void => task.cancel();
  signal.addEventListener('abort', cancel);
  await task.promise.finally(() => signal.removeEventListener('abort', cancel));
}

function objectOf(page: PDFPageProxy, id: string): Promise<[string, object | null]> {
  const pool = id.startsWith('g_') ? page.commonObjs : page.objs;
  return new Promise((resolve, reject) => pool.get(id, (found: object | null) => resolve([id, found]), reject));
}

export async function interpret(
  page: PDFPageProxy,
  platform: PdfPlatform,
  signal: AbortSignal,
): Promise<InterpretedPage> {
  signal.throwIfAborted();
  let operators: OperatorList = { fnArray: [], argsArray: [] };
  const needed = new Set<string>();
  // A drawing that skips everything. The list that `getOperatorList` gives is not the one that drawing reuses.
  const task = page.render({
    canvas: platform.createCanvas(1, 1) as unknown as HTMLCanvasElement,
    viewport: page.getViewport({ scale: 1 }),
    operationsFilter(index: number, all: OperatorList) {
      if (index >= MOST_INSTRUCTIONS) throw new ViewerFailure('over-limit', 'It has too many drawing instructions');
      if (all.fnArray[index] === OPS.dependency) needed.add((all.argsArray[index] as string[])[0]!);
      operators = all;
      return false;
    },
  });
  await finishUnlessCancelled(task, signal);
  const objects = new Map(await Promise.all([...needed].map((id) => objectOf(page, id))));
  joinText(operators, objects);
  const instructions = readInstructions(operators, toFractions(page), objects);
  // Only now, since a form's clip is also what says how far it reaches.
  dropNeedlessClips(operators);
  return { ...instructions, page, objects, covering: coveringImageOf(operators, instructions) };
}

export function interpretedBytes({ count, page }: InterpretedPage): number {
  let bytes = count * INSTRUCTION_BYTES;
  for (const [, image] of page.objs as Iterable<[string, { dataLen?: number } | null]>) bytes += image?.dataLen ?? 0;
  return bytes;
}
