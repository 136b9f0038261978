import { DEFAULT_SEARCHES, isSearchAddress, searchAddress, type SearchKind } from '@reader/core';
import type { ReactElement } from 'react';
import { store, useAppSelector } from '@/data';
import { searchesSet } from '@/data/settings/searches';
import type { SelectionAction } from '@/reader/plug-ins';
import { openInBrowser } from '@/services/online/open-in-browser';
import { askText, type IconName, ListRow, Section } from '@/ui';
import * as strings from '@/ui/strings';

const { searches: labels, settings } = strings.lookup;

const SEARCHES: [SearchKind, IconName][] = [
  ['web', 'globe-outline'],
  ['encyclopedia', 'school-outline'],
  ['knowledge', 'calculator-outline'],
];

const addressOf = (kind: SearchKind, set = store.getState().searches): string => set[kind] || DEFAULT_SEARCHES[kind];

export const searchActions: SelectionAction[] = SEARCHES.map(([kind, icon]) => ({
  label: labels[kind],
  icon,
  needsNetwork: true,
  onPress: ({ text }) => void openInBrowser(searchAddress(addressOf(kind), text)),
}));

async function editAddress(kind: SearchKind): Promise<void> {
  const check = (text: string): string | null => (!text.trim() || isSearchAddress(text.trim()) ? null : settings.wrong);
  const typed = await askText({
    title: labels[kind],
    text: settings.footer,
    action: strings.common.save,
    input: { label: settings.address, initial: addressOf(kind), check },
  });
  if (typed !== null) store.dispatch(searchesSet({ [kind]: typed === DEFAULT_SEARCHES[kind] ? '' : typed.trim() }));
}

export function SearchesSection(): ReactElement {
  const set = useAppSelector((state) => state.searches);
  return (
    <Section title={settings.title} card>
      {SEARCHES.map(([kind, icon]) => (
        <ListRow
          key={kind}
          icon={icon}
          label={labels[kind]}
          detail={addressOf(kind, set)}
          onPress={() => void editAddress(kind)}
        />
      ))}
    </Section>
  );
}
