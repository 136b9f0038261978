import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useBook, useIsOnDevice } from '@/data';
import { PlainPdf } from '@/platform/plain-pdf';
import { useChoices } from '@/reader/use-choices';
import { ColoursOverride, EmptyState, isPageDark } from '@/ui';
import * as strings from '@/ui/strings';
import { pageColoursOf, paletteOnPage, wantsLightText } from '@/ui/theme/page-themes';
import { BookDownload } from './book-download';
import { Dimming, useRotationLock } from './display/screen-settings';
import { OpenBook } from './open-book';
import { PlainView } from './plain-view';
import { StatusScreen, Opening } from './status-screens';

const AWAKE_TAG = 'reader';

function useAwake(awake: boolean): void {
  useEffect(() => {
    if (!awake) return;
    // A browser may refuse, and reading goes on all the same.
    activateKeepAwakeAsync(AWAKE_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(AWAKE_TAG).catch(() => undefined);
  }, [awake]);
}

export function Reader({ bookId, focused }: { bookId: string; focused: boolean }): ReactElement {
  const book = useBook(bookId);
  const onDevice = useIsOnDevice(bookId);
  const { choices, choose } = useChoices(bookId);
  const [plain, setPlain] = useState(false);
  const { paper, ink } = choices ? pageColoursOf(choices) : {};
  const palette = useMemo(() => (paper && ink ? paletteOnPage({ paper, ink }) : null), [paper, ink]);
  useAwake(focused);
  useRotationLock(focused);
  const isDark = paper !== undefined && wantsLightText(paper);
  useEffect(() => {
    isPageDark.set(isDark);
    return () => isPageDark.set(false);
  }, [isDark]);

  function body(): ReactElement {
    if (!book) {
      return (
        <StatusScreen>
          <EmptyState icon="help-circle-outline" {...strings.reader.missing} />
        </StatusScreen>
      );
    }
    if (!onDevice) {
      return (
        <StatusScreen bookId={bookId}>
          <BookDownload book={book} wanted={focused} />
        </StatusScreen>
      );
    }
    if (!choices) return <Opening bookId={bookId} />;
    if (plain) return <PlainView book={book} onLeave={() => setPlain(false)} />;
    const showPlain = PlainPdf && book.format === 'pdf' ? () => setPlain(true) : null;
    return <OpenBook book={book} choices={choices} choose={choose} focused={focused} showPlain={showPlain} />;
  }

  return (
    <ColoursOverride value={palette}>
      {focused && paper ? <StatusBar style={isDark ? 'light' : 'dark'} /> : null}
      {body()}
      <Dimming />
    </ColoursOverride>
  );
}
