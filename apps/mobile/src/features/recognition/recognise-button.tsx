import { isUsableText, typedText } from '@reader/pages';
import type { BookFile } from '@reader/viewer/protocol';
import type { ReactElement } from 'react';
import { defineQuery } from '@/data';
import { useReading } from '@/reader/reading';
import { OnlineButton } from '@/services/online/online-button';
import { resultOf } from '@/services/recognition/recognised-sheet';
import { viewer } from '@/services/viewer/viewer';
import { useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { RecognisePanel } from './recognise-panel';
import { useRecognition } from './use-recognition';

const useHasWords = defineQuery({
  name: 'sheetHasWords',
  load: async (request: { file: BookFile; sheet: number }, signal) =>
    isUsableText(typedText(await viewer.call('words', request, signal))),
});

/** Offers recognition where text is missed. Given a page, it shows only if that page has none that is readable. */
export function RecogniseButton({ page }: { page?: number }): ReactElement | null {
  const { file, pages, open, clearSelection } = useReading();
  const results = useObservable(useRecognition().results);
  const shown = page === undefined ? undefined : pages.pages[page];
  const hasWords = useHasWords(shown ? { file, sheet: shown.sheet } : null).value;
  // The words of a sheet that was recognised may all lie on its other half.
  const result = shown && results.get(shown.sheet);
  if (shown && (result ? resultOf(result, shown.side)?.status === 'done' : hasWords !== false)) return null;
  return (
    <OnlineButton
      icon="scan-outline"
      label={strings.recognition.title}
      onPress={() => {
        clearSelection();
        open(<RecognisePanel page={page} />);
      }}
    />
  );
}
