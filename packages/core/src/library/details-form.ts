import { z } from 'zod';
import { type BookDetails, MAX_DETAIL_LENGTH, MAX_NAMES } from './extracted-metadata.ts';
import { distinctNames, tidyName } from './names.ts';

/** Every detail as the text of its field. */
export type DetailsForm = Record<keyof BookDetails, string>;
export type DetailProblem = 'required' | 'too-long' | 'too-many' | 'not-a-year' | 'not-a-number' | 'not-an-isbn';

/** Not a comma, which belongs inside "Knuth, Donald". */
const LIST_SEPARATOR = ';';

/** Without its label, hyphens and spaces. */
export const bareIsbn = (isbn: string): string =>
  isbn
    .replace(/^\s*isbn(-1[03](?=[:\s]))?:?/i, '')
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();

const problem = (code: DetailProblem): { error: string } => ({ error: code });
const name = z.string().max(MAX_DETAIL_LENGTH, problem('too-long'));
const text = z.string().transform(tidyName).pipe(name);
const optional = <Value>(schema: z.ZodType<Value, string>) =>
  text.transform((value) => value || null).pipe(schema.nullable());
const list = z
  .string()
  .transform((value) => distinctNames(value.split(LIST_SEPARATOR)))
  .pipe(z.array(name).max(MAX_NAMES, problem('too-many')));
const numeral = (pattern: RegExp, code: DetailProblem) =>
  name.regex(pattern, problem(code)).transform((value) => Number(value.replace(',', '.')));

const detailsSchema = z.object({
  title: text.refine(Boolean, problem('required')),
  authors: list,
  subjects: list,
  sequence: optional(name),
  sequenceNo: optional(numeral(/^\d{1,6}([.,]\d{1,2})?$/, 'not-a-number')),
  publisher: optional(name),
  year: optional(numeral(/^[12]\d{3}$/, 'not-a-year')),
  // Printed books do carry wrong check digits, so only the shape is checked.
  isbn: optional(name.refine((isbn) => /^(\d{9}[\dX]|\d{13})$/.test(bareIsbn(isbn)), problem('not-an-isbn'))),
  language: optional(name),
});

const FIELDS = Object.keys(detailsSchema.shape) as (keyof BookDetails)[];

const asText = (value: BookDetails[keyof BookDetails] | undefined): string =>
  Array.isArray(value) ? value.join(`${LIST_SEPARATOR} `) : String(value ?? '');

export const formOf = (details: Partial<BookDetails>): DetailsForm =>
  Object.fromEntries(FIELDS.map((field) => [field, asText(details[field])])) as DetailsForm;

export interface FormReading {
  changes: Partial<BookDetails>;
  problems: Partial<Record<keyof BookDetails, DetailProblem>>;
}

/** Reads only the fields that were edited, so that the others keep whatever they hold by now. */
export function readDetailsForm(edited: Partial<DetailsForm>): FormReading {
  const { data, error } = detailsSchema.partial().safeParse(edited);
  const problems = Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message]));
  return { changes: data ?? {}, problems };
}
