import type { ReactElement } from 'react';
import { View } from 'react-native';
import { editMetadata } from '@/features/library/book-routes';
import { ListRow, Sheet } from '@/ui';
import * as strings from '@/ui/strings';
import { useReading } from '../reading';
import { GoToPage } from './go-to-page';

export function MenuSheet(): ReactElement {
  const { book, open, close, showPlain } = useReading();
  const { more, goTo, plain } = strings.reader;
  return (
    <Sheet title={more} onClose={close}>
      <View>
        <ListRow icon="arrow-redo-outline" label={goTo.title} onPress={() => open(<GoToPage />)} />
        <ListRow icon="create-outline" label={strings.reader.editMetadata} onPress={() => editMetadata(book.id)} />
        {showPlain && <ListRow icon="document-outline" label={plain.title} detail={plain.detail} onPress={showPlain} />}
      </View>
    </Sheet>
  );
}
