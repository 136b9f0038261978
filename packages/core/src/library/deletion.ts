import { type RecordOf, type RecordType, revised, type TypedRecord } from '../records/index.ts';

/** What a tombstone no longer holds: everything that the reader wrote or drew. */
const ERASED: { [Type in RecordType]?: Partial<RecordOf<Type>> } = {
  metadata: { title: '', authors: [], subjects: [], sequence: null, publisher: null, isbn: null, coverPath: null },
  annotation: { quote: null, text: null, strokes: [], lineRects: [] },
  summary: { markdown: '' },
  tocEntry: { title: '' },
};

export const tombstoneOf = <Type extends RecordType>(type: Type, record: RecordOf<Type>): TypedRecord =>
  ({ type, record: revised(record, { ...ERASED[type], deleted: true } as Partial<RecordOf<Type>>) }) as TypedRecord;
