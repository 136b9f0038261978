import type { Stroke } from '@reader/core';
import { inkColour, isDarkPaper, strokePath } from '@reader/pages';
import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
  PointerType,
} from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { viewer } from '@/services/viewer/viewer';
import { useColours } from '@/ui';
import * as strings from '@/ui/strings';
import type { Sketch } from './sketch';

/** A finger or a mouse presses evenly. */
const EVEN_PRESSURE = 0.5;
/** A stroke is drawn in pieces of this many points, so that a move redraws only the last. */
const PIECE = 48;
/** A saved stroke stays this long, for the viewer to paint its own. */
const HANDOVER_MS = 200;
const PIXELS = { width: 1, height: 1 };

export interface Nib {
  tool: 'pen' | 'highlighter' | 'eraser';
  colour: string;
  /** In screen pixels. */
  width: number;
  stylusOnly: boolean;
}

interface Trace {
  id: number;
  nib: Nib;
  /** Its points grow while the finger is down. */
  stroke: Stroke;
}

type Touch = PanGestureHandlerEventPayload & { pointerType: PointerType };

const pointOf = ({ x, y, stylusData, pointerType }: Touch): Stroke['points'][number] => [
  x,
  y,
  (pointerType === PointerType.STYLUS && stylusData?.pressure) || EVEN_PRESSURE,
];

/** Turns touches into strokes of the sketch, and tells `show` which are still to be drawn here. */
function follow(sketch: Sketch, nibNow: () => Nib, show: (traces: Trace[]) => void) {
  let [traces, lastId] = [[] as Trace[], 0];
  let held: { stroke: Stroke; grown?(): void; finish(): void } | null = null;
  const keep = (kept: Trace[]): void => show((traces = kept));

  function begin(touch: Touch): void {
    const nib = nibNow();
    if (nib.stylusOnly && touch.pointerType !== PointerType.STYLUS) return;
    const stroke: Stroke = {
      tool: nib.tool === 'pen' ? 'pen' : 'highlighter',
      width: nib.width,
      points: [pointOf(touch)],
    };
    const trace = { id: ++lastId, nib, stroke };
    const pages = viewer.call('pagesOnScreen', null);
    // The sketch reports a failure when it comes to need the pages.
    pages.catch(() => {});
    const drop = (): void => keep(traces.filter((each) => each !== trace));
    const save = (): void => void sketch.draw(stroke, nib.colour, pages).then(() => setTimeout(drop, HANDOVER_MS));
    held =
      nib.tool === 'eraser' ? { stroke, grown: sketch.erase(stroke, pages), finish: drop } : { stroke, finish: save };
    held.grown?.();
    keep([...traces, trace]);
  }

  function move(touch: Touch): void {
    if (!held) return;
    held.stroke.points.push(pointOf(touch));
    held.grown?.();
    keep([...traces]);
  }

  /** Also when the system takes the touch away: what was drawn until then is kept. */
  function end(): void {
    held?.finish();
    held = null;
  }

  return { begin, move, end };
}

const Piece = memo(function Piece({ stroke, from, to }: { stroke: Stroke; from: number; to: number }): ReactElement {
  return <Path d={strokePath({ ...stroke, points: stroke.points.slice(from, to) }, PIXELS)} />;
});

function LiveStroke({ nib, stroke }: Trace): ReactElement {
  const { background: paper, outline } = useColours();
  const { length } = stroke.points;
  const looks = {
    pen: { fill: inkColour(nib.colour, { paper }), opacity: 1 },
    highlighter: { fill: nib.colour, opacity: isDarkPaper(paper) ? 0.27 : 0.6 },
    eraser: { fill: outline, opacity: 0.3 },
  }[nib.tool];
  return (
    <G {...looks}>
      {Array.from({ length: Math.ceil(length / PIECE) }, (_, at) => (
        <Piece key={at} stroke={stroke} from={Math.max(0, at * PIECE - 1)} to={Math.min(length, (at + 1) * PIECE)} />
      ))}
    </G>
  );
}

/** Lies over the viewer and takes every touch. It draws a stroke until that is saved, and the viewer does from then on. */
export function DrawingArea({ sketch, nib }: { sketch: Sketch; nib: Nib }): ReactElement {
  const [traces, setTraces] = useState<Trace[]>([]);
  const latest = useRef(nib);
  useEffect(() => void (latest.current = nib));
  const touches = useMemo(() => follow(sketch, () => latest.current, setTraces), [sketch]);
  useEffect(() => touches.end, [touches]);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(touches.begin)
        .onUpdate(touches.move)
        .onFinalize(touches.end),
    [touches],
  );

  return (
    <GestureDetector gesture={pan}>
      <View
        role="img"
        aria-label={strings.annotations.drawing.surface}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" style={styles.ink}>
          {traces.map((trace) => (
            <LiveStroke key={trace.id} {...trace} />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ ink: { pointerEvents: 'none' } });
