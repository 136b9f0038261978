import type { Rect, ReferenceTarget } from '@reader/pages';
import type { CallParams, CallResult } from '@reader/viewer/client';
import { Image } from 'expo-image';
import { type ReactElement, useRef } from 'react';
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from 'react-native';
import { defineQuery } from '@/data';
import { useReading } from '@/reader/reading';
import { failureText } from '@/services/viewer/failure-text';
import { imageSource } from '@/services/viewer/pictures';
import { tellViewer, viewer } from '@/services/viewer/viewer';
import { Button, CONTENT_WIDTH, GUTTER, IconButton, Panel, Text, themedStyles, useColours } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.reader.reference;
/** The card's picture takes this share of the screen's height, and more of a sideways phone's. */
const HEIGHT_SHARE = 0.42;
const LEAST_HEIGHT = 200;
/** The panel's borders. */
const BORDERS = 2;

type Excerpt = CallResult<'excerpt'>;

const useExcerpt = defineQuery({
  name: 'excerpt',
  load: (request: CallParams<'excerpt'>, signal) => viewer.call('excerpt', request, signal),
});

function Picture({
  excerpt,
  name,
  width,
  height,
}: {
  excerpt: Excerpt;
  name: string;
  width: number;
  height: number;
}): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const { image, marks } = excerpt;
  const size = { width, height: (width * image.height) / image.width };
  const boxOf = ({ x, y, w, h }: Rect) => ({
    left: x * width,
    top: y * size.height,
    width: w * width,
    height: h * size.height,
  });
  // A caption lies under its figure, which may be taller than the card.
  const foot = Math.max(0, ...marks.map(({ y, h }) => (y + h) * size.height));
  const showLabel = (): void =>
    scroller.current?.scrollTo({ y: Math.max(0, foot + 3 * GUTTER - height), animated: false });
  return (
    <ScrollView ref={scroller} tabIndex={0} style={{ height }} onContentSizeChange={showLabel}>
      <Image source={imageSource(image)} alt={words.picture(name)} cachePolicy="none" style={size} />
      {marks.map((mark, index) => (
        <View key={index} testID="reference-mark" style={[styles.mark, boxOf(mark)]} />
      ))}
    </ScrollView>
  );
}

/** What a link leads to, shown without leaving the page. */
export function ReferenceCard({ target, onArrive }: { target: ReferenceTarget; onArrive(): void }): ReactElement {
  const styles = useStyles();
  const { accent } = useColours();
  const { pages, jump, close } = useReading();
  const screen = useWindowDimensions();
  const width = Math.min(screen.width, CONTENT_WIDTH) - BORDERS;
  const height = Math.max(LEAST_HEIGHT, HEIGHT_SHARE * screen.height);
  const { value: excerpt, error } = useExcerpt({ target, width, pixelRatio: screen.scale });
  const name = pages.nameAt((excerpt ?? target).place);

  async function go(): Promise<void> {
    close();
    const { place, label } =
      excerpt ?? (await viewer.call('excerpt', { target, width: 1, pixelRatio: 1 }).catch(() => target));
    jump({ place });
    if (!label) return;
    tellViewer('spotlight', { sheet: place.sheet, rects: [label] });
    onArrive();
  }

  const actions = (
    <>
      <Button kind="plain" icon="arrow-forward" label={words.go} onPress={() => void go()} />
      <IconButton icon="close" tone="muted" label={words.close} onPress={close} />
    </>
  );
  return (
    <Panel bare title={strings.reader.page(name)} actions={actions} onClose={close}>
      {excerpt ? (
        <Picture excerpt={excerpt} name={name} width={width} height={height} />
      ) : (
        <View style={[styles.waiting, { height }]}>
          {error === undefined ? <ActivityIndicator color={accent} /> : <Text tone="error">{failureText(error)}</Text>}
        </View>
      )}
    </Panel>
  );
}

const useStyles = themedStyles((colours) => ({
  waiting: { padding: GUTTER, alignItems: 'center', justifyContent: 'center' },
  mark: { position: 'absolute', borderRadius: 2, backgroundColor: colours.accent, opacity: 0.2 },
}));
