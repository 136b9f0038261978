export { DjvuError, type DjvuErrorCode } from './errors.ts';
export type * from './types.ts';
