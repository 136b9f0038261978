/** File systems allow 255, and a receiver may add a number to tell two copies apart. */
const MAX_NAME_BYTES = 240;

/** `.pdf` for `Book.PDF`, and an empty string where there is none. */
export const extensionOf = (fileName: string): string => /\.[a-z\d]{1,5}$/i.exec(fileName)?.[0].toLowerCase() ?? '';

const stemOf = (fileName: string): string => fileName.slice(0, fileName.length - extensionOf(fileName).length);

const bytesIn = (text: string): number => new TextEncoder().encode(text).length;

function leading(characters: string[], bytes: number): string[] {
  let room = bytes;
  return characters.filter((character) => (room -= bytesIn(character)) >= 0);
}

/** The middle goes, since volumes of one work differ at the end. */
function shortened(stem: string, bytes: number): string {
  if (bytesIn(stem) <= bytes) return stem;
  const end = leading([...stem].reverse(), bytes / 3)
    .reverse()
    .join('');
  return `${leading([...stem], bytes - bytesIn(`…${end}`)).join('')}…${end}`;
}

/** A name that any file system takes, and that can't leave its folder. */
export function safeFileName(name: string): string {
  const stem = stemOf(name)
    .replace(/[\p{Cc}\p{Cf}/\\:*?"<>|%#]+/gu, ' ')
    .replace(/^[\s.]+/, '');
  return (shortened(stem.trim(), MAX_NAME_BYTES) || 'file') + extensionOf(name);
}

/** A download may keep the escapes of its address, even twice over. A lone `%` is just a per cent sign. */
function unescaped(name: string): string {
  try {
    return name.replace(/%25(?=[\da-f]{2})/gi, '%').replace(/(%[\da-f]{2})+/gi, (run) => decodeURIComponent(run));
  } catch {
    return name;
  }
}

/** Dots that end an initial, lie between digits, or belong to a name such as Node.js. */
const MEANT_DOT = /(?<=(?<!\p{L})\p{Lu})\.|(?<=\d)\.(?=\d)|\.(?=(?:js|NET)(?!\p{L}))/u;

/** In a name with spaces, its other marks were meant. Between digits they always are: 2101.00027, 1914-1918. */
function spaced(stem: string): string {
  const joined = stem.replaceAll('_', ' ');
  if (stem.includes(' ')) return joined;
  const words = joined.replace(/(?<!\+)\+(?!\+)|(?<=\+\+)\+|(?<!\d)-+|-+(?!\d)/g, ' ');
  // Dots part words only in a name that has nothing else to do it.
  return words.includes(' ')
    ? words
    : words.replace(new RegExp(`(${MEANT_DOT.source})|\\.+`, 'gu'), (_, meant?: string) => meant ?? ' ');
}

/** `linear_algebra-done-right (1).pdf` gives `Linear algebra done right`. */
export function titleFromFileName(fileName: string): string {
  const stem = unescaped(stemOf(fileName))
    .normalize('NFC')
    .replace(/ \(\d{1,2}\)$/, '');
  const words = spaced(stem).replace(/\s+/g, ' ').trim();
  return words.replace(/^\p{Ll}(?!\p{Lu})/u, (first) => first.toUpperCase()) || fileName;
}
