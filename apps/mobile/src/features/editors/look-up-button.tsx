import { failedWith, type FoundMetadata, MAX_ONLINE_QUERY_LENGTH } from '@reader/core';
import { type ReactElement, useState } from 'react';
import { defineQuery } from '@/data';
import { Awaited } from '@/services/backend/awaited';
import { onlineHelpers } from '@/services/backend/calls';
import { OnlineButton } from '@/services/online/online-button';
import { ListRow, Panel, Text, toast } from '@/ui';
import * as strings from '@/ui/strings';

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
        <Panel title={words.title} onClose={() => setOpen(false)}>
          <Matches
            isbn={isbn}
            title={title}
            onFound={(found) => {
              setOpen(false);
              onFound(found);
            }}
          />
        </Panel>
      )}
    </>
  );
}

/** By ISBN where there is one, and by title where that finds nothing. */
async function lookUp({ isbn, title }: Omit<Props, 'onFound'>, signal: AbortSignal): Promise<FoundMetadata[]> {
  const { lookupMetadata } = onlineHelpers(signal);
  const unlessBadIsbn = (error: unknown): [] => {
    if (title.trim() && failedWith(error, 'invalid')) return [];
    throw error;
  };
  const byIsbn = isbn ? await lookupMetadata({ isbn }).catch(unlessBadIsbn) : [];
  return byIsbn.length === 0 && title ? lookupMetadata({ title: title.slice(0, MAX_ONLINE_QUERY_LENGTH) }) : byIsbn;
}

const useMatches = defineQuery({ name: 'metadataMatches', load: lookUp });

function Matches({ isbn, title, onFound }: Props): ReactElement {
  return (
    <Awaited query={useMatches({ isbn: isbn.trim(), title: title.trim() })}>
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
