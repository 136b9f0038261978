import { syncApi, syncLimits } from '@reader/core';
import { Hono } from 'hono';
import { requireLibrary, type SignedIn } from '../auth/bearer.ts';
import type { Database } from '../database/connection.ts';
import { jsonRoute } from '../http/json-route.ts';
import { pullRecords, pushRecords } from './records.ts';

/** Room for the largest record, at three bytes a character, and its envelope. */
const MAX_PUSH_BYTES = 4 * syncLimits.recordLength;

export function syncRoutes(database: Database): Hono<SignedIn> {
  const app = new Hono<SignedIn>();
  app.use('/sync/*', requireLibrary(database));
  jsonRoute(
    app,
    syncApi.push,
    async ({ device, records }, c) => ({ outcomes: await pushRecords(c.var.db, c.var.libraryId, device, records) }),
    MAX_PUSH_BYTES,
  );
  jsonRoute(app, syncApi.pull, ({ since }, c) => pullRecords(c.var.db, c.var.libraryId, since));
  return app;
}
