/** The technical cause of a failure, whatever was thrown. AsyncStorage throws arrays. */
export function messageOf(error: unknown): string {
  if (Array.isArray(error)) return messageOf(error.find(Boolean));
  return error instanceof Error ? error.message : String(error);
}

/** Browsers, Android, iOS and SQLite each word a full disk their own way. */
export const isOutOfSpace = (error: unknown): boolean =>
  /quota|ENOSPC|no space|(enough|out of) space|disk is full|SQLITE_FULL/i.test(messageOf(error));
