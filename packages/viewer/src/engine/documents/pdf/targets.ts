import { clamp, type Place, transform } from '@reader/pages';
import type { PDFDocumentProxy } from '#pdfjs';
import type { LinkTarget, OutlineEntry } from '../../../protocol/index.ts';
import type { Link } from '../../open-book.ts';
import { type Annotation, areasOf, commentLinks, isShown } from './comments.ts';
import { toFractions } from './geometry.ts';

type Destination = string | unknown[] | null | undefined;
type Bookmark = { title: string; dest: Destination; items: Bookmark[] };
type Explicit = [page: number | { num: number; gen: number }, view: { name: string }, ...values: (number | null)[]];

interface LinkAnnotation extends Annotation {
  url?: string;
  dest?: Destination;
  action?: string;
}

/** Which of a destination's values are its left and its top (ISO 32000, table 151). */
const CORNERS: Record<string, { left?: number; top?: number }> = {
  XYZ: { left: 0, top: 1 },
  FitH: { top: 0 },
  FitBH: { top: 0 },
  FitV: { left: 0 },
  FitBV: { left: 0 },
  FitR: { left: 0, top: 3 },
};

/** Null when the destination names nothing in this book. */
async function placeOf(pdf: PDFDocumentProxy, destination: Destination): Promise<Place | null> {
  try {
    const explicit = typeof destination === 'string' ? await pdf.getDestination(destination) : destination;
    if (!explicit) return null;
    const [target, view, ...values] = explicit as Explicit;
    const sheet = typeof target === 'number' ? target : await pdf.getPageIndex(target);
    const page = await pdf.getPage(sheet + 1);
    const [left, top] = [values[CORNERS[view.name]?.left ?? -1], values[CORNERS[view.name]?.top ?? -1]];
    const { x, y } = transform(toFractions(page), { x: left ?? 0, y: top ?? 0 });
    const [givenX, givenY] = page.rotate % 180 === 0 ? [left, top] : [top, left];
    return {
      sheet,
      x: typeof givenX === 'number' ? clamp(x, 0, 1) : 0,
      y: typeof givenY === 'number' ? clamp(y, 0, 1) : 0,
    };
  } catch {
    return null;
  }
}

export async function outlineOf(pdf: PDFDocumentProxy): Promise<OutlineEntry[]> {
  const entriesOf = (bookmarks: Bookmark[], depth: number): Promise<OutlineEntry>[] =>
    bookmarks.flatMap(({ title, dest, items }) => [
      placeOf(pdf, dest).then((place) => ({ title, depth, place })),
      ...entriesOf(items, depth + 1),
    ]);
  return Promise.all(entriesOf((await pdf.getOutline()) ?? [], 0));
}

export async function linksOf(pdf: PDFDocumentProxy, sheet: number): Promise<Link[]> {
  const named: Record<string, number> = {
    FirstPage: 0,
    PrevPage: sheet - 1,
    NextPage: sheet + 1,
    LastPage: pdf.numPages - 1,
  };
  async function targetOf({ url, dest, action = '' }: LinkAnnotation): Promise<LinkTarget | null> {
    if (url) return { url };
    const place = await placeOf(pdf, Object.hasOwn(named, action) ? [named[action], { name: 'Fit' }] : dest);
    return place && { place };
  }

  const page = await pdf.getPage(sheet + 1);
  const toSheet = toFractions(page);
  const annotations = (await page.getAnnotations()) as LinkAnnotation[];
  const links = annotations
    .filter((annotation) => annotation.subtype === 'Link' && isShown(annotation))
    .map(async (annotation) => {
      const target = await targetOf(annotation);
      return target ? areasOf(annotation, toSheet).map((rect) => ({ rect, target })) : [];
    });
  return [...commentLinks(annotations, toSheet), ...(await Promise.all(links)).flat()];
}
