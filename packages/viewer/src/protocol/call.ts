import type { z } from 'zod';

/** A request from the app to the viewer. The app checks every answer against `result`. */
export interface Call<Params, Result> {
  result: z.ZodType<Result>;
  /** Never set: it carries the type. */
  params?: Params;
}

export const call =
  <Params>() =>
  <Result>(result: z.ZodType<Result>): Call<Params, Result> => ({ result });

export type ParamsOf<C> = C extends Call<infer Params, unknown> ? Params : never;
export type ResultOf<C> = C extends { result: z.ZodType<infer Result> } ? Result : never;

/** The viewer's side of a table of calls. */
export type Handlers<Calls> = {
  [Name in keyof Calls]: (
    params: ParamsOf<Calls[Name]>,
    signal: AbortSignal,
  ) => Promise<ResultOf<Calls[Name]>> | ResultOf<Calls[Name]>;
};

/** The viewer's side of a table of events. */
export type Emit<Events extends Record<string, z.ZodType>> = <Name extends keyof Events>(
  name: Name,
  payload: z.infer<Events[Name]>,
) => void;
