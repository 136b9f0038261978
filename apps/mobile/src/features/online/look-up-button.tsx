import { type FoundMetadata, MAX_ONLINE_QUERY_LENGTH } from '@reader/core';
import { type ReactElement, useCallback, useState } from 'react';
import { ListRow, Sheet, Text, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { Awaited } from './awaited';
import { OnlineButton } from './online-button';
import { onlineHelpers, useBackendAnswer } from './use-backend-answer';

const words = strings.online.lookUp;

interface Props {
  isbn: string;
  title: string;
  onFound(found: FoundMetadata): void;
}

export function LookUpButton({ isbn, title, onFound }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <OnlineButton
        icon="globe-outline"
        label={words.title}
        onPress={() => ((isbn + title).trim() ? setOpen(true) : toast(words.nothingToAsk))}
      />
      {open && (
        <Sheet title={words.title} onClose={() => setOpen(false)}>
          <Matches
            isbn={isbn}
            title={title}
            onFound={(found) => {
              setOpen(false);
              onFound(found);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** By ISBN where there is one, and by title where that finds nothing. */
async function lookUp(isbn: string, title: string, signal: AbortSignal): Promise<FoundMetadata[]> {
  const { lookupMetadata } = onlineHelpers(signal);
  const byIsbn = isbn ? await lookupMetadata({ isbn }) : [];
  return byIsbn.length === 0 && title ? lookupMetadata({ title: title.slice(0, MAX_ONLINE_QUERY_LENGTH) }) : byIsbn;
}

function Matches({ isbn, title, onFound }: Props): ReactElement {
  const ask = useCallback((signal: AbortSignal) => lookUp(isbn.trim(), title.trim(), signal), [isbn, title]);
  return (
    <Awaited answer={useBackendAnswer(ask)}>
      {(matches) => (
        <>
          <Text tone="muted">{matches.length > 0 ? words.choose : words.none}</Text>
          {matches.map((match, index) => (
            <ListRow
              key={index}
              icon="book-outline"
              label={match.title}
              detail={strings.online.byline(match.authors, match.publisher, match.year)}
              onPress={() => onFound(match)}
            />
          ))}
        </>
      )}
    </Awaited>
  );
}
