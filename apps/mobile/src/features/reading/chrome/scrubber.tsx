import { clamp } from '@reader/pages';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { defineQuery } from '@/data';
import { useBarStyles } from '@/reader/bar-styles';
import { useReading } from '@/reader/reading';
import { imageSource } from '@/services/viewer/pictures';
import { tellViewer, viewer } from '@/services/viewer/viewer';
import { Text, TOUCH_TARGET } from '@/ui';
import { DRAGGABLE, sliderProps, useDrag } from '@/ui/drag';
import { SliderTrack } from '@/ui/slider-track';
import * as strings from '@/ui/strings';

const KNOB = 16;
const END_ROOM = 12;
const THUMBNAIL = { width: 116, height: 160, padding: 6 };
/** A page is drawn only once the finger has rested on it this long. */
const REST_MS = 70;

const useThumbnail = defineQuery({
  name: 'thumbnail',
  async load({ page }: { page: number }, signal) {
    await new Promise((resolve) => setTimeout(resolve, REST_MS));
    const width = PixelRatio.getPixelSizeForLayoutSize(THUMBNAIL.width);
    return { page, source: imageSource(await viewer.call('pageImage', { page, width, style: 'shown' }, signal)) };
  },
});

function Thumbnail({ page, left }: { page: number; left: number }): ReactElement {
  const { pages } = useReading();
  const { latest } = useThumbnail({ page });
  return (
    <View testID="thumbnail" aria-hidden style={[useBarStyles().floating, styles.thumbnail, { left }]}>
      <Image
        source={latest?.source}
        cachePolicy="none"
        contentFit="contain"
        style={[styles.picture, latest?.page !== page && styles.stale]}
      />
      <Text variant="caption" numberOfLines={1}>
        {strings.reader.page(pages.nameOf(page))}
      </Text>
    </View>
  );
}

interface Props {
  /** The page under the finger, during a drag. */
  scrubbed: number | null;
  onScrub(page: number | null): void;
}

export function Scrubber({ scrubbed, onScrub }: Props): ReactElement {
  const { pages, page, choices, jump } = useReading();
  const [width, setWidth] = useState(0);
  const length = Math.max(1, width - 2 * END_ROOM);
  const last = pages.count - 1;
  const rtl = choices.direction === 'rtl';
  const share = (scrubbed ?? page) / Math.max(1, last);
  const knobAt = END_ROOM + length * (rtl ? 1 - share : share);

  const handlers = useDrag((from) => {
    // Taking hold of the knob must not move it: one point can be several pages.
    const start = Math.abs(from.x - knobAt) <= KNOB ? knobAt : from.x;
    let target = page;
    function move({ x }: { x: number }): void {
      const along = clamp((start + x - END_ROOM) / length, 0, 1);
      target = Math.round((rtl ? 1 - along : along) * last);
      onScrub(target);
    }
    move({ x: 0 });
    return {
      move,
      end(released) {
        if (released && target !== page) jump({ page: target });
        onScrub(null);
      },
    };
  });

  const step = (by: number): void => tellViewer('goTo', { page: clamp(page + by, 0, last) });
  const cardWidth = THUMBNAIL.width + 2 * THUMBNAIL.padding;
  return (
    <View
      {...handlers}
      {...sliderProps({ label: strings.reader.scrubber, value: page + 1, min: 1, max: pages.count, step })}
      aria-valuetext={strings.reader.page(pages.nameOf(page))}
      style={styles.scrubber}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <SliderTrack inset={END_ROOM} filled={length * share} knobSize={KNOB} fromRight={rtl} />
      {scrubbed !== null && (
        <Thumbnail page={scrubbed} left={clamp(knobAt - cardWidth / 2, -TOUCH_TARGET, width - cardWidth / 2)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', ...DRAGGABLE },
  thumbnail: {
    position: 'absolute',
    bottom: TOUCH_TARGET + 10,
    width: THUMBNAIL.width + 2 * THUMBNAIL.padding + 2,
    padding: THUMBNAIL.padding,
    alignItems: 'center',
    gap: 4,
    pointerEvents: 'none',
  },
  picture: { width: THUMBNAIL.width, height: THUMBNAIL.height },
  stale: { opacity: 0.4 },
});
