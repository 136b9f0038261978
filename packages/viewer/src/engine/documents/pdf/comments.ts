import { boundsOf, type Matrix, type Rect, transform } from '@reader/pages';
import type { Comment } from '../../../protocol/shapes.ts';
import type { Link } from '../../open-book.ts';

/** As pdf.js gives it. */
export interface Annotation {
  id: string;
  subtype: string;
  annotationFlags: number;
  rect: [number, number, number, number] | null;
  /** The four corners of each line that a highlight covers. */
  quadPoints?: ArrayLike<number> | null;
  titleObj?: { str: string };
  contentsObj?: { str: string };
  richText?: { str: string } | null;
  inReplyTo?: string | null;
  replyType?: string;
  /** Set on an entry that only records a change of status, such as Accepted. */
  state?: unknown;
}

/** ISO 32000, table 165. */
const HIDDEN_FLAG = 2;

/** Their contents describe them, or repeat another annotation's. */
const NOT_COMMENTS = new Set([
  'Link',
  'Popup',
  'Widget',
  'Screen',
  'Movie',
  'RichMedia',
  '3D',
  'PrinterMark',
  'Watermark',
]);

/** pdf.js does not draw a hidden annotation, but still lists it. */
export const isShown = ({ annotationFlags }: Annotation): boolean => (annotationFlags & HIDDEN_FLAG) === 0;

/** In fractions of the sheet: each line of a highlight, or else the annotation's whole box. */
export function areasOf({ rect, quadPoints }: Annotation, toSheet: Matrix): Rect[] {
  const values = Array.from(quadPoints ?? rect ?? []);
  const points = Array.from({ length: values.length / 2 }, (_, at) =>
    transform(toSheet, { x: values[2 * at]!, y: values[2 * at + 1]! }),
  );
  return Array.from({ length: Math.ceil(points.length / 4) }, (_, at) => boundsOf(points.slice(4 * at, 4 * at + 4)));
}

const commentOf = ({ titleObj, contentsObj, richText }: Annotation): Comment => ({
  author: titleObj?.str.trim() ?? '',
  text: (contentsObj?.str || richText?.str || '').replace(/\r\n?/g, '\n').trim(),
});

/** What other programs' comments say, each with its replies. pdf.js draws them with the page. */
export function commentLinks(annotations: Annotation[], toSheet: Matrix): Link[] {
  const byId = new Map(annotations.map((annotation) => [annotation.id, annotation]));
  const threads = new Map<Annotation, Comment[]>();
  for (const annotation of annotations) {
    // A member of a group has the words of the group's first.
    if (NOT_COMMENTS.has(annotation.subtype) || annotation.state || annotation.replyType === 'Group') continue;
    const comment = commentOf(annotation);
    if (!comment.text) continue;
    // A set's loop takes in what is added to it, and ends even if the replies run in a circle.
    const line = new Set([annotation]);
    for (const { inReplyTo } of line) line.add(byId.get(inReplyTo ?? '') ?? annotation);
    const first = [...line].at(-1)!;
    const thread = threads.get(first) ?? [];
    threads.set(first, first === annotation ? [comment, ...thread] : [...thread, comment]);
  }
  return [...threads]
    .filter(([first]) => isShown(first))
    .flatMap(([first, comments]) => areasOf(first, toSheet).map((rect) => ({ rect, target: { comments } })));
}
