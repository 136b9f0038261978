import { centreOf, clamp, type Point } from '@reader/pages';
import type { SurfaceText } from '../../protocol/index.ts';
import { element } from '../dom.ts';
import { constrain, isAtLimit, MAX_ZOOM, safeBox, shifted, zoomedAbout } from '../layout/camera.ts';
import type { Session } from '../session.ts';

const LINE_PIXELS = 16;
const ARROW_PIXELS = 80;
const KEY_ZOOM = 1.5;
/** A wheel that has been quiet this long has ended its gesture. A touchpad's coasting must turn only one page. */
const WHEEL_QUIET_MS = 120;
const WHEEL_REPEAT_MS = 350;

export function listenToKeys(session: Session): void {
  const { steering } = session;

  function nudge(way: 1 | -1): void {
    const { scene } = session;
    if (!scene.continuous && isAtLimit(scene, steering.camera, way)) return session.turn(way);
    steering.travel = way;
    steering.glide(constrain(scene, shifted(steering.camera, { x: 0, y: -way * ARROW_PIXELS })));
    session.readerMoved();
  }

  function zoomBy(factor: number): void {
    const { scene } = session;
    const zoom = clamp(steering.camera.zoom * factor, 1, MAX_ZOOM);
    steering.glide(constrain(scene, zoomedAbout(steering.camera, centreOf(safeBox(scene)), zoom)));
    session.readerMoved();
  }

  const rightwards = (): 1 | -1 => (session.scene.direction === 'rtl' ? -1 : 1);
  const actions: Record<string, (event: KeyboardEvent) => void> = {
    ArrowRight: () => session.turn(rightwards()),
    ArrowLeft: () => session.turn(rightwards() > 0 ? -1 : 1),
    ArrowDown: () => nudge(1),
    ArrowUp: () => nudge(-1),
    PageDown: () => session.turn(1),
    PageUp: () => session.turn(-1),
    ' ': ({ shiftKey }) => session.turn(shiftKey ? -1 : 1),
    Home: () => session.arrive({ page: 0 }),
    End: () => session.arrive({ page: session.scene.pageCount - 1 }),
    '+': () => zoomBy(KEY_ZOOM),
    '=': () => zoomBy(KEY_ZOOM),
    '-': () => zoomBy(1 / KEY_ZOOM),
    '0': () => zoomBy(0),
    Escape: () => {
      session.overlays.selection.clear();
      session.requestRender();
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
    const { text } = session.overlays.selection;
    if (!text) return;
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  }

  const { signal } = session.lifetime;
  addEventListener('keydown', press, { signal });
  document.addEventListener('copy', copy, { signal });
}

export function listenToWheel(session: Session): void {
  const { steering } = session;
  const { signal } = session.lifetime;
  let last = { time: -Infinity, size: 0 };
  let lastAction = -Infinity;
  let pinchEnd: ReturnType<typeof setTimeout> | undefined;

  /** Browsers report a touchpad's pinch as the wheel with Control held. */
  function zoom(centre: Point, delta: number): void {
    steering.pinch(centre, Math.exp(-clamp(delta, -30, 30) / 100), { x: 0, y: 0 });
    session.readerMoved();
    clearTimeout(pinchEnd);
    pinchEnd = setTimeout(() => {
      steering.release({ x: 0, y: 0 });
      session.requestRender();
    }, WHEEL_QUIET_MS);
  }

  function scroll(delta: Point, time: number): void {
    const axis = Math.abs(delta.x) > Math.abs(delta.y) ? 'x' : 'y';
    const size = Math.abs(delta[axis]);
    const isFresh =
      time - last.time > WHEEL_QUIET_MS || (size >= Math.max(last.size, 40) && time - lastAction > WHEEL_REPEAT_MS);
    last = { time, size };
    steering.catchFling();
    const left = steering.pan({ x: -delta.x, y: -delta.y });
    const hasMoved = Math.abs(left[axis] + delta[axis]) > 0.5;
    if (hasMoved || session.scene.continuous) session.readerMoved();
    else if (isFresh && size > 0)
      session.turn(delta[axis] > 0 === (axis === 'y' || session.scene.direction === 'ltr') ? 1 : -1);
    if (hasMoved || isFresh) lastAction = time;
  }

  function spin(event: WheelEvent): void {
    event.preventDefault();
    const unit = [1, LINE_PIXELS, session.scene.viewport.height][event.deltaMode] ?? 1;
    if (event.ctrlKey) zoom({ x: event.clientX, y: event.clientY }, event.deltaY * unit);
    else if (!steering.isPinching) scroll({ x: event.deltaX * unit, y: event.deltaY * unit }, event.timeStamp);
  }

  session.stage.node.addEventListener('wheel', spin, { signal, passive: false });
}

/** A screen reader takes the swipes for itself, so it gets a button before the pages and one after. */
export function addTurningButtons(session: Session, text: SurfaceText): void {
  for (const by of [-1, 1] as const) {
    const button = element('button', 'turner', { type: 'button' });
    button.textContent = by > 0 ? text.nextPage : text.previousPage;
    button.addEventListener('click', () => session.turn(by));
    session.stage.node[by > 0 ? 'append' : 'prepend'](button);
  }
}
