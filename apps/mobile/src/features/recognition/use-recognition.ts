import { useReading } from '@/reader/reading';
import { createRecognition, type Recognition } from '@/services/recognition/recognition';

const byOpening = new WeakMap<object, Recognition>();

/** One for each opening of a book, shared by the parts of the reader that ask for it. */
export function useRecognition(): Recognition {
  const { book, position } = useReading();
  const recognition = byOpening.get(position) ?? createRecognition(book.id);
  byOpening.set(position, recognition);
  return recognition;
}
