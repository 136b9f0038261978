import type { Page, Size } from '@reader/pages';

/**
 * For each page, the pages that show with it, in reading order. The halves of a sheet face each other as they were
 * printed. The cover is alone, and so is a sheet wider than it is high.
 */
export function facingGroups(pages: readonly Page[], sheets: readonly Size[]): (readonly number[])[] {
  const isUpright = (page: Page): boolean =>
    page.side === 'whole' && sheets[page.sheet]!.width <= sheets[page.sheet]!.height;
  const groups: number[][] = [];
  while (groups.length < pages.length) {
    const at = groups.length;
    const [page, next] = [pages[at]!, pages[at + 1]];
    const faces = next && (next.sheet === page.sheet || (at > 0 && isUpright(page) && isUpright(next)));
    const group = faces ? [at, at + 1] : [at];
    groups.push(...group.map(() => group));
  }
  return groups;
}
