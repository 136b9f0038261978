import { join } from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const root = join(import.meta.dirname, '../../mobile/dist');
const hostname = process.env['HOST'] ?? '127.0.0.1';

const app = new Hono().use(serveStatic({ root })).get('*', serveStatic({ root, path: 'index.html' }));

serve({ fetch: app.fetch, hostname, port: Number(process.env['PORT'] ?? 8080) }, ({ port }) => {
  console.log(`DjVu PDF Reader is at http://${hostname}:${port}`);
});
