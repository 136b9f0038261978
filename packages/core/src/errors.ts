/** The technical cause of a failure, whatever was thrown. AsyncStorage throws arrays. */
export function messageOf(error: unknown): string {
  if (Array.isArray(error)) return messageOf(error.find(Boolean));
  return error instanceof Error ? error.message : String(error);
}
