import { execFileSync } from 'node:child_process';

export interface PrintedWord {
  text: string;
  /** Left, top, right and bottom, in points. */
  box: [number, number, number, number];
}

export type Line = PrintedWord[];

const ENTITIES: Record<string, string> = { lt: '<', gt: '>', amp: '&', quot: '"', apos: "'" };

const INVISIBLE = /[\u00AD\u200B]/g;

function wordsIn(line: string): Line {
  return [...line.matchAll(/<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g)].map((match) => ({
    text: match[5]!.replace(INVISIBLE, '').replace(/&(\w+);/g, (_, name: string) => ENTITIES[name] ?? ''),
    box: [Number(match[1]), Number(match[2]), Number(match[3]), Number(match[4])],
  }));
}

/** The lines of each page of a PDF, as Poppler reads them. */
export function printedLines(pdfPath: string): Line[][] {
  const layout = execFileSync('pdftotext', ['-bbox-layout', pdfPath, '-'], { encoding: 'utf8' });
  return layout
    .split('<page ')
    .slice(1)
    .map((page) =>
      page
        .split('<line ')
        .slice(1)
        .map((line) => wordsIn(line).filter((word) => word.text))
        .filter((line) => line.length > 0),
    );
}
