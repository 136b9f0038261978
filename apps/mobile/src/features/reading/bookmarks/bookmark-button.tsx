import type { ReactElement } from 'react';
import { useReading } from '@/reader/reading';
import { IconButton } from '@/ui';
import * as strings from '@/ui/strings';
import { useBookmarks } from './use-bookmarks';

export function BookmarkButton(): ReactElement {
  const { page } = useReading();
  const { marked, add, remove } = useBookmarks();
  const isMarked = marked?.some((each) => each.page === page) ?? false;
  return (
    <IconButton
      role="switch"
      aria-checked={isMarked}
      icon={isMarked ? 'bookmark' : 'bookmark-outline'}
      size={20}
      tone={isMarked ? 'accent' : 'text'}
      label={strings.reader.bookmarks.toggle}
      onPress={() => (isMarked ? remove(page) : add())}
    />
  );
}
