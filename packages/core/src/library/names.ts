/** Compares as people expect in any script: by letter before case and accent, and "Vol. 2" before "Vol. 10". */
export const compareNames: (a: string, b: string) => number = new Intl.Collator(undefined, { numeric: true }).compare;

export const tidyName = (name: string): string => name.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Two tags, authors or subjects are the same when their keys are. */
export const nameKey = (name: string): string => tidyName(name).toLowerCase();

/** Tidied, without blanks, and with the first spelling of each name. */
export function distinctNames(names: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const name of names.map(tidyName)) if (name && !byKey.has(nameKey(name))) byKey.set(nameKey(name), name);
  return [...byKey.values()];
}
