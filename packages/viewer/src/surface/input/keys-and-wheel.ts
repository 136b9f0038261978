import { centreOf, clamp, type Point } from '@reader/pages';
import { TEXT_SIZES } from '../../protocol/constants.ts';
import type { SurfaceText } from '../../protocol/index.ts';
import { element } from '../dom.ts';
import { constrain, constrainCentred, isAtLimit, MAX_ZOOM, safeBox, shifted, zoomedAbout } from '../layout/camera.ts';
import type { ShownBook } from '../shown-book.ts';

const LINE_PIXELS = 16;
const ARROW_PIXELS = 80;
const KEY_ZOOM = 1.5;
/** A wheel that has been quiet this long has ended its gesture. A touchpad's coasting must turn only one page. */
const WHEEL_QUIET_MS = 120;
const WHEEL_REPEAT_MS = 350;

export function listenToKeys(shown: ShownBook): void {
  const { mover } = shown;

  function nudge(way: 1 | -1): void {
    const { scene } = shown;
    if (!scene.continuous && isAtLimit(scene, mover.camera, way)) return shown.navigation.turn(way);
    mover.travel = way;
    mover.glide(constrain(scene, shifted(mover.camera, { x: 0, y: -way * ARROW_PIXELS })));
    shown.navigation.readerMoved();
  }

  function zoomBy(factor: number): void {
    const { scene, reflow } = shown;
    if (reflow.textSize !== null)
      return void reflow.resize(factor === 0 ? TEXT_SIZES.usual : reflow.textSize + Math.sign(factor - 1));
    const zoom = clamp(mover.camera.zoom * factor, 1, MAX_ZOOM);
    mover.glide(constrainCentred(scene, zoomedAbout(mover.camera, centreOf(safeBox(scene)), zoom)));
    shown.stepper.zoomedTo(zoom);
    shown.navigation.readerMoved();
  }

  const rightwards = (): 1 | -1 => (shown.scene.direction === 'rtl' ? -1 : 1);
  const actions: Record<string, (event: KeyboardEvent) => void> = {
    ArrowRight: () => shown.navigation.turn(rightwards()),
    ArrowLeft: () => shown.navigation.turn(rightwards() > 0 ? -1 : 1),
    ArrowDown: () => nudge(1),
    ArrowUp: () => nudge(-1),
    PageDown: () => shown.navigation.turn(1),
    PageUp: () => shown.navigation.turn(-1),
    ' ': ({ shiftKey }) => shown.navigation.turn(shiftKey ? -1 : 1),
    Home: () => shown.navigation.goTo({ page: 0 }),
    End: () => shown.navigation.goTo({ page: shown.scene.pageCount - 1 }),
    '+': () => zoomBy(KEY_ZOOM),
    '=': () => zoomBy(KEY_ZOOM),
    '-': () => zoomBy(1 / KEY_ZOOM),
    '0': () => zoomBy(0),
    Escape: () => {
      if (shown.overlays.selection.page === null && shown.reflow.isLookingAtPrint) shown.reflow.returnToText();
      shown.overlays.selection.clear();
      shown.requestRender();
    },
  };

  function press(event: KeyboardEvent): void {
    const action = actions[event.key];
    const pressesButton =
      event.key === ' ' && event.target instanceof HTMLButtonElement && event.target.matches(':focus-visible');
    if (!action || pressesButton || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action(event);
  }

  function copy(event: ClipboardEvent): void {
    const { text } = shown.overlays.selection;
    if (!text) return;
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  }

  const { signal } = shown.lifetime;
  addEventListener('keydown', press, { signal });
  document.addEventListener('copy', copy, { signal });
}

export function listenToWheel(shown: ShownBook): void {
  const { mover } = shown;
  const { signal } = shown.lifetime;
  let last = { time: -Infinity, size: 0 };
  let lastAction = -Infinity;
  let pinchEnd: ReturnType<typeof setTimeout> | undefined;

  /** Browsers report a touchpad's pinch as the wheel with Control held. */
  function zoom(centre: Point, delta: number): void {
    mover.pinch(centre, Math.exp(-clamp(delta, -30, 30) / 100), { x: 0, y: 0 });
    shown.navigation.readerMoved();
    clearTimeout(pinchEnd);
    pinchEnd = setTimeout(() => shown.navigation.release({ x: 0, y: 0 }), WHEEL_QUIET_MS);
  }

  function scroll(delta: Point, time: number): void {
    const axis = Math.abs(delta.x) > Math.abs(delta.y) ? 'x' : 'y';
    const size = Math.abs(delta[axis]);
    const isFresh =
      time - last.time > WHEEL_QUIET_MS || (size >= Math.max(last.size, 40) && time - lastAction > WHEEL_REPEAT_MS);
    last = { time, size };
    mover.catchFling();
    const left = mover.pan({ x: -delta.x, y: -delta.y });
    const hasMoved = Math.abs(left[axis] + delta[axis]) > 0.5;
    if (hasMoved || shown.scene.continuous) shown.navigation.readerMoved();
    else if (isFresh && size > 0)
      shown.navigation.turn(delta[axis] > 0 === (axis === 'y' || shown.scene.direction === 'ltr') ? 1 : -1);
    if (hasMoved || isFresh) lastAction = time;
  }

  function spin(event: WheelEvent): void {
    event.preventDefault();
    const unit = [1, LINE_PIXELS, shown.scene.viewport.height][event.deltaMode] ?? 1;
    if (event.ctrlKey) zoom({ x: event.clientX, y: event.clientY }, event.deltaY * unit);
    else if (!mover.isPinching) scroll({ x: event.deltaX * unit, y: event.deltaY * unit }, event.timeStamp);
  }

  shown.stage.node.addEventListener('wheel', spin, { signal, passive: false });
}

/** A screen reader takes the swipes for itself, so it gets a button before the pages and one after. */
export function addTurningButtons(shown: ShownBook, text: SurfaceText): void {
  for (const by of [-1, 1] as const) {
    const button = element('button', 'turner', { type: 'button' });
    button.textContent = by > 0 ? text.nextPage : text.previousPage;
    button.addEventListener('click', () => shown.navigation.turn(by));
    shown.stage.node[by > 0 ? 'append' : 'prepend'](button);
  }
}
