import { existsSync } from 'node:fs';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { WEB_BUILD } from '../paths.ts';
import { Refusal } from './refusal.ts';

const HASHED_FILES = /^\/(_expo\/static|assets)\//;

/** The web build, where there is one. Any page that a browser asks for is the app, which does its own routing. */
export function webAppRoutes(): Hono {
  const app = new Hono();
  if (existsSync(WEB_BUILD)) {
    const appPage = serveStatic({ root: WEB_BUILD, path: 'index.html' });
    app.use(async (c, next) => {
      await next();
      const lasting = c.res.ok && HASHED_FILES.test(c.req.path);
      c.header('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    app.use(serveStatic({ root: WEB_BUILD }));
    app.use((c, next) => (c.req.header('Accept')?.includes('text/html') ? appPage(c, next) : next()));
  }
  return app.all('*', () => {
    throw new Refusal('not-found', 'There is nothing at this address.');
  });
}
