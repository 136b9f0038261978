import { clamp, pointOnPage, rectOnPage, unionOf } from '@reader/pages';
import type { ParamsOf, surfaceCalls } from '../protocol/index.ts';
import { bringClear } from './layout/aim.ts';
import { anchoredOn, boxOf, type Camera, clearBox, constrain, fitsScreen, safeBox, shifted } from './layout/camera.ts';
import type { ShownBook } from './shown-book.ts';

/** A lasting bar takes this share of the screen from the pages at most. */
const MOST_RESERVED = 1 / 3;

/** The app's bars have changed. Pages make room for one that lasts, and what the reader works on is brought clear. */
export function keepClearOfBars(
  shown: ShownBook,
  { movesPage, ...covered }: ParamsOf<typeof surfaceCalls.setCovered>,
): void {
  const { mover, navigation, scene: before } = shown;
  const safe = safeBox(before);
  // The bars of a selection or a drawing come and go without a page being turned.
  const isLasting = !movesPage && shown.overlays.selection.page === null;
  const hidden = Math.ceil(clamp(covered.bottom - before.safeArea.bottom, 0, MOST_RESERVED * safe.h));
  shown.bars = { covered, reserved: isLasting ? hidden : before.reserved };
  const scene = (shown.scene = { ...before, ...shown.bars });
  if (mover.isHeld) return;

  const { destination } = navigation;
  const lit = destination && 'area' in destination && shown.overlays.spotlight ? destination : null;
  if (scene.reserved !== before.reserved && fitsScreen(before, mover.camera)) {
    const firstLine =
      shown.frames.at(mover.camera.page).reflow && shown.reflow.holding({ x: safe.x + safe.w / 2, y: 0 });
    return shown.layOut(lit ?? firstLine ?? navigation.lastingDestination);
  }
  const wanted =
    withSelectionClear(shown) ??
    (movesPage
      ? forDrawing(shown, clearBox(scene).y - clearBox(before).y)
      : lit
        ? navigation.cameraFor(lit)
        : constrain(scene, mover.camera));
  const now = anchoredOn(scene, mover.camera, wanted.page);
  if (Math.hypot(wanted.x - now.x, wanted.y - now.y) < 0.5) return;
  if (mover.isAnimating) mover.correct(wanted);
  else mover.glide(wanted);
}

function withSelectionClear({ overlays, stage, frames, scene, mover }: ShownBook): Camera | null {
  const { page, rects, bareSpot } = overlays.selection;
  if (page === null || !stage.visible.some((laid) => laid.page === page)) return null;
  const frame = frames.at(page);
  const all = bareSpot ? { ...bareSpot, w: 0, h: 0 } : unionOf(rects.map((rect) => rectOnPage(frame, rect)));
  const { top, bottom } = frames.rangeOf(page);
  const y = Math.max(top, all.y);
  const area = { ...all, y, h: Math.min(bottom, all.y + all.h) - y };
  return bringClear(scene, anchoredOn(scene, mover.camera, page), area);
}

/** The page moves down with the top bar. One that stands in for reflowed text shows the spot that was being read. */
function forDrawing({ scene, mover, frames, reflow, navigation }: ShownBook, down: number): Camera {
  const camera = constrain(scene, shifted(mover.camera, { x: 0, y: down }));
  if (!reflow.isOn) return camera;
  const { page, place } = navigation.position;
  const onPage = anchoredOn(scene, camera, page);
  const { x, y } = pointOnPage(frames.at(page), place);
  const screen = clearBox(scene).h / boxOf(scene, onPage).h;
  return bringClear(scene, onPage, { x, y: y - screen / 4, w: 0, h: 0.75 * screen });
}
