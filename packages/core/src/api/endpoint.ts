import { z } from 'zod';

/** A JSON route of the backend. The input travels in the query of a GET and in the body of a POST. */
export interface Endpoint<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST';
  path: string;
  input: Input;
  output: Output;
}

export const endpoint = <Input extends z.ZodType, Output extends z.ZodType>(
  method: Endpoint['method'],
  path: string,
  input: Input,
  output: Output,
): Endpoint<Input, Output> => ({ method, path, input, output });

export const noInput = z.object({});

/** Calls the backend, and rejects unless it answers with the endpoint's output. */
export type CallEndpoint = <E extends Endpoint>(route: E, input: z.input<E['input']>) => Promise<z.output<E['output']>>;

export const REQUEST_TIMEOUT_MS = 15_000;

export const refusalStatuses = {
  invalid: 400,
  'sign-in-needed': 401,
  'not-found': 404,
  restored: 409,
  'too-large': 413,
  'too-many-requests': 429,
  internal: 500,
  'not-set-up': 501,
  'upstream-failed': 502,
  busy: 503,
  'storage-full': 507,
} as const;
export type RefusalCode = keyof typeof refusalStatuses;

/** The body of every answer that is not a success. The message is fit to show. */
export const refusalSchema = z.object({
  error: z.enum(Object.keys(refusalStatuses) as RefusalCode[]),
  message: z.string(),
});
