import type { PointerEvent, ReactElement } from 'react';
import type { PointerAreaProps } from './pointer-area';
import type { PointerSample } from './pointer-sample';

function sampleOf({ pointerId, pointerType, pressure, nativeEvent }: PointerEvent): PointerSample {
  const isStylus = pointerType === 'pen';
  return {
    id: pointerId,
    x: nativeEvent.offsetX,
    y: nativeEvent.offsetY,
    isStylus,
    pressure: (isStylus && pressure) || undefined,
  };
}

/** A browser tells the kind of every pointer, which the gesture library does not pass on. */
export function PointerArea({ label, listener }: PointerAreaProps): ReactElement {
  return (
    <div
      role="img"
      aria-label={label}
      style={{ position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none', pointerEvents: 'auto' }}
      onPointerDown={(event) => {
        if (event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        listener.down(sampleOf(event));
      }}
      onPointerMove={(event) => listener.move(sampleOf(event))}
      onLostPointerCapture={({ pointerId }) => listener.up(pointerId)}
      onContextMenu={(event) => event.preventDefault()}
    />
  );
}
