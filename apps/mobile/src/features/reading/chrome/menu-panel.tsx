import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReading } from '@/reader/reading';
import { editMetadata } from '@/services/routes/book-routes';
import { ListRow, Panel } from '@/ui';
import * as strings from '@/ui/strings';
import { GoToPage } from './go-to-page';

export function MenuPanel(): ReactElement {
  const { book, open, close, showPlain } = useReading();
  const { more, goTo, plain } = strings.reader;
  return (
    <Panel title={more} onClose={close}>
      <View>
        <ListRow icon="arrow-redo-outline" label={goTo.title} onPress={() => open(<GoToPage />)} />
        <ListRow icon="create-outline" label={strings.reader.editMetadata} onPress={() => editMetadata(book.id)} />
        {showPlain && <ListRow icon="document-outline" label={plain.title} detail={plain.detail} onPress={showPlain} />}
      </View>
    </Panel>
  );
}
