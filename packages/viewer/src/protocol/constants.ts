// Apart from the schemas, so that the viewer's page can be built without zod.

/** The `path` under which the host serves the viewer's pack. */
export const PACK_PATH = ':pack';

/** One `read` message stays within these, so that the app's thread is never held for long. */
export const MAX_BATCH_RANGES = 64;
export const MAX_BATCH_BYTES = 1024 * 1024;
export const MAX_BATCHES_IN_FLIGHT = 4;
/** Room for the largest answer: a whole page as a base64 image. */
export const MAX_MESSAGE_LENGTH = 48 * 1024 * 1024;

/** The Day theme, in which `inspect` shows pages too. */
export const DAY_COLOURS = { paper: '#FFFFFF', ink: '#1A1A1A' };

/** The sizes of reflowed text, in CSS pixels. */
export const TEXT_SIZES = { least: 12, usual: 17, most: 28 };

/** In CSS pixels. */
export const SMALLEST_READABLE_TYPE = 11;

/** A tablet on its side, and no phone. */
export const hasRoomToFace = ({ width, height }: { width: number; height: number }): boolean =>
  width >= 900 && height >= 500 && width > 1.15 * height;
