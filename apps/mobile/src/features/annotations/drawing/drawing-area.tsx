import { boundsOfStrokes, type Stroke } from '@reader/core';
import { inkColour, isDarkPaper, strokePath } from '@reader/pages';
import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { PointerArea } from '@/platform/pointer-area';
import { viewer } from '@/services/viewer/viewer';
import { useColours } from '@/ui';
import * as strings from '@/ui/strings';
import type { Sketch } from './sketch';
import { type StrokePoints, type StrokeUnderWay, trackStrokes } from './stroke-tracker';

/** A stroke is drawn in stretches of this many points, so that a move redraws only the last. */
const STRETCH = 48;
/** A saved stroke stays this long, for the viewer to paint its own. */
const HANDOVER_MS = 200;
const PIXELS = { width: 1, height: 1 };

export interface Nib {
  tool: 'pen' | 'highlighter' | 'eraser' | 'scrap';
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

/** From where a stroke began to where it is now. */
const boxOf = (stroke: Stroke): ReturnType<typeof boundsOfStrokes> =>
  boundsOfStrokes([{ ...stroke, points: [...stroke.points.slice(0, 1), ...stroke.points.slice(-1)] }]);

/** Hands strokes to the sketch, and tells `show` which are still to be drawn here. */
function strokeStarter(sketch: Sketch, nibNow: () => Nib, show: (traces: Trace[]) => void) {
  let [traces, lastId] = [[] as Trace[], 0];
  const keep = (kept: Trace[]): void => show((traces = kept));

  return (points: StrokePoints): StrokeUnderWay => {
    const nib = nibNow();
    const stroke: Stroke = { tool: nib.tool === 'pen' ? 'pen' : 'highlighter', width: nib.width, points };
    const trace = { id: ++lastId, nib, stroke };
    const pages = viewer.call('pagesOnScreen', null);
    // The sketch reports a failure when it comes to need the pages.
    pages.catch(() => {});
    const sweep = nib.tool === 'eraser' ? sketch.erase(stroke, pages) : null;
    const discard = (): void => keep(traces.filter((each) => each !== trace));
    keep([...traces, trace]);
    return {
      discard,
      grown() {
        sweep?.();
        keep([...traces]);
      },
      finish() {
        if (sweep) return (sweep(), discard());
        const saving =
          nib.tool === 'scrap'
            ? sketch.scrap(boxOf(stroke), nib.colour, pages)
            : sketch.draw(stroke, nib.colour, pages);
        void saving.then(() => setTimeout(discard, HANDOVER_MS));
      },
    };
  };
}

const Stretch = memo(function Stretch({
  stroke,
  from,
  to,
}: {
  stroke: Stroke;
  from: number;
  to: number;
}): ReactElement {
  return <Path d={strokePath({ ...stroke, points: stroke.points.slice(from, to) }, PIXELS)} />;
});

function LiveStroke({ nib, stroke }: Trace): ReactElement {
  const { background: paper, outline, accent } = useColours();
  if (nib.tool === 'scrap') {
    const { x, y, w, h } = boxOf(stroke);
    return (
      <Rect x={x} y={y} width={w} height={h} fill={nib.colour} fillOpacity={0.3} stroke={accent} strokeWidth={1.5} />
    );
  }
  const { length } = stroke.points;
  const looks = {
    pen: { fill: inkColour(nib.colour, { paper }), opacity: 1 },
    highlighter: { fill: nib.colour, opacity: isDarkPaper(paper) ? 0.27 : 0.6 },
    eraser: { fill: outline, opacity: 0.3 },
  }[nib.tool];
  return (
    <G {...looks}>
      {Array.from({ length: Math.ceil(length / STRETCH) }, (_, at) => (
        <Stretch
          key={at}
          stroke={stroke}
          from={Math.max(0, at * STRETCH - 1)}
          to={Math.min(length, (at + 1) * STRETCH)}
        />
      ))}
    </G>
  );
}

/** Lies over the viewer and takes every touch. It draws a stroke until that is saved, and the viewer does from then on. */
export function DrawingArea({ sketch, nib }: { sketch: Sketch; nib: Nib }): ReactElement {
  const [traces, setTraces] = useState<Trace[]>([]);
  const latest = useRef(nib);
  useEffect(() => void (latest.current = nib));
  const tracker = useMemo(
    () =>
      trackStrokes(
        () => latest.current.stylusOnly,
        strokeStarter(sketch, () => latest.current, setTraces),
      ),
    [sketch],
  );
  useEffect(() => tracker.end, [tracker]);

  return (
    <>
      <PointerArea label={strings.annotations.drawing.surface} listener={tracker} stylusOnly={nib.stylusOnly} />
      <Svg aria-hidden width="100%" height="100%" style={styles.ink}>
        {traces.map((trace) => (
          <LiveStroke key={trace.id} {...trace} />
        ))}
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({ ink: { position: 'absolute', pointerEvents: 'none' } });
