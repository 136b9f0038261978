import type { Size } from '@reader/pages';
import { hasRoomToFace } from '../../protocol/constants.ts';
import type { View } from '../../protocol/index.ts';
import { safeBox, type Scene } from './camera.ts';
import type { Arrangement, ShownPages } from './shown-pages.ts';

/** In ems. Longer lines are hard to follow. */
const LONGEST_LINE = 42;

/** `textSize` is null for pages as printed. `reserved` is as in a scene. */
export function arrangementFor(
  { turnMode, safeArea, facingPages }: View,
  viewport: Size,
  textSize: number | null,
  reserved = 0,
): Arrangement {
  const { w, h } = safeBox({ viewport, safeArea });
  const continuous = turnMode === 'scroll';
  return {
    continuous,
    facing: facingPages === true && !continuous && textSize === null && hasRoomToFace(viewport),
    wrapping:
      textSize === null
        ? null
        : {
            width: Math.floor(Math.min(w, LONGEST_LINE * textSize)),
            height: Math.floor(continuous ? h : h - reserved),
            textSize,
          },
  };
}

export type Bars = Pick<Scene, 'covered' | 'reserved'>;

export const sceneOf = (pages: ShownPages, view: View, viewport: Size, { covered, reserved }: Bars): Scene => ({
  viewport,
  safeArea: view.safeArea,
  covered,
  reserved,
  continuous: pages.arrangement.continuous,
  direction: view.split.direction,
  pageCount: pages.count,
  shapeOf: (page) => pages.at(page).size,
  wrappedShapeOf: (page) => pages.wrappedShapeOf(page),
  blocksOf: (page) => pages.blocksOf(page),
  beside: (page, by) => pages.beside(page, by),
  groupOf: (page) => pages.groupOf(page),
});
