import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';

// Stand-ins written from each service's API documentation. Their records are invented.

const CROSSREF_WORKS = [
  {
    type: 'book-chapter',
    title: ['Sums'],
    'container-title': ['Sums, Slopes and Areas'],
    issued: { 'date-parts': [[null]] },
    ISBN: ['9780306406157'],
  },
  {
    type: 'monograph',
    title: ['Sums, Slopes and <i>Areas</i>'],
    subtitle: ['A First\n Course'],
    'container-title': ['Pebble Texts'],
    author: [{ given: 'Ada', family: 'Gödel', sequence: 'first' }, { name: 'The Slope Group' }],
    subject: ['Analysis'],
    publisher: 'Rise &amp; Run',
    issued: { 'date-parts': [[1998, 5]] },
    ISBN: ['9780306406157'],
    language: 'en',
  },
];

const OPEN_LIBRARY_WORKS = [
  {
    key: '/works/OL1W',
    title: 'Optics for Owls',
    author_name: ['Tawny Strix'],
    first_publish_year: 1954,
    publisher: ['Night Press'],
    isbn: ['080442957X'],
  },
  { key: 'OL2W', title: 'Optics, anonymous' },
];

const feed = (entries: string): string => `<?xml version="1.0" encoding="utf-8"?>
  <feed xmlns="http://www.w3.org/2005/Atom"><title type="html">ArXiv Query</title>${entries}</feed>`;

const arxivEntry = (site: string): string => `
  <entry xmlns="http://www.w3.org/2005/Atom">
    <id xmlns="http://www.w3.org/2005/Atom">${site}/abs/2701.00001v1</id>
    <published>2027-01-04T16:02:02-05:00</published>
    <title>Optics of slopes
      with n &lt; 1</title>
    <author><name>Emmy M&#246;bius</name><arxiv:affiliation>Nowhere</arxiv:affiliation></author>
    <link href="${site}/abs/2701.00001v1" rel="alternate" type="text/html"/>
    <link title="pdf" href="${site}/pdf/2701.00001v1" rel="related" type="application/pdf"/>
  </entry>`;

const ARXIV_ERROR = '<entry><id>http://arxiv.org/api/errors#bad_query</id><title>Error</title></entry>';

const hasWords = (text: string, query: string): boolean =>
  (query.toLowerCase().match(/\w+/g) ?? []).every((word) => text.toLowerCase().includes(word));

/** Crossref, arXiv, Open Library and LibreTranslate on one loopback port. `pdf` is the preprint's file. */
export async function startUpstreams(pdf = new Uint8Array()) {
  const calls: { url: URL; agent: string | undefined; at: number }[] = [];
  const app = new Hono()
    .use(async (c, next) => {
      calls.push({ url: new URL(c.req.url), agent: c.req.header('User-Agent'), at: performance.now() });
      if (c.req.url.includes('throttled')) return c.text('Rate exceeded.', 429);
      if (c.req.url.includes('garbled')) return c.html('<html><body>Maintenance</body></html>');
      return next();
    })
    .get('/works', (c) => {
      const filters = c.req.query('filter')?.split(',');
      const items = CROSSREF_WORKS.filter((work) =>
        filters
          ? filters.includes(`isbn:${work.ISBN[0]}`) && filters.includes(`type:${work.type}`)
          : hasWords(work.title.join(), c.req.query('query.bibliographic') ?? ''),
      );
      return c.json({ status: 'ok', 'message-type': 'work-list', message: { 'total-results': items.length, items } });
    })
    .get('/search.json', (c) => {
      const q = c.req.query('q') ?? '';
      const docs = OPEN_LIBRARY_WORKS.filter((work) => q === `isbn:${work.isbn?.[0]}` || hasWords(work.title, q));
      return c.json({ start: 0, num_found: docs.length, docs });
    })
    .get('/api/query', (c) => {
      const terms = (c.req.query('search_query') ?? '').split(' AND ');
      if (terms.some((term) => !/^all:(\w+|"[^"]+")$/.test(term) || term === 'all:malformed'))
        return c.body(feed(ARXIV_ERROR));
      const entry = arxivEntry(new URL(c.req.url).origin);
      return c.body(feed(terms.every((term) => hasWords(entry, term.slice('all:'.length))) ? entry : ''));
    })
    .get('/abs/:id', (c) => c.html('<title>Optics of slopes</title>'))
    .get('/pdf/:id', (c) => c.body(pdf, 200, { 'Content-Type': 'application/pdf', 'Access-Control-Allow-Origin': '*' }))
    .get('/languages', (c) => c.json([{ code: 'en', name: 'English', targets: ['en', 'ru'] }]))
    .post('/translate', async (c) => {
      const { q, source, target, api_key } = await c.req.json<Record<string, string>>();
      if (api_key !== 'key') return c.json({ error: 'Invalid API key' }, 403);
      return c.json({ translatedText: `${q} from ${source} to ${target}` });
    });

  const { address, close } = await serveOnLoopback(app);
  return { address, close, calls, env: { CROSSREF_URL: address, ARXIV_URL: address, OPEN_LIBRARY_URL: address } };
}

export async function serveOnLoopback({ fetch }: Pick<Hono, 'fetch'>) {
  const server = serve({ fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  return { address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => void server.close() };
}
