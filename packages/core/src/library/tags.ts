import { newStamp, revised, type TypedRecord } from '../records/index.ts';
import { type Catalogue, live, liveRecords } from './catalogue.ts';
import { distinctNames, nameKey, tidyName } from './names.ts';

export const MAX_TAG_LENGTH = 80;

/** Two devices can each make a tag of the same name, so a tag is known by its name rather than its id. */
export function tagNamesByBook(catalogue: Catalogue): Map<string, string[]> {
  const byBook = new Map<string, string[]>();
  for (const { bookId, tagId } of liveRecords(catalogue.bookTag)) {
    const name = live(catalogue.tag[tagId])?.name;
    if (name === undefined) continue;
    const names = byBook.get(bookId);
    if (!names) byBook.set(bookId, [name]);
    else if (!names.some((other) => nameKey(other) === nameKey(name))) names.push(name);
  }
  return byBook;
}

/** The records that give a book exactly these tags. A name that exists in any letter case is reused. */
export function tagBook(
  catalogue: Catalogue,
  bookId: string,
  names: readonly string[],
  newId: () => string,
): TypedRecord[] {
  const missing = new Map(distinctNames(names).map((name) => [nameKey(name), name]));
  const wanted = new Set(missing.keys());
  const records: TypedRecord[] = [];

  for (const link of liveRecords(catalogue.bookTag).filter((other) => other.bookId === bookId)) {
    const key = nameKey(live(catalogue.tag[link.tagId])?.name ?? '');
    if (wanted.has(key)) missing.delete(key);
    else records.push({ type: 'bookTag', record: revised(link, { deleted: true }) });
  }

  const known = new Map(liveRecords(catalogue.tag).map((tag) => [nameKey(tag.name), tag]));
  for (const [key, name] of missing) {
    const tag = known.get(key) ?? { ...newStamp(newId()), name };
    if (!known.has(key)) records.push({ type: 'tag', record: tag });
    const id = `${bookId}:${tag.id}`;
    const earlier = catalogue.bookTag[id];
    const link = earlier ? revised(earlier, { deleted: false }) : { ...newStamp(id), bookId, tagId: tag.id };
    records.push({ type: 'bookTag', record: link });
  }
  return records;
}

/** `maths, exam` is two tags. */
export const tagsInText = (text: string): string[] =>
  distinctNames(text.split(/[,;，、،]/).map((name) => tidyName(name).slice(0, MAX_TAG_LENGTH)));

/** The records that rename a tag on every book. Tags of one name are one tag, so a name in use joins the two. */
export const renameTag = (catalogue: Catalogue, from: string, to: string): TypedRecord[] =>
  liveRecords(catalogue.tag)
    .filter(({ name }) => [nameKey(from), nameKey(to)].includes(nameKey(name)) && name !== tidyName(to))
    .map((tag) => ({ type: 'tag', record: revised(tag, { name: tidyName(to) }) }));
