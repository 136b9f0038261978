import { frameOf } from '@reader/pages';
import { expect, test, vi } from 'vitest';
import { Pictures } from './pictures.ts';
import type { PictureTask } from './plan.ts';

vi.mock('../dom.ts', () => ({
  element: () => ({ insertBefore() {}, remove() {} }),
  cover: (node: unknown) => node,
}));

const FRAME = frameOf({ sheet: 0, side: 'whole' }, { width: 400, height: 400 });

const tileAt = (x: number, width: number): PictureTask => ({
  kind: 'tile',
  page: 0,
  need: 'now',
  size: { width, height: width },
  tile: { x, y: 0, w: 500, h: 500 },
});

function keptOfTwoTiles(wanted: PictureTask[], spare: number): string[] {
  const pictures = new Pictures();
  pictures.add('left', tileAt(0, 4000), FRAME, []);
  pictures.add('right', tileAt(3500, 4000), FRAME, []);
  pictures.keep(new Map(wanted.map((task, at) => [`new ${at}`, task])), spare);
  return ['left', 'right'].filter((key) => pictures.get(key));
}

test('an old tile stays through a pinch, then only where its successor is awaited', () => {
  expect(keptOfTwoTiles([], 16)).toEqual(['left', 'right']);
  expect(keptOfTwoTiles([tileAt(7500, 8000)], 16)).toEqual(['right']);
  expect(keptOfTwoTiles([tileAt(7500, 8000)], 0)).toEqual([]);
});
