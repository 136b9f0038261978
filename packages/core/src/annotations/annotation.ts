import { type Place, type Rect, unionOf } from '@reader/pages';
import { type Annotation, newStamp } from '../records/index.ts';

export type AnnotationType = Annotation['type'];

/** What a list shows of an annotation. */
export type ListedAnnotation = Omit<Annotation, 'strokes' | 'lineRects'>;

/** Words of a page, or a bare spot with no text and no rectangles. */
export interface Passage {
  text: string;
  place: Place;
  rects: Rect[];
  continued?: Annotation['continued'];
}

export function newAnnotation(
  { id, ...fields }: Pick<Annotation, 'id' | 'bookId' | 'type' | 'color'>,
  { text, place, rects, continued }: Passage,
): Annotation {
  const stamp = newStamp(id);
  return {
    ...stamp,
    ...fields,
    sheet: place.sheet,
    rect: rects.length > 0 ? unionOf(rects) : { x: place.x, y: place.y, w: 0, h: 0 },
    lineRects: rects,
    ...(continued?.length ? { continued } : {}),
    quote: text.trim() || null,
    text: null,
    strokes: [],
    createdAt: stamp.updatedAt,
  };
}

/** A jump leaves this much of the sheet in view above an annotation. */
const HEADROOM = 0.12;

/** Its x is the middle, which decides the half of a split sheet. */
export const placeToShow = ({ sheet, rect }: ListedAnnotation): Place => ({
  sheet,
  x: rect.x + rect.w / 2,
  y: Math.max(0, rect.y - HEADROOM),
});

export interface OnPage<Kind> {
  annotation: Kind;
  /** The logical page, from 0. */
  page: number;
}

/** One book's annotations, by page and then from the top. */
export const inReadingOrder = <Kind extends ListedAnnotation>(
  annotations: readonly Kind[],
  pageOfRect: (sheet: number, rect: Rect) => number,
): OnPage<Kind>[] =>
  annotations
    .map((annotation) => ({ annotation, page: pageOfRect(annotation.sheet, annotation.rect) }))
    .sort((a, b) => a.page - b.page || a.annotation.rect.y - b.annotation.rect.y);
