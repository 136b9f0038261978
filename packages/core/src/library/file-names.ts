/** At four bytes a character this stays under the 255 bytes that file systems allow. */
const MAX_STEM_CHARACTERS = 60;

/** `.pdf` for `Book.PDF`, and an empty string where there is none. */
export const extensionOf = (fileName: string): string => /\.[a-z\d]{1,5}$/i.exec(fileName)?.[0].toLowerCase() ?? '';

const stemOf = (fileName: string): string => fileName.slice(0, fileName.length - extensionOf(fileName).length);

/** A name that any file system takes, and that can't leave its folder. */
export function safeFileName(name: string): string {
  const stem = stemOf(name)
    .replace(/[\p{Cc}\p{Cf}/\\:*?"<>|%#]+/gu, ' ')
    .replace(/^[\s.]+/, '');
  return ([...stem].slice(0, MAX_STEM_CHARACTERS).join('').trim() || 'file') + extensionOf(name);
}

/** `linear_algebra-done-right (1).pdf` gives `Linear algebra done right`. */
export function titleFromFileName(fileName: string): string {
  const stem = stemOf(fileName)
    .normalize('NFC')
    .replace(/%20/g, ' ')
    .replace(/ \(\d{1,2}\)$/, '');
  // In a name with spaces, hyphens and dots were meant. Between digits they always are: 2101.00027, 1914-1918.
  const separators = stem.includes(' ') ? /_+/g : /_+|(?<!\d)[-.]+|[-.]+(?!\d)/g;
  const words = stem.replace(separators, ' ').replace(/\s+/g, ' ').trim();
  return words.replace(/^\p{Ll}(?!\p{Lu})/u, (first) => first.toUpperCase()) || fileName;
}
