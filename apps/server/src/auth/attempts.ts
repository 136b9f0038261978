import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../database/connection.ts';

/** Counted in the database, so that neither a restart nor a second instance gives more tries. */
export function attemptLimiter(
  database: Database,
  keyPrefix: string,
  points: number,
  minutes: number,
): RateLimiterPostgres {
  const storeClient = {
    async query({ text, values }: { text: string; values?: unknown[] }) {
      const { rows } = await (await database.open()).executeQuery(CompiledQuery.raw(text, values));
      return { rows, rowCount: rows.length };
    },
  };
  const table = { storeClient, storeType: 'pool', tableName: 'rate_limit', tableCreated: true };
  return new RateLimiterPostgres({ ...table, keyPrefix, points, duration: minutes * 60 });
}
