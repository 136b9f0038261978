import { type FromViewer, fromViewer, MAX_MESSAGE_LENGTH } from '../protocol/index.ts';

/** Null for anything that is not a well-formed message within the limits. */
export function parseMessage(text: unknown): FromViewer | null {
  if (typeof text !== 'string' || text.length > MAX_MESSAGE_LENGTH) return null;
  try {
    return fromViewer.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
