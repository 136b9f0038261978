import type { Place } from '@reader/pages';
import { observable } from '@/ui/observable';

interface Request {
  /** The route that asked. The stack may hold several. */
  owner: string;
  bookId: string;
  /** False while another screen is pushed over the reader. */
  focused: boolean;
}

/** What the route asks of the reader's layer. */
export const request = observable<Request | null>(null);

/** A place named in the route's address. The reader takes it, once. */
export const wantedPlace = observable<{ bookId: string; place: Place } | null>(null);

export function takeWantedPlace(bookId: string): Place | null {
  const wanted = wantedPlace.get();
  if (wanted?.bookId !== bookId) return null;
  wantedPlace.set(null);
  return wanted.place;
}
