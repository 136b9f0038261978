import type { FoundMetadata, MetadataQuery } from '@reader/core';
import { decodeHTML } from 'entities';
import { z } from 'zod';
import { askUpstream, type Catalogue, checkedIsbn, MAX_RESULTS, oneLine } from './upstream.ts';

const texts = z.array(z.string()).default([]);
const optional = z.string().optional();
const people = z.array(z.object({ given: optional, family: optional, name: optional })).optional();

const workSchema = z.object({
  type: z.string().default(''),
  title: texts,
  subtitle: texts,
  'container-title': texts,
  author: people,
  editor: people,
  subject: texts,
  publisher: optional,
  issued: z.object({ 'date-parts': z.array(z.array(z.int().nullable())) }).optional(),
  ISBN: texts,
  language: optional,
});
type Work = z.infer<typeof workSchema>;

const BOOK_TYPES = ['book', 'monograph', 'edited-book', 'reference-book', 'proceedings'];
const isBook = (work: Work): boolean => BOOK_TYPES.includes(work.type);

export async function lookUpInCrossref(crossref: Catalogue, query: MetadataQuery): Promise<FoundMetadata[]> {
  // Every chapter carries its book's ISBN, so ask for whole books. Filters of one name are alternatives.
  const wanted: Record<string, string> =
    'isbn' in query
      ? { filter: [`isbn:${checkedIsbn(query.isbn)}`, ...BOOK_TYPES.map((type) => `type:${type}`)].join(',') }
      : { 'query.bibliographic': query.title };
  const { message } = await askUpstream({
    ...crossref,
    service: 'Crossref',
    url: `${crossref.address}/works`,
    query: { ...wanted, rows: String(MAX_RESULTS) },
    answer: z.object({ message: z.object({ items: z.array(workSchema) }) }),
  });
  return message.items.filter((work) => work.title.length > 0).map(metadataOf);
}

/** Titles may hold markup such as `<i>`. */
const plain = (text: string): string => oneLine(decodeHTML(text.replace(/<\/?[a-z][^<>]*>/gi, '')));

function metadataOf(work: Work): FoundMetadata {
  const series = isBook(work) ? work['container-title'][0] : undefined;
  return {
    title: plain([work.title[0], work.subtitle[0]].filter(Boolean).join(': ')),
    authors: (work.author ?? work.editor ?? [])
      .map(({ given = '', family = '', name }) => plain(name ?? `${given} ${family}`))
      .filter(Boolean),
    subjects: work.subject.map(plain),
    sequence: series ? plain(series) : null,
    publisher: work.publisher ? plain(work.publisher) : null,
    year: work.issued?.['date-parts'][0]?.[0] ?? null,
    isbn: work.ISBN[0] ?? null,
    language: work.language ?? null,
  };
}
