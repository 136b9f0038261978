import { type RecordOf, type RecordType, revised, type TypedRecord } from '../records/index.ts';

/** What a tombstone no longer holds: what the reader wrote or drew. A book's title stays, to name recovered texts. */
const ERASED: { [Type in RecordType]?: Partial<RecordOf<Type>> } = {
  metadata: { authors: [], subjects: [], sequence: null, publisher: null, isbn: null, coverPath: null },
  annotation: { quote: null, text: null, strokes: [], lineRects: [] },
  summary: { markdown: '' },
  tocEntry: { title: '' },
};

export const tombstoneOf = <Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
  now = Date.now(),
): TypedRecord =>
  ({
    type,
    record: revised(record, { ...ERASED[type], deleted: true } as Partial<RecordOf<Type>>, now),
  }) as TypedRecord;
