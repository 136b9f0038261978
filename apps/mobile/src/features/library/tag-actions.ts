import { MAX_TAG_LENGTH, renameTag, tagsInText, tidyName } from '@reader/core';
import { currentCatalogue, saveRecords } from '@/data';
import { showOnShelf } from '@/services/routes/shelf-scope';
import { askText } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.library.tags;

const check = (text: string): string | null =>
  tagsInText(text)[0] === tidyName(text) ? null : words.oneName(MAX_TAG_LENGTH);

export async function renameTagAsked(name: string): Promise<void> {
  const typed = await askText({
    title: words.rename,
    action: strings.common.save,
    input: { label: words.name, initial: name, check },
  });
  if (typed === null) return;
  saveRecords(renameTag(currentCatalogue(), name, typed));
  showOnShelf({ kind: 'facet', facet: 'tags', name: tidyName(typed) });
}
