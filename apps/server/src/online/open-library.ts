import type { FoundBook, FoundMetadata, MetadataQuery } from '@reader/core';
import { z } from 'zod';
import { askUpstream, type Catalogue, checkedIsbn, MAX_RESULTS, searchTerms } from './upstream.ts';

const MAX_SUBJECTS = 5;
const texts = z.array(z.string()).default([]);

const workSchema = z.object({
  key: z.string(),
  title: z.string().default(''),
  author_name: texts,
  first_publish_year: z.int().nullable().default(null),
  publisher: texts,
  subject: texts,
});
type Work = z.infer<typeof workSchema>;

async function search(library: Catalogue, q: string): Promise<Work[]> {
  if (q === '') return [];
  const { docs } = await askUpstream({
    ...library,
    service: 'Open Library',
    url: `${library.address}/search.json`,
    query: { q, fields: Object.keys(workSchema.shape).join(','), limit: String(MAX_RESULTS) },
    answer: z.object({ docs: z.array(workSchema) }),
  });
  return docs.filter(({ title }) => title !== '');
}

export async function searchOpenLibrary(library: Catalogue, query: string): Promise<FoundBook[]> {
  return (await search(library, searchTerms(query).join(' '))).map((work) => ({
    title: work.title,
    authors: work.author_name,
    year: work.first_publish_year,
    url: `${library.address}/works/${encodeURIComponent(work.key.replace('/works/', ''))}`,
    fileUrl: null,
  }));
}

/** A result stands for all the editions of a work, so a publisher is given only when there is just one. */
export async function lookUpInOpenLibrary(library: Catalogue, query: MetadataQuery): Promise<FoundMetadata[]> {
  const q = 'isbn' in query ? `isbn:${checkedIsbn(query.isbn)}` : searchTerms(query.title).join(' ');
  return (await search(library, q)).map((work) => ({
    title: work.title,
    authors: work.author_name,
    subjects: work.subject.slice(0, MAX_SUBJECTS),
    sequence: null,
    publisher: work.publisher.length === 1 ? (work.publisher[0] ?? null) : null,
    year: work.first_publish_year,
    isbn: null,
    language: null,
  }));
}
