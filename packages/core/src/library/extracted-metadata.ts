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
  /^(untitled|unknown|none|null|n\/a|no title|title|(new |untitled )?document|unbenannt|ohne titel|sans titre|sin t[ií]tulo|без названия|без имени|документ|slide|powerpoint presentation|презентация powerpoint|scan(ned (document|image))?|layout|print)[\s\d_-]*$/i;
const FILE_LIKE =
  /\.(pdf|djvu?|docx?|rtf|odt|txt|tex|dvi|e?ps|indd|qx[dp]|p65|pmd?|fm|cdr|pptx?|xlsx?|tiff?|jpe?g|png|tmp|html?)$|^(microsoft (word|powerpoint|excel) - |[a-z]:\\|\/\w+\/|file:)/i;
/** Replacement characters, control codes, and UTF-8 or Windows Cyrillic that was read as Latin-1. */
const GARBLED = /[\uFFFD\p{Cc}]|ï»¿|([ÃÐÑ][\u00a1-\u00bf].{0,3}){2}|[\u00c0-\u00ff]{5}/u;
const ACCOUNT_NAME = /^(admin(istrator)?|user|owner|author|anonymous|пользователь|администратор)\d*$/i;

const cleaned = (value: string): string => tidyName(value.replace(/\0+$/, '')).slice(0, MAX_DETAIL_LENGTH);

const isMeaningful = (value: string): boolean =>
  /[\p{L}\p{N}]/u.test(value) && !PLACEHOLDER.test(value) && !GARBLED.test(value);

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

/** Keeps what is worth showing. A junk title falls back to the tidied file name. */
export function extractedDetails(found: FileDetails, fileName: string): BookDetails {
  return {
    title: meaningful(found.titles).find((title) => !FILE_LIKE.test(title)) ?? titleFromFileName(fileName),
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
