import type { Metadata, Stamped } from '../records/index.ts';
import { titleFromFileName } from './file-names.ts';
import { distinctNames, tidyName } from './names.ts';

/** What a reader can edit, apart from the tags and the cover. */
export type BookDetails = Omit<Metadata, keyof Stamped | 'coverPath' | 'source'>;

/** As the file gives it. Titles are listed best first. */
export type FileDetails = Omit<BookDetails, 'title' | 'sequenceNo'> & { titles: string[] };

export const MAX_DETAIL_LENGTH = 500;
export const MAX_NAMES = 100;

const PLACEHOLDER =
  /^(untitled|unknown|none|null|n\/a|no title|title|(new |untitled )?document|unbenannt|ohne titel|sans titre|sin t[ií]tulo|без названия|без имени|документ|slide|powerpoint presentation|презентация powerpoint|scan(ned (document|image))?|layout|print|download|file|full ?text|main|paper|article|book|e?book|output|index|content|view|img|image)[\s\d_-]*$/i;
const FILE_LIKE =
  /\.(pdf|djvu?|docx?|rtf|odt|txt|tex|dvi|e?ps|indd|qx[dp]|p65|pmd?|fm|cdr|pptx?|xlsx?|tiff?|jpe?g|png|tmp|html?)$|^(microsoft (word|powerpoint|excel) - |[a-z]:\\|\/\w+\/|file:)/i;
/** What programs write in place of a title: their own name, or a Perl or JavaScript value that was never made text. */
const BY_PROGRAM =
  /^(adobe|microsoft|abbyy|corel|foxit|nitro|libreoffice|openoffice)\b[\p{L}\d .]{0,30}\b(pdf|document|file|output)$|^(created|generated|scanned|converted|produced) (with|by|using)\b|^(camscanner|gnuplot plot|r graphics output|matplotlib|cairo [\d.]+)\b|^(array|hash|scalar)\(0x|^\[object |^undefined$/iu;
/** Replacement characters, control codes, and UTF-8 or Windows Cyrillic that was read as Latin-1. */
const GARBLED =
  /[\uFFFD\p{Cc}]|ï»¿|þÿ|\\376\\377|â[€•]|[ÂÃ][\u00a1-\u00bf]|([ÃÐÑÎÏ][\u00a1-\u00bf\u0152-\u2122].{0,3}){2}|[\u00c0-\u00ff]{5}/u;
const ACCOUNT_NAME = /^(admin(istrator)?|user|owner|author|anonymous|пользователь|администратор)\d*$/i;

/** Undoes a second encoding: UTF-8 that was read as Latin-1, or XML's escapes escaped again. */
function decodedOnce(text: string): string {
  const plain = text
    .replaceAll('&amp;', '&')
    .replace(/&#(\d{2,5});/g, (_, code: string) => String.fromCharCode(Number(code)));
  if (/[\u0100-\uffff]/.test(plain)) return plain;
  try {
    return decodeURIComponent(plain.replace(/[%\u0080-\u00ff]/g, (byte) => `%${byte.charCodeAt(0).toString(16)}`));
  } catch {
    return plain;
  }
}

const cleaned = (value: string): string => tidyName(decodedOnce(value.replace(/\0+$/, ''))).slice(0, MAX_DETAIL_LENGTH);

const isMeaningful = (value: string): boolean =>
  /[\p{L}\p{N}]/u.test(value) && !PLACEHOLDER.test(value) && !GARBLED.test(value) && !BY_PROGRAM.test(value);

const meaningful = (values: readonly (string | null)[]): string[] =>
  distinctNames(values.map((value) => cleaned(value ?? '')).filter(isMeaningful)).slice(0, MAX_NAMES);

const MAX_SUBJECT_WORDS = 8;
const wordCount = (text: string): number => text.trim().split(/\s+/).length;
const isFullName = (text: string): boolean => wordCount(text) > 1 && /\p{L}{2}/u.test(text);

/** A comma parts authors only when it stands between whole names: not in "Knuth, Donald E.". */
function splitAuthors(text: string): string[] {
  return text.split(/;|,? (?:and|&) /).flatMap((part) => {
    const names = part.split(',');
    return names.every(isFullName) ? names : [part];
  });
}

/** Files often hold an abstract where a subject belongs, and that would make a group of its own. */
function splitSubjects(text: string): string[] {
  const subjects = text.split(text.includes(';') ? ';' : ',');
  return subjects.every((subject) => wordCount(subject) <= MAX_SUBJECT_WORDS) ? subjects : [];
}

const firstTitle = (titles: readonly string[]): string | undefined =>
  meaningful(titles).find((title) => !FILE_LIKE.test(title));

/** A number, a hash or `fulltext` names no book. */
const namesABook = (title: string): boolean =>
  /(?<![\p{L}\d])\p{L}{3,}(?!\d+\p{L})|\p{Lo}{2}/u.test(title) &&
  isMeaningful(title) &&
  !/^arxiv[\d .v]*$/i.test(title);

/** Whether the title has to be looked for elsewhere than in the file's metadata and name. */
export const lacksTitle = (found: FileDetails, fileName: string): boolean =>
  firstTitle(found.titles) === undefined && !namesABook(titleFromFileName(fileName));

/** Keeps what is worth showing. A junk title falls back to the file's name, or to `otherTitles` if that says nothing. */
export function extractedDetails(
  found: FileDetails,
  fileName: string,
  otherTitles: readonly string[] = [],
): BookDetails {
  return {
    title: firstTitle(lacksTitle(found, fileName) ? otherTitles : found.titles) ?? titleFromFileName(fileName),
    authors: meaningful(found.authors.flatMap(splitAuthors)).filter((author) => !ACCOUNT_NAME.test(author)),
    subjects: meaningful(found.subjects.flatMap(splitSubjects)),
    sequence: meaningful([found.sequence])[0] ?? null,
    sequenceNo: null,
    publisher: meaningful([found.publisher])[0] ?? null,
    year: found.year,
    isbn: meaningful([found.isbn])[0] ?? null,
    language: meaningful([found.language])[0] ?? null,
  };
}
