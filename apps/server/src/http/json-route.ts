import type { Endpoint } from '@reader/core';
import type { Context, Env, Hono, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';
import { Refusal } from './refusal.ts';

export const SMALL_BODY_BYTES = 64 * 1024;

export const limitBody = (maxSize: number): MiddlewareHandler =>
  bodyLimit({
    maxSize,
    onError() {
      throw new Refusal('too-large', 'The request is larger than the server accepts.');
    },
  });

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Refusal('invalid', [issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}

/** Serves one endpoint of the contract, checking its input. */
export function jsonRoute<E extends Endpoint, AppEnv extends Env>(
  app: Hono<AppEnv>,
  route: E,
  answer: (input: z.output<E['input']>, c: Context<AppEnv>) => Promise<z.input<E['output']>>,
  maxBodyBytes = SMALL_BODY_BYTES,
): void {
  app.on(route.method, route.path, limitBody(maxBodyBytes), async (c) => {
    const input = parseOrRefuse<E['input']>(route.input, route.method === 'GET' ? c.req.query() : await jsonBody(c));
    c.header('Cache-Control', 'no-store');
    return c.json((await answer(input, c as Context)) as object);
  });
}

/** Insisting on the type means that another site's page can't post here without a preflight, which nothing answers. */
async function jsonBody(c: Context): Promise<unknown> {
  const notJson = new Refusal('invalid', 'The body must be application/json.');
  if (!c.req.header('Content-Type')?.startsWith('application/json')) throw notJson;
  return c.req.json().catch(() => Promise.reject(notJson));
}
