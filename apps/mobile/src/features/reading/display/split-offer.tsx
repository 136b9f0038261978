import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBarStyles } from '@/reader/bar-styles';
import { useReading } from '@/reader/reading';
import { useScanFacts } from '@/services/pages/scan-facts';
import { Button, IconButton } from '@/ui';
import * as strings from '@/ui/strings';
import { OfferCard } from './offer-card';
import { isPassedOver, keepWhole, mostlySpreads, splitOne, splitSwitched } from './split-rules';

const text = strings.reader.split;

/** For a book that is mostly scanned spreads, each time it is opened until the reader answers. */
function BookOffer(): ReactElement | null {
  const { book, file, pages, choices, choose, selection } = useReading();
  const facts = useScanFacts(mostlySpreads(pages.sheets) ? { bookId: book.id, file } : null).value;
  if (!facts?.hasSpreads || selection) return null;
  return (
    <OfferCard
      title={text.offer}
      text={text.offerText}
      decline={{ label: text.notNow, onPress: () => choose({ splitOffered: true }) }}
      accept={{ label: text.title, onPress: () => choose(splitSwitched(choices, true)) }}
    />
  );
}

/** For a near-square sheet amid split ones, which the shape rule has left whole. */
function SheetOffer(): ReactElement | null {
  const bar = useBarStyles();
  const { pages, page, choices, choose, selection } = useReading();
  const sheet = pages.pages[page]?.sheet ?? 0;
  if (selection || !isPassedOver(choices, pages.sheets, sheet)) return null;
  return (
    <View style={[bar.floating, bar.pill]}>
      <Button
        kind="plain"
        icon="cut-outline"
        label={text.splitSheet}
        onPress={() => choose(splitOne(choices, sheet, null))}
      />
      <IconButton
        icon="close"
        size={18}
        tone="muted"
        label={text.keepWhole}
        onPress={() => choose(keepWhole(choices, sheet))}
      />
    </View>
  );
}

export function SplitOffer(): ReactElement | null {
  const { splitSpreads, splitOffered } = useReading().choices;
  if (splitSpreads) return <SheetOffer />;
  return splitOffered ? null : <BookOffer />;
}
