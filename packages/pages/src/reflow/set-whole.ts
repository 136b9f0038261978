import { boxAround } from '../layout/boxes.ts';
import type { WholeBlock } from '../layout/page-layout.ts';
import { heightOf, widthOf } from '../print/blobs.ts';
import type { Galley, Measure } from './galley.ts';
import { shortened, type Sizes } from './set-paragraph.ts';

/** In ems. */
const NUMBER_GAP = 0.8;

/** Sets a block as large as fits, up to the size of the text. `tallest` is the most that a screenful can show of it. */
export function setWhole(galley: Galley, block: WholeBlock, measure: Measure, tallest: number, sizes: Sizes): void {
  const { body, numbers, rowGaps } = block;
  const width = measure.right - measure.left;
  const edges = [body.top, ...rowGaps, body.bottom];
  const tallestRow = Math.max(...edges.slice(1).map((edge, at) => edge - edges[at]!));
  const fitting = (length: number): number => Math.min(sizes.textSize / sizes.em, width / length, tallest / tallestRow);
  const numberWidth = numbers.length > 0 ? Math.max(...numbers.map(widthOf)) + NUMBER_GAP * sizes.em : 0;
  // One number goes under its formula sooner than make it smaller. Several must each stay by their line.
  const isUnder = numbers.length === 1 && fitting(widthOf(body) + numberWidth) < 0.95 * fitting(widthOf(body));
  const beside = isUnder ? [] : numbers;
  const reserved = isUnder ? 0 : numberWidth;
  const scale = fitting(widthOf(body) + reserved);

  const slack = width - (widthOf(body) + reserved) * scale;
  const wanted = {
    start: shortened(block.indent) * sizes.textSize,
    centre: (width - widthOf(body) * scale) / 2,
    end: slack,
  }[block.align];
  const all = boxAround([body, ...beside]);
  const top = galley.y;
  const heightAt = (y: number): number => top + (y - all.top) * scale;
  const to = galley.place(body, measure.left + Math.min(wanted, slack), heightAt(body.top), scale);
  galley.wholes.push({ printed: body, to, scale });
  for (const number of beside) {
    galley.nextLine();
    galley.place(number, measure.right - widthOf(number) * scale, heightAt(number.top), scale);
  }
  const isClear = (y: number): boolean => beside.every((number) => y <= number.top || y >= number.bottom);
  // A formula is turned in the middle only if no screenful could hold it.
  if (heightOf(all) * scale > 0.4 * Math.min(tallest, 2 * width))
    galley.breaks.push(...rowGaps.filter(isClear).map(heightAt));
  if (!isUnder) return galley.endLineAt(heightAt(all.bottom));

  const [number] = numbers as [(typeof numbers)[number]];
  const own = fitting(widthOf(number));
  galley.nextLine();
  galley.endLineAt(
    galley.place(number, measure.right - widthOf(number) * own, to.bottom + 0.15 * sizes.textSize, own).bottom,
  );
}
