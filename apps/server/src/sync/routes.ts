import { SYNC_PROTOCOL, syncApi, type SyncCaller, syncLimits } from '@reader/core';
import { Hono } from 'hono';
import { requireLibrary, type SignedIn } from '../auth/bearer.ts';
import type { Database } from '../database/connection.ts';
import { jsonRoute } from '../http/json-route.ts';
import { Refusal } from '../http/refusal.ts';
import { checkHistory } from './history.ts';
import { pullRecords, pushRecords } from './records.ts';

/** Room for the largest record, at three bytes a character, and its envelope. */
const MAX_PUSH_BYTES = 4 * syncLimits.recordLength;

/** The first release shows the message of an `invalid` refusal, and knows no newer code. */
async function admit(caller: SyncCaller, { db, libraryId }: SignedIn['Variables']): Promise<void> {
  if (caller.protocol !== SYNC_PROTOCOL) {
    const outdated = caller.protocol < SYNC_PROTOCOL ? 'this app' : 'the server';
    throw new Refusal('invalid', `Update ${outdated} to sync. Your changes are kept on this device.`);
  }
  await checkHistory(db, libraryId, caller);
}

export function syncRoutes(database: Database): Hono<SignedIn> {
  const app = new Hono<SignedIn>();
  app.use('/sync/*', requireLibrary(database));
  jsonRoute(
    app,
    syncApi.push,
    async (input, c) => {
      await admit(input, c.var);
      return { outcomes: await pushRecords(c.var.db, c.var.libraryId, input.device, input.records) };
    },
    MAX_PUSH_BYTES,
  );
  jsonRoute(app, syncApi.pull, async (input, c) => {
    await admit(input, c.var);
    return { ...(await pullRecords(c.var.db, c.var.libraryId, input.device, input.since)), protocol: SYNC_PROTOCOL };
  });
  return app;
}
