import { type Book, type CatalogueType, type Metadata, newStamp, type TypedRecord } from '../../records/index.ts';
import { type Catalogue, EMPTY_CATALOGUE, metadataOf, withRecords } from '../catalogue.ts';

export type CatalogueRecord = TypedRecord<CatalogueType>;

export const DAY = 24 * 60 * 60 * 1000;

export const daysAgo = (days: number): string => new Date(Date.now() - days * DAY).toISOString();

/** A book and its metadata, with plain values for whatever is not given. */
export function bookRecords(id: string, book: Partial<Book> = {}, details: Partial<Metadata> = {}): CatalogueRecord[] {
  const stamp = newStamp(id, Date.now() - DAY);
  const record: Book = {
    ...stamp,
    fileName: `${id}.pdf`,
    format: 'pdf',
    storage: 'local',
    remotePath: null,
    sizeBytes: 1000,
    sha256: null,
    hasTextLayer: true,
    addedAt: '2020-01-01T00:00:00.000Z',
    lastOpenedAt: null,
    openCount: 0,
    place: { sheet: 0, x: 0, y: 0 },
    currentPage: 1,
    pageCount: 100,
    status: 'new',
    folderId: null,
    shelfOrder: 0,
    ...book,
  };
  return [
    { type: 'book', record },
    { type: 'metadata', record: { ...metadataOf(record), ...stamp, title: id, ...details } },
  ];
}

export const folderRecord = (id: string, parentId: string | null = null): CatalogueRecord => ({
  type: 'folder',
  record: { ...newStamp(id), name: id, parentId, order: 0 },
});

export const catalogueOf = (...records: (CatalogueRecord | CatalogueRecord[])[]): Catalogue =>
  withRecords(EMPTY_CATALOGUE, records.flat());

const TOPICS = [
  'Linear Algebra',
  'Théorie des ensembles',
  'Квантовая механика',
  'Fluid Dynamics',
  'Функциональный анализ',
];
const KINDS = ['An Introduction to', 'Lectures on', 'Problems in', 'Handbook of', 'Курс:', 'Advanced', 'Notes on'];
const SURNAMES = ['Müller', 'Петрова', 'Okafor', 'Lindqvist', 'Nakamura', 'García', 'Смирнов'];
const TAGS = 40;
const FOLDERS = 30;

/** 64 hex digits that depend only on the text. */
function digest(text: string): string {
  let state = [...text].reduce((hash, character) => (hash * 131 + character.charCodeAt(0)) % 0x7fffffff, 7);
  return Array.from({ length: 64 }, () => ((state = (state * 48271) % 0x7fffffff) % 16).toString(16)).join('');
}

const uuid = (text: string): string => digest(text).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

/** A library as full as a real one: every field filled, two scripts, folders, and one and a half tags a book. */
export function largeLibrary(count: number): CatalogueRecord[] {
  const records: CatalogueRecord[] = [];
  for (let index = 0; index < TAGS; index++) {
    records.push({ type: 'tag', record: { ...newStamp(uuid(`tag ${index}`)), name: `course ${index}` } });
  }
  for (let index = 0; index < FOLDERS; index++) {
    const record = { ...newStamp(uuid(`folder ${index}`)), name: `Shelf ${index}`, parentId: null, order: index };
    records.push({ type: 'folder', record });
  }
  for (let index = 0; index < count; index++) {
    const id = uuid(`book ${index}`);
    const topic = TOPICS[index % TOPICS.length]!;
    const title = `${KINDS[index % KINDS.length]} ${topic}, Vol. ${index + 1}`;
    const isOpened = index % 3 === 0;
    const book: Partial<Book> = {
      fileName: `${topic} ${index + 1}.pdf`,
      sizeBytes: 1_000_000 + index,
      sha256: digest(title),
      addedAt: daysAgo(index / 10),
      lastOpenedAt: isOpened ? daysAgo(index / 20) : null,
      openCount: isOpened ? 1 + (index % 17) : 0,
      place: { sheet: isOpened ? 41 : 0, x: 0.5, y: isOpened ? 1 / 3 : 0 },
      currentPage: isOpened ? 42 : 1,
      status: isOpened ? 'reading' : 'new',
      folderId: index % 2 ? uuid(`folder ${index % FOLDERS}`) : null,
      shelfOrder: index,
    };
    const details: Partial<Metadata> = {
      title,
      authors: [`${SURNAMES[index % SURNAMES.length]} ${index % 400}`],
      subjects: [topic],
      publisher: `University Press ${index % 60}`,
      year: 1950 + (index % 75),
      isbn: `978-0-${String(index).padStart(8, '0')}-1`,
      language: 'en',
    };
    records.push(...bookRecords(id, book, details));
    for (const tag of index % 2 ? [index, index + 7] : [index]) {
      const tagId = uuid(`tag ${tag % TAGS}`);
      records.push({ type: 'bookTag', record: { ...newStamp(`${id}:${tagId}`), bookId: id, tagId } });
    }
  }
  return records;
}
