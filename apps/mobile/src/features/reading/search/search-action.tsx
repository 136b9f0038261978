import type { SelectionAction } from '@/reader/plug-ins';
import * as strings from '@/ui/strings';
import { LONGEST_QUERY, SearchPanel } from './search-panel';

export const searchInBookAction: SelectionAction = {
  label: strings.reader.selection.search,
  icon: 'search-outline',
  onPress({ text }, { search, open, clearSelection }) {
    // A long press takes a word with the punctuation that clings to it.
    const words = text.replace(/\s+/g, ' ').trim();
    const bare = words.replace(/^["'“‘«„]+|[.,;:!?"'”’»]+$/g, '') || words;
    search.edit({ text: bare.slice(0, LONGEST_QUERY), mode: 'plain' });
    clearSelection();
    open(<SearchPanel />);
  },
};
