import { onlineApi, type OnlineHelpers } from '@reader/core';
import { Hono } from 'hono';
import type { Config } from '../config.ts';
import { jsonRoute } from '../http/json-route.ts';
import { limitPerMinute } from '../http/rate-limit.ts';

export function onlineRoutes(config: Config, helpers: OnlineHelpers): Hono {
  const app = new Hono();
  app.use('/online/*', limitPerMinute(60, config));
  jsonRoute(app, onlineApi.languagePairs, async () => ({ pairs: await helpers.languagePairs() }));
  jsonRoute(app, onlineApi.translate, async ({ text, from, to }) => ({
    text: await helpers.translate(text, from, to),
  }));
  jsonRoute(app, onlineApi.lookupMetadata, async (query) => ({ matches: await helpers.lookupMetadata(query) }));
  jsonRoute(app, onlineApi.searchBooks, async ({ provider, query }) => ({
    books: await helpers.searchBooks(provider, query),
  }));
  return app;
}
