import { refusalStatuses, signInContract } from '@reader/core';
import { type Context, Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Config } from '../config.ts';
import type { Database } from '../database/connection.ts';
import type { Sql } from '../database/tables.ts';
import { limitBody, SMALL_BODY_BYTES } from '../http/json-route.ts';
import { callerOf, spendAttempt } from '../http/rate-limit.ts';
import { asRefusal, Refusal } from '../http/refusal.ts';
import { attemptLimiter } from './attempts.ts';
import { createLibrary, findLibrary, type Library } from './libraries.ts';
import { isCallersFault, oauthExchange } from './oauth-exchange.ts';
import { oauthServer } from './oauth.ts';
import { SIGN_IN_PAGE_POLICY, signInPage } from './sign-in-page.ts';

const formOf = async (c: Context): Promise<Record<string, string>> =>
  Object.fromEntries(new URLSearchParams(await c.req.text()));

export function authRoutes(config: Config, database: Database): Hono {
  const { authorizePath, tokenPath } = signInContract;
  const wrongSecrets = attemptLimiter(database, 'wrong-secret', 10, 15);
  const newLibraries = attemptLimiter(database, 'new-library', 60, 60);

  async function chosenLibrary(c: Context, db: Sql, { action, secret = '' }: Record<string, string>): Promise<Library> {
    const caller = callerOf(c, config);
    if (action === 'create') {
      await spendAttempt(newLibraries, caller, c);
      return createLibrary(db);
    }
    // Spent before the look-up and given back after it, so that guesses sent together all count.
    await spendAttempt(wrongSecrets, caller, c);
    const library = await findLibrary(db, secret);
    if (!library) throw new Refusal('invalid', 'No library has this secret. Check it and try again.');
    await wrongSecrets.reward(caller);
    return library;
  }

  return new Hono()
    .use('/auth/*', limitBody(SMALL_BODY_BYTES), async (c, next) => {
      c.header('Cache-Control', 'no-store');
      c.header('Content-Security-Policy', SIGN_IN_PAGE_POLICY);
      await next();
    })
    .get(authorizePath, (c) => c.html(signInPage()))
    .post(authorizePath, async (c) => {
      const form = await formOf(c);
      const origins = [c.req.url, config.PUBLIC_URL ?? c.req.url].map((url) => new URL(url).origin);
      const [request, response] = oauthExchange(c);
      try {
        const db = await database.open();
        const authenticateHandler = { handle: () => chosenLibrary(c, db, form) };
        await oauthServer(db, origins).authorize(request, response, { authenticateHandler });
        return c.redirect(response.get('Location') as string, 303);
      } catch (error) {
        const { code, message } = isCallersFault(error) ? new Refusal('invalid', error.message) : asRefusal(error);
        return c.html(signInPage(message, form['secret']), refusalStatuses[code]);
      }
    })
    .post(tokenPath, async (c) => {
      const form = await formOf(c);
      const [request, response] = oauthExchange(c, form);
      const guesser = form['grant_type'] === 'password' ? callerOf(c, config) : null;
      if (guesser) await spendAttempt(wrongSecrets, guesser, c);
      try {
        await oauthServer(await database.open()).token(request, response);
        if (guesser) await wrongSecrets.reward(guesser);
        return c.json(response.body as object);
      } catch (error) {
        if (!isCallersFault(error)) throw error;
        return c.json({ error: error.name, error_description: error.message }, error.code as ContentfulStatusCode);
      }
    });
}
