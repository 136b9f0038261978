import {
  type Annotation,
  drawingPicture,
  type ListedAnnotation,
  pieceOf,
  pieceSize,
  quoteBesidePiece,
} from '@reader/core';
import { inkColour, type Size, strokePath } from '@reader/pages';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { defineQuery, loadRecords } from '@/data';
import { imageSource } from '@/services/viewer/pictures';
import { radii, Text, useColours } from '@/ui';
import { loadPiecePicture } from './piece-picture';

/** More than fills a card's lines, and spares laying out a whole essay. */
const SHOWN_CHARACTERS = 500;
const MAX_HEIGHT = 200;
/** Print is shown a little larger than on paper. */
const SCALE = 1.3;

const usePiece = defineQuery({
  name: 'annotationPiece',
  keepSeconds: 60,
  async load({ id, sheet }: Pick<Annotation, 'id' | 'updatedAt'> & { sheet: Size }, signal) {
    const [whole] = await loadRecords('annotation', { ids: [id] });
    return { whole, picture: whole && (await loadPiecePicture(whole, sheet, signal)) };
  },
});

const Strokes = memo(function Strokes({ drawing, width, height }: { drawing: Annotation } & Size): ReactElement {
  const fill = inkColour(drawing.color, { paper: useColours().card });
  const { ground, box } = drawingPicture(drawing.strokes, { width, height });
  return (
    <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.w} ${box.h}`} preserveAspectRatio="xMinYMid">
      {drawing.strokes.map((stroke, at) => (
        <Path key={at} d={strokePath(stroke, ground)} fill={fill} />
      ))}
    </Svg>
  );
});

/** An annotation's quote, its piece of the page and its text. A piece has its room before it arrives, so the list stays still. */
export function CardContent({ annotation, sheet }: { annotation: ListedAnnotation; sheet: Size }): ReactElement {
  const { id, updatedAt, text } = annotation;
  const piece = pieceOf(annotation, sheet);
  const { value } = usePiece(piece && { id, updatedAt, sheet });
  const { whole, picture } = value ?? {};
  const strokes = whole && !picture && whole.strokes.length > 0 ? whole : null;
  const size = piece && (!value || picture || strokes) ? pieceSize(piece, sheet) : null;
  const quote = size ? quoteBesidePiece(annotation) : annotation.quote;
  return (
    <>
      {quote ? (
        <Text variant="quote" numberOfLines={4}>
          {quote.slice(0, SHOWN_CHARACTERS)}
        </Text>
      ) : null}
      {size && (
        <View
          aria-hidden
          style={[
            styles.piece,
            { width: size.width * Math.min(SCALE, MAX_HEIGHT / size.height), aspectRatio: size.width / size.height },
          ]}
        >
          {picture && (
            <Image
              testID="page-piece"
              accessibilityLabel=""
              source={imageSource({ ...picture, type: 'image/jpeg' })}
              recyclingKey={id}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
          {strokes && <Strokes drawing={strokes} width={sheet.width} height={sheet.height} />}
        </View>
      )}
      {text ? <Text numberOfLines={4}>{text.slice(0, SHOWN_CHARACTERS)}</Text> : null}
    </>
  );
}

const styles = StyleSheet.create({ piece: { maxWidth: '100%', borderRadius: radii.cover, overflow: 'hidden' } });
