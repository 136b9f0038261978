import type { Hit } from '@reader/pages';
import type { CallParams } from '@reader/viewer/client';
import { defineQuery } from '@/data';
import { useReading } from '@/reader/reading';
import { viewer } from '@/services/viewer/viewer';
import type { SectionFinder } from '../contents/use-contents';

/** A heading this near the top of its sheet comes before all of the page's text. */
const PAGE_HEAD = 0.08;

const useHitRects = defineQuery({
  name: 'hitRects',
  load: (request: CallParams<'locateHit'>, signal) => viewer.call('locateHit', request, signal),
});

/** A hit is looked for on its page only where a section starts part of the way down it. */
export function useHitSection(hit: Hit, sectionAt: SectionFinder): string | undefined {
  const { file } = useReading();
  const sectionDown = (y: number): string | undefined => sectionAt({ sheet: hit.sheet, x: hit.x, y }, 'line');
  const atHead = sectionDown(PAGE_HEAD);
  const isDivided = atHead !== sectionDown(1);
  const line = useHitRects(isDivided ? { file, hit } : null).value?.[0];
  return !isDivided ? atHead : line && sectionDown(line.y + line.h);
}
