import { SMALLEST_READABLE_TYPE } from '@reader/viewer/protocol';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { defineQuery } from '@/data';
import { useReading } from '@/reader/reading';
import { viewer } from '@/services/viewer/viewer';
import { useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { OfferCard } from '../display/offer-card';
import { mostlySpreads } from '../display/split-rules';

/** A reader who has seen this many pages since, and not answered, has declined. */
const PAGES_UNTIL_DECLINED = 6;
/** The viewer first gets the view that is to be measured, and draws the pages in it. */
const MEASURING_DELAY_MS = 700;

/** The arguments are what the size depends on. */
const useTypeSize = defineQuery({
  name: 'printedTypeSize',
  async load(_: { bookId: string; showing: number; width: number; count: number; cropMode: string }, signal) {
    await new Promise((resume) => setTimeout(resume, MEASURING_DELAY_MS));
    return viewer.call('printedTypeSize', null, signal);
  },
});

/** Made once, for a book whose type is too small. A book of spreads is offered its split first. */
export function ReflowOffer(): ReactElement | null {
  const { book, pages, page, showing, choices, choose, selection, search } = useReading();
  const { reflow, reflowOffered, splitSpreads, cropMode } = choices;
  const { width } = useWindowDimensions();
  const isBusy = useObservable(search.state).current !== null || selection !== null;
  const isDue = !reflowOffered && !reflow && (splitSpreads || !mostlySpreads(pages.sheets));
  const { value } = useTypeSize(isDue ? { bookId: book.id, showing, width, count: pages.count, cropMode } : null);
  const isSmall = isDue && typeof value === 'number' && value < SMALLEST_READABLE_TYPE;

  // While it shows, the pages that have been seen under it.
  const [offer, setOffer] = useState<'to come' | number[] | 'over'>('to come');
  const isOffering = Array.isArray(offer);
  if (offer === 'to come' && isSmall && !isBusy) setOffer([page]);
  if (isOffering && (reflow || offer.length >= PAGES_UNTIL_DECLINED)) setOffer('over');
  else if (isOffering && !offer.includes(page)) setOffer([...offer, page]);
  useEffect(() => {
    if (isOffering) choose({ reflowOffered: true });
  }, [isOffering, choose]);

  if (!isOffering || isBusy) return null;
  const words = strings.reflow;
  return (
    <OfferCard
      title={words.offer}
      text={words.offerText}
      decline={{ label: words.keep, onPress: () => setOffer('over') }}
      accept={{ label: words.title, onPress: () => choose({ reflow: true }) }}
    />
  );
}
