import { type Annotation, drawingPicture, type ListedAnnotation } from '@reader/core';
import { inkColour, type Size, strokePath } from '@reader/pages';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { defineQuery, loadRecords } from '@/data';
import { useColours } from '@/ui';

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

const useDrawing = defineQuery({
  name: 'drawing',
  load: async ({ id }: Pick<Annotation, 'id' | 'updatedAt'>) => (await loadRecords('annotation', { ids: [id] }))[0],
});

/** Loads the strokes of this one drawing. Its height is fixed, so the list stays still when they arrive. */
export function DrawingThumbnail({ listed, sheet }: { listed: ListedAnnotation; sheet: Size }): ReactElement {
  const drawing = useDrawing({ id: listed.id, updatedAt: listed.updatedAt }).latest;
  return (
    <View aria-hidden style={styles.frame}>
      {drawing?.id === listed.id && drawing.strokes.length > 0 && (
        <Strokes drawing={drawing} width={sheet.width} height={sheet.height} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, justifyContent: 'center' } });
