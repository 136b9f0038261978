import { type RefusalCode, refusalStatuses } from '@reader/core';
import type { Context } from 'hono';

/** Thrown anywhere under a route, it becomes the answer. Its message is shown to the reader. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  console.error(error);
  return new Refusal('internal', 'The server failed. Try again later.');
}

export function answerError(error: unknown, c: Context): Response {
  const { code, message } = asRefusal(error);
  return c.json({ error: code, message }, refusalStatuses[code]);
}
