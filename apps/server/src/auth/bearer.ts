import type { MiddlewareHandler } from 'hono';
import type { Database } from '../database/connection.ts';
import type { Sql } from '../database/tables.ts';
import { Refusal } from '../http/refusal.ts';
import { isCallersFault, oauthExchange } from './oauth-exchange.ts';
import { oauthServer } from './oauth.ts';

export interface SignedIn {
  Variables: { libraryId: string; db: Sql };
}

/** Finds the library of the bearer token. Routes take the library from here, and never from the request. */
export const requireLibrary =
  (database: Database): MiddlewareHandler<SignedIn> =>
  async (c, next) => {
    const db = await database.open();
    const token = await oauthServer(db)
      .authenticate(...oauthExchange(c))
      .catch((error: unknown) => {
        if (!isCallersFault(error)) throw error;
        c.header('WWW-Authenticate', 'Bearer');
        throw new Refusal('sign-in-needed', 'Sign in again.');
      });
    c.set('libraryId', token.user['id'] as string);
    c.set('db', db);
    await next();
  };
