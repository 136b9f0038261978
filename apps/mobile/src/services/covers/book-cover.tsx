import type { Metadata } from '@reader/core';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { coverColours, fonts, radii, shadows, Text, themedStyles } from '@/ui';
import { useCoverUri } from './cover-files';

/** Height over width. */
export const COVER_SHAPE = 1.5;
const SMALLEST_LETTERED = 56;

interface Props {
  metadata: Pick<Metadata, 'id' | 'title' | 'authors' | 'coverPath'>;
  width: number;
  /** A picture to show in place of the stored one. */
  previewUri?: string;
}

export function BookCover({ metadata, width, previewUri }: Props): ReactElement {
  const styles = useStyles();
  const storedUri = useCoverUri(metadata);
  const uri = previewUri ?? storedUri;
  const [wideUri, setWideUri] = useState<string>();
  const { paper, ink } = coverColours(metadata.title);
  const fontSize = Math.max(11, Math.round(width / 10));
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, height: width * COVER_SHAPE }, uri === null && { backgroundColor: paper }]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="cover"
          // The middle of a scanned spread is its fold, and its title page is on the right.
          contentPosition={wideUri === uri ? 'top right' : 'top center'}
          onLoad={({ source }) => source.width > source.height && setWideUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        uri === null &&
        width >= SMALLEST_LETTERED && (
          <View style={[styles.lettering, { padding: width / 14 }]}>
            <Text
              numberOfLines={4}
              allowFontScaling={false}
              style={[styles.title, { color: ink, fontSize, lineHeight: fontSize * 1.25 }]}
            >
              {metadata.title}
            </Text>
            <View style={[styles.rule, { backgroundColor: ink }]} />
            <Text variant="small" numberOfLines={1} allowFontScaling={false} style={[styles.centred, { color: ink }]}>
              {metadata.authors[0]}
            </Text>
          </View>
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  cover: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.cover,
    backgroundColor: colours.card,
    boxShadow: shadows.cover,
    pointerEvents: 'none',
  },
  lettering: { flex: 1, justifyContent: 'center', gap: 6 },
  title: { fontFamily: fonts.serifBold, textAlign: 'center' },
  rule: { width: '24%', height: 1, alignSelf: 'center', opacity: 0.5 },
  centred: { textAlign: 'center' },
}));
