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

function RecognisePanel(): ReactElement {
  const { file, close } = useReading();
  return (
    <Panel title={words.title} onClose={close}>
      <Text tone="muted">{words.explanation}</Text>
      <Awaited query={useOffer({ file })}>{(offer) => <Controls {...offer} />}</Awaited>
    </Panel>
  );
}

function resultText(result: PageResult | undefined): string {
  if (!result) return words.statuses.none;
  return result.status === 'done' ? words.statuses.done(result.words.length) : words.statuses.failed(result.cause);
}

function Controls({ languages, sheetsWithoutText }: Offer): ReactElement {
  const dispatch = useAppDispatch();
  const { pages, page } = useReading();
  const recognition = useRecognition();
  const [results, run] = [useObservable(recognition.results), useObservable(recognition.run)];
  const chosen = useAppSelector((state) => state.languages.recognise);
  const language = (languages.find(({ code }) => code === chosen) ?? languages[0])?.code ?? chosen;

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
  const pending = run?.pages.slice(run.finished).some((each) => each.page === page);
  const status = !current ? words.statuses.layer : pending ? words.statuses.pending : resultText(resultFor(current));

  const button = (label: string, toRead: PageToRead[], kind?: 'primary') => (
    <OnlineButton kind={kind} label={label} onPress={() => void recognition.start(toRead, language)} />
  );
  /** From the current page onward, and then the pages before it. */
  const fromHere = [...unread.filter((each) => each.page >= page), ...unread.filter((each) => each.page < page)];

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
                value={language}
                onChange={(recognise) => dispatch(languagesChosen({ recognise }))}
              />
            </View>
          )}
          {current &&
            (unread.includes(current)
              ? button(words.thisPage, [current], 'primary')
              : button(words.thisPageAgain, [current]))}
          {unread.length > failed.length && button(words.allPages(unread.length), fromHere)}
          {failed.length > 0 && button(words.retry(failed.length), failed)}
          {unread.length === 0 && <Text tone="muted">{words.nothingLeft}</Text>}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: 10 }, row: { flexDirection: 'row' } });
