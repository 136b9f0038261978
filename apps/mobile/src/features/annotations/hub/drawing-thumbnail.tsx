import { type Annotation, drawingPicture, type ListedAnnotation } from '@reader/core';
import { inkColour, type Size, strokePath } from '@reader/pages';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '@/ui';
import { withAnnotation } from '../records';

const HEIGHT = 72;

const Strokes = memo(function Strokes({ drawing, width, height }: { drawing: Annotation } & Size): ReactElement {
  const fill = inkColour(drawing.color, { paper: useColours().card });
  const { ground, box } = drawingPicture(drawing.strokes, { width, height });
  return (
    <Svg
      width="100%"
      height={Math.min(HEIGHT, box.h)}
      viewBox={`${box.x} ${box.y} ${box.w} ${box.h}`}
      preserveAspectRatio="xMinYMid"
    >
      {drawing.strokes.map((stroke, at) => (
        <Path key={at} d={strokePath(stroke, ground)} fill={fill} />
      ))}
    </Svg>
  );
});

/** Loads the strokes of this one drawing. Its height is fixed, so the list stays still when they arrive. */
export function DrawingThumbnail({ listed, sheet }: { listed: ListedAnnotation; sheet: Size }): ReactElement {
  const [drawing, setDrawing] = useState<Annotation>();
  useEffect(() => withAnnotation(listed.id, setDrawing), [listed.id, listed.updatedAt]);
  return (
    <View aria-hidden style={styles.frame}>
      {drawing?.id === listed.id && drawing.strokes.length > 0 && (
        <Strokes drawing={drawing} width={sheet.width} height={sheet.height} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, justifyContent: 'center' } });
