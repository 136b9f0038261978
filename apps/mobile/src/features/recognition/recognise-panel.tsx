import { type Language, recognitionApi } from '@reader/core';
import type { BookFile } from '@reader/viewer/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineQuery, useAppDispatch, useAppSelector } from '@/data';
import { languagesChosen } from '@/data/settings/languages';
import { useReading } from '@/reader/reading';
import { Awaited } from '@/services/backend/awaited';
import { callBackend } from '@/services/backend/calls';
import { LanguagePicker } from '@/services/backend/language-picker';
import { OnlineButton, useOnlineAction } from '@/services/online/online-button';
import { type PageResult, resultOf } from '@/services/recognition/recognised-sheet';
import type { PageToRead } from '@/services/recognition/recognition';
import { viewer } from '@/services/viewer/viewer';
import { ListRow, Panel, Text, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { RunProgress } from './run-progress';
import { useRecognition } from './use-recognition';

const words = strings.recognition;

/** The way in, from the display settings. */
export function RecogniseRow(): ReactElement {
  const { open } = useReading();
  return <ListRow icon="scan-outline" label={words.title} {...useOnlineAction(() => open(<RecognisePanel />))} />;
}

interface Offer {
  languages: Language[];
  sheetsWithoutText: ReadonlySet<number>;
}

const useOffer = defineQuery({
  name: 'recognitionOffer',
  async load({ file }: { file: BookFile }, signal): Promise<Offer> {
    const [{ languages }, sheets] = await Promise.all([
      callBackend({ signal })(recognitionApi.languages, {}),
      viewer.call('sheetsWithoutText', { file }, signal),
    ]);
    return { languages, sheetsWithoutText: new Set(sheets) };
  },
});

/** It is about the page being read, unless it is given another. */
export function RecognisePanel({ page }: { page?: number }): ReactElement {
  const { file, close, page: current } = useReading();
  return (
    <Panel title={words.title} onClose={close}>
      <Text tone="muted">{words.explanation}</Text>
      <Awaited query={useOffer({ file })}>{(offer) => <Controls {...offer} page={page ?? current} />}</Awaited>
    </Panel>
  );
}

function resultText(result: PageResult | undefined): string {
  if (!result) return words.statuses.none;
  return result.status === 'done' ? words.statuses.done(result.words.length) : words.statuses.failed(result.cause);
}

function Controls({ languages, sheetsWithoutText, page }: Offer & { page: number }): ReactElement {
  const dispatch = useAppDispatch();
  const { pages } = useReading();
  const recognition = useRecognition();
  const [results, run] = [useObservable(recognition.results), useObservable(recognition.run)];
  const ofBook = useObservable(recognition.language);
  const lastChosen = useAppSelector((state) => state.languages.recognise);
  const offered = [ofBook, lastChosen, 'eng'].flatMap((wanted) => languages.filter(({ code }) => code === wanted));
  const language = offered[0] ?? languages[0] ?? { code: lastChosen, name: lastChosen };

  // The viewer counts recognised words as text, so a sheet with results has no layer either.
  const readable = pages.pages.flatMap((shown, index): PageToRead[] => {
    const sheetSize = pages.sheets[shown.sheet];
    const hasNoLayer = sheetsWithoutText.has(shown.sheet) || results.has(shown.sheet);
    return sheetSize && hasNoLayer ? [{ ...shown, page: index, sheetSize }] : [];
  });
  const resultFor = ({ sheet, side }: PageToRead) => resultOf(results.get(sheet), side);
  const current = readable.find((each) => each.page === page);
  const unread = readable.filter((each) => resultFor(each)?.status !== 'done');
  const failed = unread.filter(resultFor);
  const done = readable.filter((each) => resultFor(each)?.status === 'done');
  // A book that was being redone in another language takes up where it stopped.
  const inOtherLanguage = done.filter((each) => {
    const result = resultFor(each);
    return result?.status === 'done' && result.language !== language.code;
  });
  const pending = run?.pages.slice(run.finished).some((each) => each.page === page);
  const status = !current ? words.statuses.layer : pending ? words.statuses.pending : resultText(resultFor(current));

  const button = (label: string, toRead: PageToRead[], kind?: 'primary') => (
    <OnlineButton kind={kind} label={label} onPress={() => void recognition.start(toRead, language)} />
  );
  /** From the current page onward, and then the pages before it. */
  const fromHere = (all: PageToRead[]) => [
    ...all.filter((each) => each.page >= page),
    ...all.filter((each) => each.page < page),
  ];

  return (
    <View style={styles.controls}>
      <Text variant="strong" role="status" aria-live="polite">
        {words.status(pages.nameOf(page), status)}
      </Text>
      {run ? (
        <RunProgress run={run} />
      ) : (
        <>
          {readable.length > 0 && (
            <View style={styles.row}>
              <LanguagePicker
                label={words.language}
                languages={languages}
                value={language.code}
                onChange={(recognise) => {
                  recognition.chooseLanguage(recognise);
                  dispatch(languagesChosen({ recognise }));
                }}
              />
            </View>
          )}
          {current &&
            (unread.includes(current)
              ? button(words.thisPage, [current], 'primary')
              : button(words.thisPageAgain, [current]))}
          {unread.length > failed.length && button(words.allPages(unread.length), fromHere(unread))}
          {failed.length > 0 && button(words.retry(failed.length), failed)}
          {inOtherLanguage.length > 0
            ? button(words.againIn(inOtherLanguage.length, language.name), fromHere(inOtherLanguage))
            : done.length > 1 && button(words.allAgain(done.length), fromHere(done))}
          {unread.length === 0 && <Text tone="muted">{words.nothingLeft}</Text>}
          {readable.length > 0 && (
            <Text variant="caption" tone="muted" selectable>
              {words.addLanguage}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: 10 }, row: { flexDirection: 'row' } });
