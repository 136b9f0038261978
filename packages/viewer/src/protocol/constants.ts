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
