import type { Annotation } from '@reader/core';
import { MAX_SELECTED_PAGES } from '@reader/pages';
import type { Mark } from '@reader/viewer/protocol';
import { useEffect, useRef } from 'react';
import { annotationsOnSheets, onRecordsSaved, recordsAmong } from '@/data';
import { useReading } from '@/reader/reading';
import { reportLoadFailure, withAnnotation } from '@/services/annotations';
import { useViewerEvent } from '@/services/viewer/use-viewer-event';
import { tellViewer } from '@/services/viewer/viewer';
import * as strings from '@/ui/strings';
import { AnnotationEditor } from './annotation-editor';

/** The viewer gets the marks of this many sheets on either side of the current one. */
const REACH = 4;
const MAX_LABEL_LENGTH = 200;

function markOf({ id, sheet, color, type, rect, lineRects, strokes, text }: Annotation): Mark {
  const mark = { id, sheet, colour: color };
  if (type === 'drawing') return { ...mark, kind: 'ink', strokes };
  const rects = lineRects.length > 0 ? lineRects : [rect];
  if (type === 'scrap') return { ...mark, kind: 'highlight', rects };
  const label = [strings.annotations.types[type], text?.slice(0, MAX_LABEL_LENGTH)].filter(Boolean).join(': ');
  return { ...mark, kind: type, rects, label };
}

/** A quote that runs on is marked on its further pages too, where a tap opens the same annotation. */
const marksOf = (annotation: Annotation): Mark[] => [
  markOf(annotation),
  ...(annotation.continued ?? []).map(({ sheet, rects }): Mark => ({
    id: annotation.id,
    sheet,
    colour: annotation.color,
    kind: 'highlight',
    rects,
  })),
];

const sheetsOf = ({ sheet, continued = [] }: Annotation): number[] => [sheet, ...continued.map((part) => part.sheet)];

/** These sheets, and those before them on which a quote that reaches them could start. */
const withEarlier = (sheets: number[]): number[] => [
  ...new Set(sheets.flatMap((sheet) => Array.from({ length: MAX_SELECTED_PAGES + 2 }, (_, back) => sheet - back))),
];

/** Keeps the viewer supplied with the marks near the reader, and opens the one that is tapped. */
export function PageMarks(): null {
  const { book, pages, page, showing, open, close } = useReading();
  const sheet = pages.pages[page]?.sheet ?? 0;
  const supply = useRef<(sheets: number[]) => void>(null);

  useEffect(() => {
    const sent = new Set<number>();
    let active = true;
    function send(sheets: number[]): void {
      if (sheets.length === 0) return;
      for (const each of sheets) sent.add(each);
      annotationsOnSheets(book.id, withEarlier(sheets)).then((found) => {
        const marks = found.flatMap(marksOf).filter((mark) => sheets.includes(mark.sheet));
        if (active) tellViewer('setMarks', { sheets, marks });
      }, reportLoadFailure);
    }
    supply.current = (sheets) => send(sheets.filter((each) => !sent.has(each)));
    const stop = onRecordsSaved((saved) => {
      const changed = recordsAmong(saved, 'annotation').filter((each) => each.bookId === book.id);
      send([...new Set(changed.flatMap(sheetsOf))].filter((each) => sent.has(each)));
    });
    return () => {
      active = false;
      stop();
    };
  }, [book.id, showing]);

  useEffect(() => {
    supply.current?.(Array.from({ length: 2 * REACH + 1 }, (_, at) => Math.max(0, sheet - REACH) + at));
  }, [book.id, showing, sheet]);

  useViewerEvent('markTapped', ({ id }) =>
    withAnnotation(id, (found) => open(<AnnotationEditor key={id} opened={found} onClose={close} />)),
  );
  return null;
}
