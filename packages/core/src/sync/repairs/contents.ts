import { nameKey } from '../../library/names.ts';
import type { TocEntry } from '../../records/index.ts';
import { isDated, timeOf, UNDATED } from '../../records/parts.ts';
import type { Draft } from './draft.ts';
import { byId, followMerges, groupsOf } from './twins.ts';

/** Two builds can place one heading a little apart, as when their recognised words differ. */
const SAME_LINE = 0.02;

const createdAt = (entry: TocEntry): number => timeOf(entry, UNDATED);

/** Contents that two devices built, or read from the same file, become one. What only one of them has stays. */
export function mergeDoubledContents(draft: Draft): void {
  const entries = draft.all('tocEntry').filter(({ deleted }) => !deleted);
  for (const onSheet of groupsOf(entries, ({ bookId, place, title }) => `${bookId} ${place?.sheet ?? title}`)) {
    /** Each with the times of the builds that it stands for, so that two entries of one build stay two. */
    const keepers: { entry: TocEntry; builds: number[] }[] = [];
    for (const entry of onSheet.sort((a, b) => createdAt(a) - createdAt(b) || a.order - b.order || byId(a, b))) {
      const keeper = keepers.find((other) => !other.builds.includes(createdAt(entry)) && isSame(other.entry, entry));
      if (keeper?.builds.push(createdAt(entry))) {
        draft.change('tocEntry', entry.id, { deleted: true, mergedInto: keeper.entry.id });
      } else keepers.push({ entry, builds: [createdAt(entry)] });
    }
  }
  followMerges(draft, 'tocEntry');
}

function isSame(a: TocEntry, b: TocEntry): boolean {
  const isApart = (axis: 'x' | 'y'): boolean => Math.abs((a.place?.[axis] ?? 0) - (b.place?.[axis] ?? 0)) > SAME_LINE;
  if (isApart('x') || isApart('y') || a.parentId === b.id || b.parentId === a.id) return false;
  if (nameKey(a.title) === nameKey(b.title)) return true;
  const oneIsRenamed = isDated(a, 'title') !== isDated(b, 'title');
  return oneIsRenamed && a.order === b.order && (a.parentId === null) === (b.parentId === null);
}
