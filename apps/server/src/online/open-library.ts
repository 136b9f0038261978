import type { FoundBook, FoundMetadata, MetadataQuery } from '@reader/core';
import { z } from 'zod';
import { askUpstream, bareIsbn, MAX_RESULTS, plainWords } from './upstream.ts';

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

async function search(address: string, q: string): Promise<Work[]> {
  if (q === '') return [];
  const { docs } = await askUpstream({
    service: 'Open Library',
    url: `${address}/search.json`,
    query: { q, fields: Object.keys(workSchema.shape).join(','), limit: String(MAX_RESULTS) },
    answer: z.object({ docs: z.array(workSchema) }),
  });
  return docs.filter(({ title }) => title !== '');
}

export async function searchOpenLibrary(address: string, query: string): Promise<FoundBook[]> {
  return (await search(address, plainWords(query).join(' '))).map((work) => ({
    title: work.title,
    authors: work.author_name,
    year: work.first_publish_year,
    url: `${address}/works/${encodeURIComponent(work.key.replace('/works/', ''))}`,
    fileUrl: null,
  }));
}

/** A result stands for all the editions of a work, so a publisher is given only when there is just one. */
export async function lookUpInOpenLibrary(address: string, query: MetadataQuery): Promise<FoundMetadata[]> {
  const q = 'isbn' in query ? `isbn:${bareIsbn(query.isbn)}` : plainWords(query.title).join(' ');
  return (await search(address, q)).map((work) => ({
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
