import { setTimeout as delay } from 'node:timers/promises';
import { type FoundBook, foundBookSchema } from '@reader/core';
import { XMLParser } from 'fast-xml-parser';
import pLimit from 'p-limit';
import { z } from 'zod';
import { Refusal } from '../http/refusal.ts';
import { askUpstream, type Catalogue, MAX_RESULTS, oneLine, searchTerms } from './upstream.ts';

/** arXiv's terms allow one connection, and one request every three seconds. */
const PAUSE_MS = 3000;
/** A search that has to wait for more than these would outlast the app's patience. */
const MAX_WAITING = 2;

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

/** Gives the function that searches, which takes the searches of all readers in turn. */
export function arxivSearch(arxiv: Catalogue): (query: string) => Promise<FoundBook[]> {
  const inTurn = pLimit(1);
  let lastAnsweredAt = -Infinity;
  return async (query) => {
    const terms = searchTerms(query).map((term) => `all:${term}`);
    if (terms.length === 0) return [];
    if (inTurn.pendingCount >= MAX_WAITING) throw new Refusal('busy', 'arXiv is busy. Try again in a few seconds.');
    const deadline = performance.now() + arxiv.timeoutMs;
    return inTurn(async () => {
      await delay(Math.max(0, lastAnsweredAt + PAUSE_MS - performance.now()));
      const timeoutMs = Math.max(0, Math.round(deadline - performance.now()));
      return search({ ...arxiv, timeoutMs }, terms).finally(() => (lastAnsweredAt = performance.now()));
    });
  };
}

async function search(arxiv: Catalogue, terms: string[]): Promise<FoundBook[]> {
  const { feed } = await askUpstream({
    ...arxiv,
    service: 'arXiv',
    url: `${arxiv.address}/api/query`,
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
