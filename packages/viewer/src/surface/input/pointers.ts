import type { ShownBook } from '../shown-book.ts';
import { type Contact, Recogniser } from './recogniser.ts';
import { TouchControls } from './touch-controls.ts';

/** The browser's own click follows a lifted finger within this time. */
const ECHO_MS = 500;

const contactOf = ({ pointerId, clientX, clientY, timeStamp }: PointerEvent): Contact => ({
  id: pointerId,
  x: clientX,
  y: clientY,
  time: timeStamp,
});

/** Feeds fingers, pens and the mouse to the recogniser, or to the selection's handles. */
export function listenToPointers(shown: ShownBook): void {
  const { node } = shown.stage;
  const { selection } = shown.overlays;
  const { signal } = shown.lifetime;
  const controls = new TouchControls(shown);
  const recogniser = new Recogniser(controls);
  let handlePointer: number | null = null;
  let lastLift = -Infinity;

  function down(event: PointerEvent): void {
    const target = event.target as HTMLElement;
    if (event.button !== 0 || target.closest('.turner')) return;
    // The element under the finger may be gone before the finger is.
    if (event.isTrusted) node.setPointerCapture(event.pointerId);
    if (event.isPrimary) recogniser.cancelAll();
    const { handle } = target.dataset;
    if (handle === 'start' || handle === 'end') {
      handlePointer = event.pointerId;
      return selection.grab(handle, contactOf(event));
    }
    recogniser.down(contactOf(event));
    controls.contact = { isMouse: event.pointerType === 'mouse', tappable: target.closest('[data-tappable]') };
  }

  function move(event: PointerEvent): void {
    if (event.pointerId === handlePointer) controls.holdMove(contactOf(event));
    else recogniser.move(contactOf(event));
  }

  function up(event: PointerEvent): void {
    lastLift = event.timeStamp;
    if (event.pointerId === handlePointer) {
      handlePointer = null;
      controls.holdEnd();
    } else if (event.type === 'pointercancel') recogniser.cancel(event.pointerId);
    else recogniser.up(contactOf(event));
  }

  /** The recogniser decides what is a tap. Clicks from a keyboard or a screen reader come with no pointer, and pass. */
  function click(event: MouseEvent): void {
    const isEcho = event.isTrusted && event.timeStamp - lastLift < ECHO_MS;
    if (isEcho && (event.target as Element).closest('[data-tappable]')) event.stopPropagation();
  }

  node.addEventListener('pointerdown', down, { signal });
  node.addEventListener('pointermove', move, { signal });
  node.addEventListener('pointerup', up, { signal });
  node.addEventListener('pointercancel', up, { signal });
  node.addEventListener('click', click, { signal, capture: true });
  // WebKit starts its own pinch, magnifier and callout unless the touch itself is claimed. Elsewhere that only costs time.
  for (const type of ['contextmenu', ...('GestureEvent' in window ? ['gesturestart', 'touchmove'] : [])]) {
    node.addEventListener(type, (event) => event.preventDefault(), { signal, passive: false });
  }
  signal.addEventListener('abort', () => recogniser.stop());
}
