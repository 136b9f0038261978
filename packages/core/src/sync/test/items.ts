import { newStamp, revised, type Stamped } from '../../records/stamp.ts';
import type { Synced } from '../synced.ts';

export const noteItem = (id: string, text: string, now = Date.now(), bookId = 'book') =>
  ({
    type: 'annotation',
    record: {
      ...newStamp(id, now),
      bookId,
      type: 'note',
      sheet: 9,
      rect: { x: 0.1, y: 0.2, w: 0.3, h: 0.02 },
      lineRects: [],
      quote: null,
      text,
      color: '#fef08a',
      strokes: [],
      createdAt: new Date(now).toISOString(),
    },
  }) as const satisfies Synced;

export const summaryItem = (bookId: string, markdown: string, now = Date.now()) =>
  ({ type: 'summary', record: { ...newStamp(bookId, now), bookId, markdown } }) as const;

export const tagItem = (id: string, name: string, now = Date.now()) =>
  ({ type: 'tag', record: { ...newStamp(id, now), name } }) as const;

export const bookTagItem = (bookId: string, tagId: string, now = Date.now()) =>
  ({ type: 'bookTag', record: { ...newStamp(`${bookId}:${tagId}`, now), bookId, tagId } }) as const;

export const folderItem = (id: string, parentId: string | null, now = Date.now(), name = id) =>
  ({ type: 'folder', record: { ...newStamp(id, now), name, parentId, order: 0 } }) as const;

/** `item` as an edit of `earlier`, stamped as the app stamps edits. */
export function editOf(earlier: Stamped | undefined, item: Synced): Synced {
  if (!earlier) return item;
  return { ...item, record: revised(earlier, item.record, Date.parse(item.record.updatedAt)) } as Synced;
}
