import { type FoundBook, foundBookSchema } from '@reader/core';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { Refusal } from '../http/refusal.ts';
import { askUpstream, MAX_RESULTS, oneLine, plainWords } from './upstream.ts';

const atom = new XMLParser({
  ignoreAttributes: (name) => !['href', 'title'].includes(name),
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => ['entry', 'author', 'link'].includes(name),
});

const entrySchema = z.object({
  id: foundBookSchema.shape.url,
  title: z.string(),
  published: z.string().default(''),
  author: z.array(z.object({ name: z.string() })).default([]),
  link: z.array(z.object({ href: foundBookSchema.shape.url, title: z.string().optional() })).default([]),
});

export async function searchArxiv(address: string, query: string): Promise<FoundBook[]> {
  const terms = plainWords(query).map((word) => `all:${word}`);
  if (terms.length === 0) return [];
  const { feed } = await askUpstream({
    service: 'arXiv',
    url: `${address}/api/query`,
    query: { search_query: terms.join(' AND '), max_results: String(MAX_RESULTS) },
    decode: (text) => atom.parse(text),
    answer: z.object({ feed: z.object({ entry: z.array(entrySchema).default([]) }) }),
  });
  // An error comes as a feed of one entry.
  if (feed.entry[0]?.id.includes('/api/errors')) throw new Refusal('upstream-failed', 'arXiv refused the query.');
  return feed.entry.map((entry) => ({
    title: oneLine(entry.title),
    authors: entry.author.map(({ name }) => oneLine(name)),
    year: Number.parseInt(entry.published) || null,
    url: entry.id,
    fileUrl: entry.link.find(({ title }) => title === 'pdf')?.href ?? null,
  }));
}
