import { afterAll, beforeAll, describe } from 'vitest';
import { POSTGRES_PROGRAMS, startPostgres } from './postgres.ts';

/** Runs a suite on PGlite and on a PostgreSQL server. `env` holds the backend's settings once its hooks run. */
export function describeOnEachDatabase(suite: (env: Record<string, string>) => void): void {
  describe('on PGlite', () => suite({}));

  const absent = POSTGRES_PROGRAMS === undefined && !process.env['CI'];
  describe.skipIf(absent)(`on PostgreSQL${absent ? ' (not installed)' : ''}`, () => {
    const env: Record<string, string> = {};
    let postgres: Awaited<ReturnType<typeof startPostgres>> | undefined;
    beforeAll(async () => {
      postgres = await startPostgres();
      env['DATABASE_URL'] = postgres.url;
    });
    afterAll(() => postgres?.stop());
    suite(env);
  });
}
