import { View } from 'react-native';
import { useReading } from '@/reader/reading';
import { useViewerEvent } from '@/services/viewer/use-viewer-event';
import { Panel, Text } from '@/ui';
import * as strings from '@/ui/strings';

/** Shows what another program's comment says when it is tapped. It is part of the file, so it can't be changed. */
export function FileComments(): null {
  const { open, close } = useReading();
  useViewerEvent('commentTapped', ({ comments }) =>
    open(
      <Panel title={strings.viewer.comments[comments.length > 1 ? 'several' : 'one']} onClose={close}>
        {comments.map(({ author, text }, at) => (
          <View key={at}>
            {author ? (
              <Text variant="caption" tone="muted">
                {author}
              </Text>
            ) : null}
            <Text selectable>{text}</Text>
          </View>
        ))}
      </Panel>,
    ),
  );
  return null;
}
