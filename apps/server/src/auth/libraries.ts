import { randomUUID } from 'node:crypto';
import type { Sql } from '../database/tables.ts';
import { fingerprint, newSecret, tidySecret } from './secrets.ts';

/** Stands where another service would have a user. */
export interface Library {
  id: string;
  secret: string;
}

export async function createLibrary(db: Sql): Promise<Library> {
  const library = { id: randomUUID(), secret: newSecret() };
  await db
    .insertInto('library')
    .values({ id: library.id, secret_hash: fingerprint(library.secret) })
    .execute();
  return library;
}

export async function findLibrary(db: Sql, typedSecret: string): Promise<Library | undefined> {
  const secret = tidySecret(typedSecret);
  const row = await db
    .selectFrom('library')
    .select('id')
    .where('secret_hash', '=', fingerprint(secret))
    .executeTakeFirst();
  return row && { id: row.id, secret };
}

/** Makes the transaction the library's only writer, across instances. Gives the library's latest arrival. */
export async function lockLibrary(transaction: Sql, id: string): Promise<number> {
  const query = transaction.selectFrom('library').select('last_arrival').where('id', '=', id).forNoKeyUpdate();
  return (await query.executeTakeFirstOrThrow()).last_arrival;
}
