import type { PageContext } from './blocks.ts';
import { describeRow } from './lines.ts';
import type { Mark } from './ink-marks.ts';
import type { Block, WholeBlock } from './page-layout.ts';
import { piecesOf } from './pieces.ts';
import { isRule, isSpeck } from './row.ts';
import { findRows } from './rows.ts';

const SETTING = { spaceAbove: 0.2, indent: 0, align: 'centre' } as const;

/** What is written up or down the side of a page, such as an archive's stamp. */
export const stampBlockOf = (marks: Mark[], { cut }: PageContext): WholeBlock => ({
  ...SETTING,
  kind: 'whole',
  body: cut(marks),
  numbers: [],
  rowGaps: [],
  isMarginal: true,
});

/** A running head or foot: its lines, each by itself, and its rule. */
export function marginalBlocksOf(marks: Mark[], context: PageContext): Block[] {
  const { script, cut } = context;
  const { rows, strays } = findRows(marks, script);
  return [...rows, ...strays.filter((mark) => !isSpeck(mark, script.em))]
    .sort((a, b) => a.top - b.top)
    .map((item): Block => {
      if ('spans' in item)
        return isRule(item, script.em)
          ? { ...SETTING, kind: 'rule', body: cut([item]), share: 1 }
          : stampBlockOf([item], context);
      const pieces = piecesOf([describeRow(item, script)], script.em, script, cut);
      const size = Math.min(1, item.em / script.em);
      return { ...SETTING, kind: 'paragraph', pieces, size, firstIndent: 0, isMarginal: true };
    });
}
